import { trustDevices } from '@/services/devices/trustDevices';
import { updateSettings } from '@/services/settings/settings';
import { buildHost, buildWifiInfo } from '@dev/fakes/buildHost';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { GATEWAY, LAPTOP, TV, VISITOR } from '@dev/testing/testHosts';

import { recordCancelledScan } from './testing/partialScans';
import { findDevice, getLatestNetwork, listChanges } from './testing/queries';

let services;

beforeEach(() => {
  services = createTestServices();
});

afterEach(() => jest.restoreAllMocks());

it("raises no alert for a network's first scan", async () => {
  await recordScan(services, [GATEWAY, LAPTOP]);

  expect(services.notifier.scheduledBatches).toEqual([]);
});

it('raises no alert for the first completed scan after a cancelled one', async () => {
  await recordCancelledScan(services, [GATEWAY]);

  await recordScan(services, [GATEWAY, LAPTOP]);

  expect(services.notifier.scheduledBatches).toEqual([]);
});

describe('after the first scan', () => {
  beforeEach(() => recordScan(services, [GATEWAY, TV, LAPTOP]));

  it('names a new device in one notification', async () => {
    const scanId = await recordScan(services, [GATEWAY, VISITOR]);

    const visitor = await findDevice(services, 'visitor-pc');
    expect(services.notifier.scheduledBatches).toEqual([
      {
        scanId,
        deviceIds: [visitor.id],
        title: 'New device on Maple Street',
        body: 'visitor-pc (192.0.2.150)',
      },
    ]);
  });

  it('batches many new devices and shortens their list', async () => {
    const plugs = ['hall', 'desk', 'porch', 'attic', 'shed'].map((room, index) =>
      buildHost({ ip: `192.0.2.6${index}`, hostname: `${room}-plug` }),
    );

    await recordScan(services, [GATEWAY, ...plugs]);

    expect(services.notifier.scheduledBatches).toMatchObject([
      {
        title: '5 new devices on Maple Street',
        body: expect.stringMatching(/porch.* and 2 more$/),
      },
    ]);
  });

  it("alerts when an unknown host takes a trusted device's address", async () => {
    await trustDevices(services, [(await findDevice(services, 'study-laptop')).id]);

    const scanId = await recordScan(services, [GATEWAY, TV, { ...VISITOR, ip: LAPTOP.ip }]);

    expect(await listChanges(services, scanId)).toEqual([
      'added visitor-pc',
      'missing study-laptop',
    ]);
    expect(await findDevice(services, 'visitor-pc')).toMatchObject({ reviewStatus: 'unreviewed' });
    expect(services.notifier.scheduledBatches).toHaveLength(1);
  });

  it('raises no alert for a known device on a new address', async () => {
    await recordScan(services, [GATEWAY, { ...TV, ip: '192.0.2.57' }]);

    expect(services.notifier.scheduledBatches).toEqual([]);
  });

  it('raises no alert for a device that returns', async () => {
    await recordScan(services, [GATEWAY]);

    await recordScan(services, [GATEWAY, TV, LAPTOP]);

    expect(services.notifier.scheduledBatches).toEqual([]);
  });

  it("raises no alert when the phone's own address changes", async () => {
    services.wifi.setWifiInfo(buildWifiInfo({ ip: '192.0.2.101' }));

    await recordScan(services, [GATEWAY, TV, LAPTOP]);

    expect(await getLatestNetwork(services)).toMatchObject({ deviceCount: 4 });
    expect(services.notifier.scheduledBatches).toEqual([]);
  });

  it('alerts once for a device that a cancelled scan saw first', async () => {
    const scanId = await recordCancelledScan(services, [GATEWAY, VISITOR]);

    await recordScan(services, [GATEWAY, VISITOR]);

    expect(services.notifier.scheduledBatches).toMatchObject([{ scanId }]);
  });

  it('raises no alert when newDeviceAlerts is off', async () => {
    await updateSettings(services, { newDeviceAlerts: false });

    await recordScan(services, [GATEWAY, VISITOR]);

    expect(services.notifier.scheduledBatches).toEqual([]);
  });

  it('saves the scan and logs the error when the notifier fails', async () => {
    const error = new Error('schedule failed');
    jest.spyOn(services.notifier, 'schedule').mockRejectedValue(error);
    const warn = jest.spyOn(console, 'warn').mockImplementation();

    const scanId = await recordScan(services, [GATEWAY, VISITOR]);

    expect(await listChanges(services, scanId)).toContain('added visitor-pc');
    expect(warn).toHaveBeenCalledWith(expect.any(String), error);
  });
});
