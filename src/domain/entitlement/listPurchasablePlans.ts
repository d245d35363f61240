import { PAID_PLANS, type PaidPlan } from '@/types/api';
import type { Entitlement } from '@/types/entitlement';

/** Leaves out each plan with which the user would pay twice for the same period. */
export function listPurchasablePlans(entitlement: Entitlement): PaidPlan[] {
  const { status, plan, verificationFailure, hasUnverifiedUpgrade } = entitlement;
  if (status === 'active') return plan === 'lifetime' || hasUnverifiedUpgrade ? [] : ['lifetime'];
  // A purchase that the store does not recognize must not block a new one.
  if (status === 'unverified' && verificationFailure !== 'purchaseRefused') return [];
  return [...PAID_PLANS];
}
