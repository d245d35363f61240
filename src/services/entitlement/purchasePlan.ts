import { type PaidPlan, PRODUCT_IDS, type Purchase } from '@/types/api';
import type { PlanOutcome } from '@/types/entitlement';
import type { Services } from '@/types/services';

import { updateRecord } from './recordStorage';
import { storePurchases } from './storePurchases';
import { syncPurchases } from './syncPurchases';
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

/** Verifies the account's purchases beside which `plan` would be a second payment. */
async function verifyOverlappingPurchases(
  services: Services,
  plan: PaidPlan,
): Promise<PlanOutcome> {
  const overlappingIds = (await syncPurchases(services))
    .map(({ productId }) => productId)
    .filter((productId) => plan !== 'lifetime' || productId === PRODUCT_IDS.lifetime);
  return verifyStoredPurchases(services, ({ productId }) => overlappingIds.includes(productId));
}

export async function purchasePlan(services: Services, plan: PaidPlan): Promise<PlanOutcome> {
  // An unreadable record rejects here, before the user is charged.
  const ownedOutcome = await verifyOverlappingPurchases(services, plan);
  if (ownedOutcome !== 'nothingToVerify' && ownedOutcome !== 'expired') return ownedOutcome;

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
