import type { VerifyRequest, VerifyResponse } from '@/types/api';
import type { VerificationApi } from '@/types/billing';
import { RequestError } from '@/types/errors';
import type { Clock } from '@/types/services';

import { decodeFakePurchaseToken } from './fakePurchaseToken';

export const VERIFICATION_OUTCOMES = [
  'success',
  'expired',
  'refused',
  'timeout',
  'offline',
] as const;

/** Verifies the tokens of `FakeBilling` without a server. */
export class FakeVerificationApi implements VerificationApi {
  /** With `success`, a purchase is active until its token's expiry. */
  outcome: (typeof VERIFICATION_OUTCOMES)[number] = 'success';
  readonly requests: VerifyRequest[] = [];

  constructor(private readonly clock: Clock) {}

  async requestChallenge(): Promise<string> {
    this.assertReachable();
    return 'fake-challenge';
  }

  async verifyPurchase(request: VerifyRequest): Promise<VerifyResponse> {
    this.requests.push(request);
    this.assertReachable();
    const purchase = decodeFakePurchaseToken(request.purchaseToken);
    if (!purchase || this.outcome === 'refused') {
      throw new RequestError('refused', 'purchaseToken is invalid', 'invalidPurchase');
    }

    const { plan, expiresAt } = purchase;
    const isExpired = this.outcome === 'expired' || (expiresAt ?? Infinity) <= this.clock.getTime();
    return {
      plan,
      status: isExpired ? 'expired' : 'active',
      expiresAt: expiresAt === null ? null : new Date(expiresAt).toISOString(),
    };
  }

  private assertReachable(): void {
    if (this.outcome === 'timeout') throw new RequestError('timeout', 'The request timed out');
    if (this.outcome === 'offline')
      throw new RequestError('unreachable', 'The host is unreachable');
  }
}
