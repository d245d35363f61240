import { generateAssertionAsync, generateKeyAsync, attestKeyAsync } from '@expo/app-integrity';

import { buildAttestedText, PRODUCT_IDS } from '@/types/api';
import { MemoryStorage } from '@dev/fakes/MemoryStorage';

import { createAppAttest } from './createAppAttest';

jest.mock('@expo/app-integrity', () => ({
  generateKeyAsync: jest.fn(),
  attestKeyAsync: jest.fn(async () => 'attestation'),
  generateAssertionAsync: jest.fn(async () => 'assertion'),
}));

const PURCHASE = { productId: PRODUCT_IDS.yearly, purchaseToken: 'signed-transaction' };

let appAttest;

beforeEach(() => {
  generateKeyAsync.mockReset().mockResolvedValueOnce('key-1').mockResolvedValueOnce('key-2');
  const requestChallenge = jest.fn().mockResolvedValueOnce('first').mockResolvedValueOnce('second');
  appAttest = createAppAttest({ requestChallenge }, new MemoryStorage());
});

it('attests a new key, bound to the purchase and the challenge', async () => {
  const attestation = await appAttest.createAttestation(PURCHASE);

  expect(attestation).toEqual({
    kind: 'appAttestKey',
    keyId: 'key-1',
    challenge: 'first',
    token: 'attestation',
  });
  expect(attestKeyAsync).toHaveBeenLastCalledWith('key-1', buildAttestedText(PURCHASE, 'first'));
});

it('signs later requests with the same key and a new challenge', async () => {
  await appAttest.createAttestation(PURCHASE);

  const attestation = await appAttest.createAttestation(PURCHASE);

  expect(attestation).toEqual({
    kind: 'appAttestAssertion',
    keyId: 'key-1',
    challenge: 'second',
    token: 'assertion',
  });
  expect(generateAssertionAsync).toHaveBeenLastCalledWith(
    'key-1',
    buildAttestedText(PURCHASE, 'second'),
  );
});

it('attests a new key after discardKey', async () => {
  await appAttest.createAttestation(PURCHASE);

  await appAttest.discardKey();

  expect(await appAttest.createAttestation(PURCHASE)).toMatchObject({
    kind: 'appAttestKey',
    keyId: 'key-2',
  });
});

it('attests a new key when a reinstall has invalidated the stored one', async () => {
  await appAttest.createAttestation(PURCHASE);

  generateAssertionAsync.mockRejectedValueOnce(new Error('Invalid key provided'));

  expect(await appAttest.createAttestation(PURCHASE)).toMatchObject({
    kind: 'appAttestKey',
    keyId: 'key-2',
  });
});

it('does not store a key whose attestation failed', async () => {
  attestKeyAsync.mockRejectedValueOnce(new Error('Server unavailable'));
  await expect(appAttest.createAttestation(PURCHASE)).rejects.toThrow('Server unavailable');

  expect(await appAttest.createAttestation(PURCHASE)).toMatchObject({ kind: 'appAttestKey' });
});
