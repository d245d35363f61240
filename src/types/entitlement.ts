import { z } from 'zod';

import { PAID_PLANS, type PaidPlan, PRODUCT_IDS } from './api';

export const ENTITLEMENT_RECORD_VERSION = 1;

const stopwatchSchema = z.object({
  elapsedMs: z.number(),
  /** The highest clock reading so far. */
  latestTime: z.number(),
  /** The most recent clock reading. Below `latestTime` after the clock was set back. */
  previousTime: z.number(),
});

export type Stopwatch = z.infer<typeof stopwatchSchema>;

const verificationFailureSchema = z.enum([
  'offline',
  'serviceUnavailable',
  'attestationUnavailable',
  'attestationRefused',
  'purchaseRefused',
]);

export type VerificationFailure = z.infer<typeof verificationFailureSchema>;

const storedPurchaseSchema = z.object({
  productId: z.enum(PRODUCT_IDS),
  purchaseToken: z.string(),
  /** The server's last definite response. */
  verification: z
    .object({
      plan: z.enum(PAID_PLANS),
      status: z.enum(['active', 'expired']),
      expiresAt: z.number().nullable(),
      verifiedAt: z.number(),
    })
    .nullable(),
  /** Set while the most recent attempt has failed. */
  failure: z.object({ reason: verificationFailureSchema, failedAt: z.number() }).nullable(),
});

export type StoredPurchase = z.infer<typeof storedPurchaseSchema>;

export const entitlementRecordSchema = z.object({
  version: z.literal(ENTITLEMENT_RECORD_VERSION),
  trialStart: z.number(),
  trialStopwatch: stopwatchSchema,
  /** At most one for each product. */
  purchases: z.array(storedPurchaseSchema),
  pendingPurchase: z.object({ productId: z.enum(PRODUCT_IDS), orderedAt: z.number() }).nullable(),
});

export type EntitlementRecord = z.infer<typeof entitlementRecordSchema>;

/** What a record grants at one point in time. */
export interface Entitlement {
  hasAccess: boolean;
  /** `unverified` has access only while the trial runs. */
  status: 'trial' | 'active' | 'expired' | 'unverified';
  trialStart: number;
  /** Rounded up, and 0 once the trial has ended. */
  trialDaysLeft: number;
  plan: PaidPlan | 'none';
  expiresAt: number | null;
  lastVerifiedAt: number | null;
  verificationFailure: VerificationFailure | null;
  /** Also true beside a lifetime plan, since the store keeps billing the subscription. */
  hasSubscription: boolean;
  /** A lifetime purchase awaits verification while a subscription is active. */
  hasUnverifiedUpgrade: boolean;
  hasPendingPurchase: boolean;
}

/** How a purchase, a restore or a verification ended. */
export type PlanOutcome =
  | 'active'
  | 'expired'
  | 'pending'
  | 'cancelled'
  | 'purchaseFailed'
  | 'purchaseNotSaved'
  | 'storeUnavailable'
  | 'restoreFailed'
  | 'nothingToRestore'
  | 'nothingToVerify'
  | VerificationFailure;
