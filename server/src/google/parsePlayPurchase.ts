// An unknown state or shape throws, so it is reported as an outage and never as `expired`.
import { invariant, maxBy } from 'es-toolkit';
import { z } from 'zod';

import type { VerifyResponse } from '@/types/api';

export interface PlayPurchase {
  productId: string;
  status: VerifyResponse['status'] | 'pending';
  expiresAt: string | null;
  isAcknowledged: boolean;
}

const ACKNOWLEDGED_STATE = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';

const STATUS_BY_PURCHASE_STATE = {
  PURCHASED: 'active',
  CANCELLED: 'expired',
  PENDING: 'pending',
} as const;

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: z.iso.datetime({ offset: true }).transform(Date.parse).optional(),
});

const productPurchaseSchema = z.object({
  acknowledgementState: z.string().optional(),
  productLineItem: z.tuple([lineItemSchema], lineItemSchema),
  purchaseStateContext: z.object({ purchaseState: z.enum(['PURCHASED', 'CANCELLED', 'PENDING']) }),
});

const subscriptionSchema = z.object({
  acknowledgementState: z.string().optional(),
  lineItems: z.array(lineItemSchema),
  subscriptionState: z.string(),
});

function getSubscriptionStatus(state: string, expiryTime?: number): PlayPurchase['status'] {
  switch (state) {
    case 'SUBSCRIPTION_STATE_ACTIVE':
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
      return 'active';
    case 'SUBSCRIPTION_STATE_CANCELED':
      // Cancelling only stops the renewal; the paid period continues.
      invariant(expiryTime, 'The canceled subscription has no expiryTime');
      return expiryTime > Date.now() ? 'active' : 'expired';
    case 'SUBSCRIPTION_STATE_PENDING':
      return 'pending';
    case 'SUBSCRIPTION_STATE_EXPIRED':
    case 'SUBSCRIPTION_STATE_ON_HOLD':
    case 'SUBSCRIPTION_STATE_PAUSED':
    case 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED':
      return 'expired';
    default:
      throw new RangeError(`Unknown subscriptionState ${state}`);
  }
}

export function parseSubscription(responseBody: unknown): PlayPurchase {
  const subscription = subscriptionSchema.parse(responseBody);
  // A deferred plan change adds a line item that has no expiryTime until it takes effect.
  const lineItem = maxBy(subscription.lineItems, (item) => item.expiryTime ?? 0);
  invariant(lineItem, 'The subscription has no lineItems');
  const { productId, expiryTime } = lineItem;
  return {
    productId,
    status: getSubscriptionStatus(subscription.subscriptionState, expiryTime),
    expiresAt: expiryTime ? new Date(expiryTime).toISOString() : null,
    isAcknowledged: subscription.acknowledgementState === ACKNOWLEDGED_STATE,
  };
}

export function parseProductPurchase(responseBody: unknown): PlayPurchase {
  const purchase = productPurchaseSchema.parse(responseBody);
  return {
    productId: purchase.productLineItem[0].productId,
    status: STATUS_BY_PURCHASE_STATE[purchase.purchaseStateContext.purchaseState],
    expiresAt: null,
    isAcknowledged: purchase.acknowledgementState === ACKNOWLEDGED_STATE,
  };
}
