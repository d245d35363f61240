import { DAY_MS } from '@/config/time';
import { addPurchase, applyVerificationResult, createRecord } from '@/domain/entitlement/record';
import { type PaidPlan, PRODUCT_IDS, type Purchase, type VerifyResponse } from '@/types/api';
import type { EntitlementRecord } from '@/types/entitlement';

export const TRIAL_START = Date.UTC(2027, 0, 8);
/** After the end of the trial. */
export const VERIFIED_AT = TRIAL_START + 20 * DAY_MS;

export function buildPurchase(plan: PaidPlan, purchaseToken = `${plan}-token`): Purchase {
  return { productId: PRODUCT_IDS[plan], purchaseToken };
}

export function buildVerifiedRecord(
  { plan = 'monthly', status = 'active', expiresAt = null }: Partial<VerifyResponse> = {},
  record = createRecord(TRIAL_START),
  verifiedAt = VERIFIED_AT,
): EntitlementRecord {
  const purchase = buildPurchase(plan);
  const response = { plan, status, expiresAt };
  return applyVerificationResult(
    addPurchase(record, purchase),
    purchase.purchaseToken,
    response,
    verifiedAt,
  );
}
