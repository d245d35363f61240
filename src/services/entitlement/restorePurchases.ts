import type { PlanOutcome } from '@/types/entitlement';
import type { Services } from '@/types/services';

import { storePurchases } from './storePurchases';
import { verifyStoredPurchases } from './verifyStoredPurchases';

export async function restorePurchases(services: Services): Promise<PlanOutcome> {
  const purchases = await services.billing.restore().catch(() => null);
  if (purchases === null) return 'restoreFailed';
  if (purchases.length === 0) return 'nothingToRestore';
  await storePurchases(services, purchases);
  return verifyStoredPurchases(services);
}
