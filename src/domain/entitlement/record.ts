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

/** Adds a clock reading to the trial. */
export function advanceRecord(record: EntitlementRecord, now: number): EntitlementRecord {
  return { ...record, trialStopwatch: advanceStopwatch(record.trialStopwatch, now) };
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
  return { verification: { plan, status, expiresAt, verifiedAt: now }, failure: null };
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
