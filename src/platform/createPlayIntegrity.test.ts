import { createHash } from 'node:crypto';

import {
  prepareIntegrityTokenProviderAsync,
  requestIntegrityCheckAsync,
} from '@expo/app-integrity';

import { buildAttestedText, PRODUCT_IDS } from '@/types/api';

import { createPlayIntegrity } from './createPlayIntegrity';

jest.mock('@expo/app-integrity', () => ({
  prepareIntegrityTokenProviderAsync: jest.fn(async () => {}),
  requestIntegrityCheckAsync: jest.fn(async () => 'integrity-token'),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) =>
    jest.requireActual('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));

it('requests a token for the cloud project with the hash of the purchase', async () => {
  const purchase = { productId: PRODUCT_IDS.yearly, purchaseToken: 'play-token' };
  const expectedHash = createHash('sha256').update(buildAttestedText(purchase)).digest('hex');

  const attestation = await createPlayIntegrity('123456789012').createAttestation(purchase);

  expect(attestation).toEqual({ kind: 'playIntegrity', token: 'integrity-token' });
  expect(prepareIntegrityTokenProviderAsync).toHaveBeenCalledWith('123456789012');
  expect(requestIntegrityCheckAsync).toHaveBeenCalledWith(expectedHash);
});
