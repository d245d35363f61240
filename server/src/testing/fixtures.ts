import { PRODUCT_IDS, type Purchase, type VerifyResponse } from '@/types/api';

import type { PurchaseVerifier } from '../verification/types';

export const APP_ID = 'app.netroster';
export const TEAM_ID = 'TEAM123456';

export const PAST_DATE = '2020-01-01T00:00:00.000Z';
export const FUTURE_DATE = '2099-01-01T00:00:00.000Z';

export const PURCHASE: Purchase = {
  productId: PRODUCT_IDS.monthly,
  purchaseToken: 'secret-purchase-token',
};

export const ACTIVE_MONTHLY: VerifyResponse = {
  plan: 'monthly',
  status: 'active',
  expiresAt: FUTURE_DATE,
};

export const activeStore: PurchaseVerifier = { verifyPurchase: async () => ACTIVE_MONTHLY };
