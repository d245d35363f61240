import { createHash } from 'node:crypto';

import { playintegrity, type playintegrity_v1 } from '@googleapis/playintegrity';
import { findKey, invariant } from 'es-toolkit';

import { buildAttestedText, type Purchase } from '@/types/api';

import { ApiError } from '../http/ApiError';
import type { PlayIntegrityVerifier } from '../verification/types';
import { getGoogleApiStatus } from './getGoogleApiStatus';
import type { GoogleClientOptions } from './types';

const MAX_TOKEN_AGE_MS = 5 * 60_000;

function findInvalidField(
  { requestDetails, appIntegrity, deviceIntegrity }: playintegrity_v1.Schema$TokenPayloadExternal,
  packageName: string,
  purchase: Purchase,
): string | undefined {
  const expectedHash = createHash('sha256').update(buildAttestedText(purchase)).digest('hex');
  const tokenAgeMs = Date.now() - Number(requestDetails?.timestampMillis);
  const deviceVerdicts = deviceIntegrity?.deviceRecognitionVerdict ?? [];
  const validityByField = {
    requestPackageName: requestDetails?.requestPackageName === packageName,
    requestHash: requestDetails?.requestHash === expectedHash,
    timestampMillis: Math.abs(tokenAgeMs) <= MAX_TOKEN_AGE_MS,
    appRecognitionVerdict: appIntegrity?.appRecognitionVerdict === 'PLAY_RECOGNIZED',
    packageName: appIntegrity?.packageName === packageName,
    deviceRecognitionVerdict: deviceVerdicts.includes('MEETS_DEVICE_INTEGRITY'),
  };
  return findKey(validityByField, (isValid) => !isValid);
}

function rethrowDecodeError(error: unknown): never {
  if (getGoogleApiStatus(error) !== 400) throw error;
  throw new ApiError('invalidAttestation', 'Play Integrity cannot decode attestation.token');
}

export function createPlayIntegrityVerifier(
  packageName: string,
  clientOptions: GoogleClientOptions,
): PlayIntegrityVerifier {
  const client = playintegrity({ version: 'v1', retry: false, ...clientOptions });
  return {
    async verifyAttestation({ token }, purchase) {
      const { data } = await client.v1
        .decodeIntegrityToken({ packageName, requestBody: { integrityToken: token } })
        .catch(rethrowDecodeError);
      invariant(data.tokenPayloadExternal, 'The response has no tokenPayloadExternal');
      const invalidField = findInvalidField(data.tokenPayloadExternal, packageName, purchase);
      if (invalidField) {
        throw new ApiError('invalidAttestation', `Play Integrity check failed: ${invalidField}`);
      }
    },
  };
}
