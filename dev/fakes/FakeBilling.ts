import { addMonths } from 'date-fns/addMonths';
import { invert } from 'es-toolkit';

import { PAID_PLANS, PRODUCT_IDS, type ProductId, type Purchase } from '@/types/api';
import type { BillingService, Product, PurchaseResult } from '@/types/billing';
import type { Clock } from '@/types/services';

import { encodeFakePurchaseToken, type FakePurchase } from './fakePurchaseToken';

export const BILLING_OUTCOMES = ['success', 'cancel', 'pending', 'error', 'unavailable'] as const;

const PRICES = { monthly: '$2.99', yearly: '$19.99', lifetime: '$49.99' };
const PERIOD_MONTHS = { monthly: 1, yearly: 12 };
const PLANS_BY_PRODUCT_ID = invert(PRODUCT_IDS);

function convertPurchase(purchase: FakePurchase): Purchase {
  return {
    productId: PRODUCT_IDS[purchase.plan],
    purchaseToken: encodeFakePurchaseToken(purchase),
  };
}

/** A store account with fixed prices, whose subscriptions do not renew. */
export class FakeBilling implements BillingService {
  readonly subscriptionsUrl = 'https://store.example/subscriptions';
  /** `error` fails only `purchase`; `unavailable` fails every method. */
  outcome: (typeof BILLING_OUTCOMES)[number] = 'success';
  private readonly purchases = new Map<ProductId, FakePurchase>();
  private readonly pendingProductIds = new Set<ProductId>();

  constructor(private readonly clock: Clock) {}

  async getProducts(): Promise<Product[]> {
    this.assertAvailable();
    return PAID_PLANS.map((plan) => ({
      productId: PRODUCT_IDS[plan],
      localizedPrice: PRICES[plan],
    }));
  }

  async purchase(productId: ProductId): Promise<PurchaseResult> {
    this.assertAvailable();
    if (this.outcome === 'error') throw new Error(`Purchase of ${productId} failed`);
    if (this.outcome === 'cancel') return { kind: 'cancelled' };
    if (this.outcome === 'pending') {
      this.pendingProductIds.add(productId);
      return { kind: 'pending' };
    }
    return { kind: 'purchased', purchase: this.addPurchase(productId) };
  }

  restore(): Promise<Purchase[]> {
    return this.currentPurchases();
  }

  async currentPurchases(): Promise<Purchase[]> {
    this.assertAvailable();
    return [...this.purchases.values()]
      .filter(({ expiresAt }) => expiresAt === null || expiresAt > this.clock.getTime())
      .map(convertPurchase);
  }

  /** Adds a paid purchase to the account, as buying on another phone does. */
  addPurchase(productId: ProductId): Purchase {
    const plan = PLANS_BY_PRODUCT_ID[productId];
    const expiresAt =
      plan === 'lifetime' ? null : addMonths(this.clock.getTime(), PERIOD_MONTHS[plan]).getTime();
    this.purchases.set(productId, { plan, expiresAt });
    return convertPurchase({ plan, expiresAt });
  }

  /** Returns the number of completed purchases. */
  completePendingPurchases(): number {
    const purchases = [...this.pendingProductIds].map((productId) => this.addPurchase(productId));
    this.pendingProductIds.clear();
    return purchases.length;
  }

  clearPurchases(): void {
    this.purchases.clear();
    this.pendingProductIds.clear();
  }

  private assertAvailable(): void {
    if (this.outcome === 'unavailable') throw new Error('FakeBilling.outcome is "unavailable"');
  }
}
