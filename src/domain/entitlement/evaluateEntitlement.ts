import { invert, sortBy } from 'es-toolkit';

import { GRACE_PERIOD_MS, PENDING_PURCHASE_TIMEOUT_MS, TRIAL_MS } from '@/config/plan';
import { DAY_MS } from '@/config/time';
import { type PaidPlan, PRODUCT_IDS } from '@/types/api';
import type { Entitlement, EntitlementRecord, StoredPurchase } from '@/types/entitlement';

import { advanceStopwatch } from './stopwatch';

const STATUS_PRIORITY = ['active', 'unverified', 'expired'] as const;
const PLAN_PRIORITY: PaidPlan[] = ['lifetime', 'yearly', 'monthly'];
const PLANS_BY_PRODUCT_ID = invert(PRODUCT_IDS);

type PurchaseStatus = (typeof STATUS_PRIORITY)[number];

// `expiresAt` is not compared: only the server knows whether the subscription was renewed.
function getPurchaseStatus({ verification }: StoredPurchase, now: number): PurchaseStatus {
  if (!verification) return 'unverified';
  if (verification.status === 'expired') return 'expired';
  return now - verification.verifiedAt < GRACE_PERIOD_MS ? 'active' : 'unverified';
}

/** The access rule. With several purchases it describes the best one. */
export function evaluateEntitlement(record: EntitlementRecord, now: number): Entitlement {
  const { trialStart, trialStopwatch, pendingPurchase } = record;
  const trialRemainingMs = TRIAL_MS - advanceStopwatch(trialStopwatch, now).elapsedMs;
  const isTrialRunning = trialRemainingMs > 0;

  const purchases = record.purchases.map((purchase) => ({
    ...purchase,
    plan: purchase.verification?.plan ?? PLANS_BY_PRODUCT_ID[purchase.productId],
    status: getPurchaseStatus(purchase, now),
  }));
  const [bestPurchase] = sortBy(purchases, [
    ({ status }) => STATUS_PRIORITY.indexOf(status),
    ({ plan }) => PLAN_PRIORITY.indexOf(plan),
  ]);
  const planStatus = bestPurchase?.status ?? 'expired';

  return {
    hasAccess: planStatus === 'active' || isTrialRunning,
    status: planStatus === 'expired' && isTrialRunning ? 'trial' : planStatus,
    trialStart,
    trialDaysLeft: Math.max(0, Math.ceil(trialRemainingMs / DAY_MS)),
    plan: bestPurchase?.plan ?? 'none',
    expiresAt: bestPurchase?.verification?.expiresAt ?? null,
    lastVerifiedAt: bestPurchase?.verification?.verifiedAt ?? null,
    verificationFailure: bestPurchase?.failure?.reason ?? null,
    hasSubscription: purchases.some(
      ({ plan, status }) => plan !== 'lifetime' && status !== 'expired',
    ),
    hasUnverifiedUpgrade:
      planStatus === 'active' &&
      purchases.some(({ plan, status }) => plan === 'lifetime' && status === 'unverified'),
    hasPendingPurchase:
      pendingPurchase !== null && now - pendingPurchase.orderedAt < PENDING_PURCHASE_TIMEOUT_MS,
  };
}
