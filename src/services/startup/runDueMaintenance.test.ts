import { hasAccess } from '@/services/entitlement/access';
import { getSettings } from '@/services/settings/settings';
import { PRODUCT_IDS } from '@/types/api';
import { endTrial } from '@dev/testing/endTrial';
import { createMonitoredServices, HOME_HOSTS, recordBackgroundRun } from '@dev/testing/monitoring';

import { runDueMaintenance } from './runDueMaintenance';

let services;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  services = await createMonitoredServices();
  await endTrial(services);
  services.billing.addPurchase(PRODUCT_IDS.yearly);
});

it('verifies the plan when the cleanup fails', async () => {
  jest.spyOn(services.files, 'listExports').mockRejectedValue(new Error('EIO'));

  await runDueMaintenance(services);

  expect(await hasAccess(services)).toBe(true);
});

it('cleans up when the verification fails', async () => {
  jest.spyOn(services.entitlementStorage, 'getItem').mockRejectedValue(new Error('EACCES'));

  await runDueMaintenance(services);

  expect((await getSettings(services)).lastCleanupAt).toBe(services.clock.getTime());
});

it('shares one run between overlapping calls', async () => {
  const currentPurchases = jest.spyOn(services.billing, 'currentPurchases');

  await Promise.all([runDueMaintenance(services), runDueMaintenance(services)]);

  expect(currentPurchases).toHaveBeenCalledTimes(1);
});

it('precedes the access check of a background run', async () => {
  const { outcome } = await recordBackgroundRun(services, HOME_HOSTS);

  expect(outcome.kind).toBe('saved');
});
