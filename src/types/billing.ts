import type {
  Attestation,
  PaidPlan,
  ProductId,
  Purchase,
  VerifyRequest,
  VerifyResponse,
} from './api';

export interface Product {
  productId: ProductId;
  /** Formatted by the store, in the currency of the user's store account. */
  localizedPrice: string;
}

export interface Offer {
  plan: PaidPlan;
  localizedPrice: string;
}

export type PurchaseResult =
  { kind: 'purchased'; purchase: Purchase } | { kind: 'pending' } | { kind: 'cancelled' };

/** The platform store. Each method rejects if the store fails. docs/release.md has the contract. */
export interface BillingService {
  /** The store's page for changing or cancelling a subscription. */
  subscriptionsUrl: string;
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** Like `currentPurchases`, after a synchronization that can ask the user to sign in. */
  restore(): Promise<Purchase[]>;
  /** The paid purchases that the account owns, at most one for each product. Never prompts. */
  currentPurchases(): Promise<Purchase[]>;
}

export interface AttestationService {
  /** The result is bound to `purchase` and valid for one request. */
  createAttestation(purchase: Purchase): Promise<Attestation>;
  /** Makes the next attestation register a new key, where the platform uses one. */
  discardKey(): Promise<void>;
}

/** Each method rejects with a `RequestError`. */
export interface VerificationApi {
  requestChallenge(): Promise<string>;
  verifyPurchase(request: VerifyRequest): Promise<VerifyResponse>;
}
