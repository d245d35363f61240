import { PAID_PLANS, PRODUCT_IDS, type PaidPlan } from '@/types/api';

import { ApiError } from '../http/ApiError';

export function getPlan(productId: string | undefined): PaidPlan {
  const plan = PAID_PLANS.find((candidate) => PRODUCT_IDS[candidate] === productId);
  if (!plan) throw new ApiError('invalidPurchase', `productId ${productId} is not a plan`);
  return plan;
}
