import type { PlanOutcome } from '@/types/entitlement';
import type { Services } from '@/types/services';

import { syncPurchases } from './syncPurchases';
import { verifyStoredPurchases } from './verifyStoredPurchases';

/** Verifies every purchase, whether or not it is due. */
export async function verifyPlan(services: Services): Promise<PlanOutcome> {
  await syncPurchases(services);
  return verifyStoredPurchases(services);
}
