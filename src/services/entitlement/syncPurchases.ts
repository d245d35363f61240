import { PURCHASE_LIST_TIMEOUT_MS } from '@/config/plan';
import type { Purchase } from '@/types/api';
import type { Services } from '@/types/services';
import { waitWithTimeout } from '@/utils/waitWithTimeout';

import { storePurchases } from './storePurchases';

/** Stores and returns what the store lists, such as a renewal or a completed pending purchase. */
export async function syncPurchases(services: Services): Promise<Purchase[]> {
  // Purchases that are already stored can be verified while the store is unavailable.
  const purchases = await waitWithTimeout(
    services.billing.currentPurchases(),
    PURCHASE_LIST_TIMEOUT_MS,
  ).catch(() => []);
  await storePurchases(services, purchases);
  return purchases;
}
