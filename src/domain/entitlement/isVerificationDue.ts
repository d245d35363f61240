import { inRange } from 'es-toolkit';

import { REFUSAL_RETRY_DELAY_MS, VERIFICATION_INTERVAL_MS } from '@/config/plan';
import type { Purchase } from '@/types/api';
import type { StoredPurchase } from '@/types/entitlement';

/** `ownedPurchases` are those that the store lists at present. */
export function isVerificationDue(
  { productId, verification, failure }: StoredPurchase,
  ownedPurchases: Purchase[],
  now: number,
): boolean {
  const isRefused =
    failure?.reason === 'purchaseRefused' || failure?.reason === 'attestationRefused';
  if (isRefused && inRange(now - failure.failedAt, REFUSAL_RETRY_DELAY_MS)) return false;
  if (!verification) return true;

  // Google Play resumes a subscription under its old token once a failed payment is settled.
  const isOwned = ownedPurchases.some((purchase) => purchase.productId === productId);
  if (verification.status === 'expired' && !isOwned) return false;
  // `verifiedAt` is in the future after the clock was set back.
  return !inRange(now - verification.verifiedAt, VERIFICATION_INTERVAL_MS);
}
