import { DAY_MS, HOUR_MS } from '@/config/time';
import { RequestError } from '@/types/errors';
import { createTestServices } from '@dev/testing/createTestServices';
import { endTrial } from '@dev/testing/endTrial';

import { getEntitlement } from './access';
import { purchasePlan } from './purchasePlan';
import { verifyPlanIfDue } from './verifyPlanIfDue';

const UNKNOWN_KEY_ERROR = new RequestError('refused', 'keyId is unknown', 'unknownAttestationKey');

let services;

beforeEach(async () => {
  services = createTestServices();
  await endTrial(services);
  await purchasePlan(services, 'monthly');
});

afterEach(() => jest.useRealTimers());

async function countRequestsAfter(durationMs: number): Promise<number> {
  const previousCount = services.verificationApi.requests.length;
  services.clock.advanceTime(durationMs);
  await verifyPlanIfDue(services);
  return services.verificationApi.requests.length - previousCount;
}

it('sends nothing without a purchase', async () => {
  services = createTestServices();

  expect(await countRequestsAfter(20 * DAY_MS)).toBe(0);
});

it('verifies again after 24 hours', async () => {
  expect(await countRequestsAfter(DAY_MS - 1)).toBe(0);
  expect(await countRequestsAfter(1)).toBe(1);
});

it('verifies at once after the clock is set back', async () => {
  expect(await countRequestsAfter(-365 * DAY_MS)).toBe(1);
});

it('sends one request for overlapping calls', async () => {
  const [requestCount] = await Promise.all([countRequestsAfter(DAY_MS), verifyPlanIfDue(services)]);

  expect(requestCount).toBe(1);
  expect(services.verificationApi.requests).toHaveLength(2);
});

it('retries a timeout on the next call', async () => {
  services.verificationApi.outcome = 'timeout';
  await countRequestsAfter(DAY_MS);

  expect(await countRequestsAfter(0)).toBe(1);
});

it('retries a refusal after an hour', async () => {
  services.verificationApi.outcome = 'refused';
  await countRequestsAfter(DAY_MS);

  expect(await countRequestsAfter(HOUR_MS - 1)).toBe(0);
  expect(await countRequestsAfter(1)).toBe(1);
});

it('stops verifying an expired purchase that the store no longer lists', async () => {
  await countRequestsAfter(40 * DAY_MS);

  expect(await getEntitlement(services)).toMatchObject({ status: 'expired' });
  expect(await countRequestsAfter(DAY_MS)).toBe(0);
});

it('reactivates an expired subscription that the store still lists', async () => {
  services.verificationApi.outcome = 'expired';
  await countRequestsAfter(DAY_MS);
  services.verificationApi.outcome = 'success';

  await countRequestsAfter(DAY_MS);

  expect(await getEntitlement(services)).toMatchObject({ status: 'active' });
});

it('discards an attestation key that the server does not know, and verifies again', async () => {
  jest.spyOn(services.verificationApi, 'verifyPurchase').mockRejectedValueOnce(UNKNOWN_KEY_ERROR);

  await countRequestsAfter(8 * DAY_MS);

  expect(services.attestation.discardedKeyCount).toBe(1);
  expect(await getEntitlement(services)).toMatchObject({ status: 'active' });
});

it('renews the attestation key only once in a verification', async () => {
  const verifyPurchase = jest
    .spyOn(services.verificationApi, 'verifyPurchase')
    .mockRejectedValue(UNKNOWN_KEY_ERROR);

  await countRequestsAfter(DAY_MS);

  expect(verifyPurchase).toHaveBeenCalledTimes(2);
});

it('abandons an attestation after 60 seconds and keeps the plan', async () => {
  jest.useFakeTimers();
  jest.spyOn(services.attestation, 'createAttestation').mockReturnValue(new Promise(() => {}));

  await Promise.all([countRequestsAfter(DAY_MS), jest.advanceTimersByTimeAsync(60_000)]);

  expect(await getEntitlement(services)).toMatchObject({
    status: 'active',
    verificationFailure: 'attestationUnavailable',
  });
});

it('verifies a stored purchase when the store never lists its purchases', async () => {
  jest.useFakeTimers();
  jest.spyOn(services.billing, 'currentPurchases').mockReturnValue(new Promise(() => {}));

  const requestCount = countRequestsAfter(DAY_MS);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await requestCount).toBe(1);
});
