import { createHash } from 'node:crypto';

import * as appAttest from 'appattest-checker-node';
import type { Pool } from 'pg';

import { buildAttestedText } from '@/types/api';

import { advanceSignCount, findPublicKeyPem, insertKey } from '../db/appAttestKeys';
import { consumeChallenge, issueChallenge } from '../db/challenges';
import { ApiError } from '../http/ApiError';
import type { AppAttestVerifier } from '../verification/types';

function rejectAttestation(reason: string): never {
  throw new ApiError('invalidAttestation', `App Attest verification failed: ${reason}`);
}

/** The library returns most failures as `verifyError`, but throws on some malformed tokens. */
function rejectMalformedToken(): never {
  return rejectAttestation('token is malformed');
}

/** `appId` is the Team ID and the bundle identifier, joined by a period. */
export function createAppAttestVerifier(pool: Pool, appId: string): AppAttestVerifier {
  async function registerKey(keyId: string, clientData: Buffer, token: Buffer) {
    const result = await appAttest
      .verifyAttestation({ appId, developmentEnv: false }, keyId, clientData, token)
      .catch(rejectMalformedToken);
    if ('verifyError' in result) rejectAttestation(result.verifyError);
    await insertKey(pool, keyId, result.publicKeyPem);
  }

  async function verifyAssertion(keyId: string, clientData: Buffer, token: Buffer) {
    const publicKeyPem = await findPublicKeyPem(pool, keyId);
    if (!publicKeyPem) throw new ApiError('unknownAttestationKey', 'keyId is not registered');
    const clientDataHash = createHash('sha256').update(clientData).digest();
    const result = await appAttest
      .verifyAssertion(clientDataHash, publicKeyPem, appId, token)
      .catch(rejectMalformedToken);
    if ('verifyError' in result) rejectAttestation(result.verifyError);
    if (!(await advanceSignCount(pool, keyId, result.signCount))) {
      rejectAttestation(`signCount ${result.signCount} does not exceed the stored count`);
    }
  }

  return {
    issueChallenge: () => issueChallenge(pool),

    async verifyAttestation({ kind, keyId, challenge, token }, purchase) {
      if (!(await consumeChallenge(pool, challenge))) {
        rejectAttestation('challenge is unknown, expired or already used');
      }
      const clientData = Buffer.from(buildAttestedText(purchase, challenge));
      const verifyToken = kind === 'appAttestKey' ? registerKey : verifyAssertion;
      await verifyToken(keyId, clientData, Buffer.from(token, 'base64'));
    },
  };
}
