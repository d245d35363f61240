import { type PaidPlan, PRODUCT_IDS, type Purchase } from '@/types/api';
import type { PlanOutcome } from '@/types/entitlement';
import type { Services } from '@/types/services';

import { loadRecord, updateRecord } from './recordStorage';
import { storePurchases } from './storePurchases';
import { verifyStoredPurchases } from './verifyStoredPurchases';

/** Stores `purchase` before verifying it, so that it outlasts a failed request or a crash. */
async function activatePurchase(services: Services, purchase: Purchase): Promise<PlanOutcome> {
  try {
    await storePurchases(services, [purchase]);
    return await verifyStoredPurchases(
      services,
      ({ productId }) => productId === purchase.productId,
    );
  } catch {
    // The store still lists the purchase, so the next `syncPurchases` recovers it.
    return 'purchaseNotSaved';
  }
}

export async function purchasePlan(services: Services, plan: PaidPlan): Promise<PlanOutcome> {
  // An unreadable record rejects here, before the user is charged.
  await loadRecord(services);

  const productId = PRODUCT_IDS[plan];
  const result = await services.billing.purchase(productId).catch(() => null);
  if (result === null) return 'purchaseFailed';
  if (result.kind === 'purchased') return activatePurchase(services, result.purchase);
  if (result.kind === 'pending') {
    const pendingPurchase = { productId, orderedAt: services.clock.getTime() };
    await updateRecord(services, (record) => ({ ...record, pendingPurchase }));
  }
  return result.kind;
}
