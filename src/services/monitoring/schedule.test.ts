import { getSettings, updateSettings } from '@/services/settings/settings';
import { createMonitoredServices, HOME_HOSTS, recordBackgroundRun } from '@dev/testing/monitoring';

import { synchronizeSchedule, updateSchedule } from './schedule';
import { startMonitoring } from './startMonitoring';
import { stopMonitoring } from './stopMonitoring';

let services;

beforeEach(async () => {
  services = await createMonitoredServices();
});

it('registers the task again when the interval changes', async () => {
  await updateSchedule(services, { intervalHours: 1 });

  expect(services.backgroundScheduler).toMatchObject({ intervalHours: 1, registrationCount: 2 });
});

it('keeps the last of two overlapping changes', async () => {
  await Promise.all([
    updateSchedule(services, { intervalHours: 1 }),
    updateSchedule(services, { intervalHours: 6 }),
  ]);

  expect(services.backgroundScheduler.intervalHours).toBe(6);
});

it('keeps the stored interval when the system refuses the new one', async () => {
  jest.spyOn(services.backgroundScheduler, 'registerTask').mockRejectedValue(new Error('refused'));

  await expect(updateSchedule(services, { intervalHours: 1 })).rejects.toThrow('refused');

  expect((await getSettings(services)).intervalHours).toBe(6);
});

it('unregisters the task and clears the last run in stopMonitoring', async () => {
  await recordBackgroundRun(services, HOME_HOSTS);

  await stopMonitoring(services);

  expect(services.backgroundScheduler.intervalHours).toBeNull();
  expect(await getSettings(services)).toMatchObject({
    monitoringEnabled: false,
    lastBackgroundRun: null,
  });
});

it('starts without Wi-Fi when a network was chosen before', async () => {
  await stopMonitoring(services);
  services.wifi.setWifiInfo(null);

  expect(await startMonitoring(services)).toBeNull();
  expect(services.backgroundScheduler.intervalHours).toBe(6);
});

describe('synchronizeSchedule', () => {
  it('leaves an equal registration untouched', async () => {
    await synchronizeSchedule(services);

    expect(services.backgroundScheduler.registrationCount).toBe(1);
  });

  it.each([
    [{ intervalHours: 12 }, 12],
    [{ monitoringEnabled: false }, null],
  ])('applies the restored settings %j', async (settings, expectedIntervalHours) => {
    await updateSettings(services, settings);

    await synchronizeSchedule(services);

    expect(services.backgroundScheduler.intervalHours).toBe(expectedIntervalHours);
  });
});
