import { randomBytes } from 'node:crypto';

import type { Attestation, Purchase, VerifyResponse } from '@/types/api';

import { ApiError } from '../../server/src/http/ApiError';
import type { Verifiers } from '../../server/src/verification/types';
import { decodeFakePurchaseToken, FAKE_ATTESTATION_TOKEN } from '../fakes/fakePurchaseToken';

async function issueChallenge(): Promise<string> {
  return randomBytes(32).toString('base64url');
}

async function verifyAttestation({ token }: Attestation): Promise<void> {
  if (token !== FAKE_ATTESTATION_TOKEN) {
    throw new ApiError('invalidAttestation', 'attestation.token is not FAKE_ATTESTATION_TOKEN');
  }
}

async function verifyPurchase({ purchaseToken }: Purchase): Promise<VerifyResponse> {
  const purchase = decodeFakePurchaseToken(purchaseToken);
  if (!purchase) throw new ApiError('invalidPurchase', 'purchaseToken is not from FakeBilling');
  const { plan, expiresAt } = purchase;
  if (expiresAt === null) return { plan, status: 'active', expiresAt };
  const status = expiresAt > Date.now() ? 'active' : 'expired';
  return { plan, status, expiresAt: new Date(expiresAt).toISOString() };
}

export const fakeVerifiers: Verifiers = {
  appAttest: { issueChallenge, verifyAttestation },
  appStore: { verifyPurchase },
  playIntegrity: { verifyAttestation },
  googlePlay: { verifyPurchase },
};
