import { DAY_MS } from '@/config/time';
import { loadSampleHistory } from '@dev/sample/loadSampleHistory';
import { createTestServices, TEST_START_TIME } from '@dev/testing/createTestServices';
import { endTrial } from '@dev/testing/endTrial';

import { getEntitlement, hasAccess, requireAccess } from './access';
import { purchasePlan } from './purchasePlan';
import { ENTITLEMENT_KEY } from './recordStorage';
import { verifyPlanIfDue } from './verifyPlanIfDue';

let services;

beforeEach(() => {
  services = createTestServices();
});

it('starts the trial with an empty storage', async () => {
  expect(await getEntitlement(services)).toMatchObject({
    hasAccess: true,
    trialStart: TEST_START_TIME,
  });
});

it('rejects with accessLocked from exactly 14 days', async () => {
  await requireAccess(services);
  services.clock.advanceTime(14 * DAY_MS - 1);
  await requireAccess(services);

  services.clock.advanceTime(1);

  await expect(requireAccess(services)).rejects.toMatchObject({ code: 'accessLocked' });
});

it('stores the end of the trial, so that setting the clock back does not resume it', async () => {
  await endTrial(services);
  await hasAccess(services);

  services.clock.resetOffset();

  expect(await hasAccess(services)).toBe(false);
});

it('leaves the record unchanged after a read error', async () => {
  await purchasePlan(services, 'yearly');
  const storedJson = await services.entitlementStorage.getItem(ENTITLEMENT_KEY);
  jest
    .spyOn(services.entitlementStorage, 'getItem')
    .mockRejectedValueOnce(new Error('Keychain locked'));

  await expect(hasAccess(services)).rejects.toThrow('Keychain locked');

  expect(await services.entitlementStorage.getItem(ENTITLEMENT_KEY)).toBe(storedJson);
});

it('keeps access when the storage cannot be written', async () => {
  await purchasePlan(services, 'yearly');
  jest.spyOn(services.entitlementStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

  expect(await hasAccess(services)).toBe(true);
});

it('leaves a record of a newer version untouched', async () => {
  await services.entitlementStorage.setItem(ENTITLEMENT_KEY, '{"version":2}');

  await expect(verifyPlanIfDue(services)).rejects.toMatchObject({ code: 'databaseNewer' });

  expect(await services.entitlementStorage.getItem(ENTITLEMENT_KEY)).toBe('{"version":2}');
});

it.each(['', '{"version":1', '{"version":1}', 'null'])(
  'treats the malformed record %j as an ended trial',
  async (json) => {
    await services.entitlementStorage.setItem(ENTITLEMENT_KEY, json);

    expect(await hasAccess(services)).toBe(false);
  },
);

it('recovers the purchases of a malformed record from the store', async () => {
  await purchasePlan(services, 'lifetime');
  await services.entitlementStorage.setItem(ENTITLEMENT_KEY, '{');

  await verifyPlanIfDue(services);

  expect(await getEntitlement(services)).toMatchObject({ status: 'active', plan: 'lifetime' });
});

it('keeps the whole trial after a month of sample history is loaded', async () => {
  await loadSampleHistory(services);

  expect(await getEntitlement(services)).toMatchObject({ trialDaysLeft: 14 });
});
