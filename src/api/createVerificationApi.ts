import { challengeResponseSchema, verifyResponseSchema } from '@/types/api';
import type { VerificationApi } from '@/types/billing';

import type { ApiClient } from './createApiClient';

export function createVerificationApi(client: ApiClient): VerificationApi {
  return {
    async requestChallenge() {
      const request = { method: 'POST', url: '/attestation/challenge' };
      return (await client.requestJson(challengeResponseSchema, request)).challenge;
    },
    verifyPurchase: (data) =>
      client.requestJson(verifyResponseSchema, { method: 'POST', url: '/verify', data }),
  };
}
