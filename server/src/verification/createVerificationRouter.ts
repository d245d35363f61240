import { withTimeout } from 'es-toolkit';
import { json, Router } from 'express';

import { verifyRequestSchema, type VerifyRequest, type VerifyResponse } from '@/types/api';

import type { HttpConfig } from '../config/httpConfig';
import { ApiError } from '../http/ApiError';
import { parseInput } from '../http/parseInput';
import { limitRequests } from '../limits/limitRequests';
import type { Verifiers } from './types';

const MAX_BODY_BYTES = 64_000;

/** The attestation proves the platform, so it also selects the store. */
async function verifyRequest(
  verifiers: Verifiers,
  { attestation, ...purchase }: VerifyRequest,
): Promise<VerifyResponse> {
  if (attestation.kind === 'playIntegrity') {
    await verifiers.playIntegrity.verifyAttestation(attestation, purchase);
    return verifiers.googlePlay.verifyPurchase(purchase);
  }
  await verifiers.appAttest.verifyAttestation(attestation, purchase);
  return verifiers.appStore.verifyPurchase(purchase);
}

async function callUpstream<Result>(operation: () => Promise<Result>, timeoutMs: number) {
  try {
    return await withTimeout(operation, timeoutMs);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('unavailable', 'The store or the database is unavailable', { cause: error });
  }
}

export function createVerificationRouter(config: HttpConfig, verifiers: Verifiers): Router {
  const timeoutMs = config.VERIFY_TIMEOUT_MS;
  const rateLimit = limitRequests(config.VERIFY_REQUESTS_PER_HOUR);
  return Router()
    .post('/attestation/challenge', rateLimit, async (_request, response) => {
      const challenge = await callUpstream(() => verifiers.appAttest.issueChallenge(), timeoutMs);
      response.json({ challenge });
    })
    .post('/verify', rateLimit, json({ limit: MAX_BODY_BYTES }), async (request, response) => {
      const body = parseInput(verifyRequestSchema, request.body);
      response.json(await callUpstream(() => verifyRequest(verifiers, body), timeoutMs));
    });
}
