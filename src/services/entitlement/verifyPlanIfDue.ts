import { isVerificationDue } from '@/domain/entitlement/isVerificationDue';
import type { Services } from '@/types/services';

import { syncPurchases } from './syncPurchases';
import { verifyStoredPurchases } from './verifyStoredPurchases';

/**
 * Verifies each purchase about daily, and sends nothing without one. A failed request does not
 * reject; a failure of `entitlementStorage` does.
 */
export async function verifyPlanIfDue(services: Services): Promise<void> {
  const ownedPurchases = await syncPurchases(services);
  await verifyStoredPurchases(services, (purchase) =>
    isVerificationDue(purchase, ownedPurchases, services.clock.getTime()),
  );
}
