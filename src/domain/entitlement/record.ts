import { GRACE_PERIOD_MS } from '@/config/plan';
import type { Purchase, VerifyResponse } from '@/types/api';
import {
  ENTITLEMENT_RECORD_VERSION,
  type EntitlementRecord,
  type StoredPurchase,
  type VerificationFailure,
} from '@/types/entitlement';

import { advanceStopwatch, startStopwatch } from './stopwatch';

export type VerificationResult = VerifyResponse | { status: 'failed'; reason: VerificationFailure };

export function createRecord(trialStart: number): EntitlementRecord {
  return {
    version: ENTITLEMENT_RECORD_VERSION,
    trialStart,
    trialStopwatch: startStopwatch(trialStart),
    purchases: [],
    pendingPurchase: null,
  };
}

function advancePurchase(purchase: StoredPurchase, now: number): StoredPurchase {
  if (!purchase.verification) return purchase;
  const stopwatch = advanceStopwatch(purchase.verification.stopwatch, now);
  // Such a reading can come from a clock that is wrongly ahead. Correcting it restores the plan.
  if (stopwatch.elapsedMs >= GRACE_PERIOD_MS) return purchase;
  return { ...purchase, verification: { ...purchase.verification, stopwatch } };
}

/** Adds a clock reading to the trial and to each grace period. */
export function advanceRecord(record: EntitlementRecord, now: number): EntitlementRecord {
  return {
    ...record,
    trialStopwatch: advanceStopwatch(record.trialStopwatch, now),
    purchases: record.purchases.map((purchase) => advancePurchase(purchase, now)),
  };
}

export function addPurchase(
  record: EntitlementRecord,
  { productId, purchaseToken }: Purchase,
): EntitlementRecord {
  const previous = record.purchases.find((purchase) => purchase.productId === productId);
  if (previous?.purchaseToken === purchaseToken) return record;

  // On iOS each renewal has a new token, which must not end the grace period.
  const verification = previous?.verification?.status === 'active' ? previous.verification : null;
  const { purchases, pendingPurchase } = record;
  return {
    ...record,
    purchases: [
      ...purchases.filter((purchase) => purchase !== previous),
      { productId, purchaseToken, verification, failure: null },
    ],
    pendingPurchase: pendingPurchase?.productId === productId ? null : pendingPurchase,
  };
}

function convertResult(result: VerificationResult, now: number): Partial<StoredPurchase> {
  if (result.status === 'failed') return { failure: { reason: result.reason, failedAt: now } };
  const { plan, status } = result;
  const expiresAt = result.expiresAt === null ? null : Date.parse(result.expiresAt);
  return {
    verification: { plan, status, expiresAt, verifiedAt: now, stopwatch: startStopwatch(now) },
    failure: null,
  };
}

/** Has no effect if `purchaseToken` was replaced during the request. */
export function applyVerificationResult(
  record: EntitlementRecord,
  purchaseToken: string,
  result: VerificationResult,
  now: number,
): EntitlementRecord {
  const changes = convertResult(result, now);
  return {
    ...record,
    purchases: record.purchases.map((purchase) =>
      purchase.purchaseToken === purchaseToken ? { ...purchase, ...changes } : purchase,
    ),
  };
}
