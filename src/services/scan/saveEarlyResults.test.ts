import { deleteDevice } from '@/services/devices/deleteDevice';
import { splitDeviceIdentity } from '@/services/devices/splitDeviceIdentity';
import { updateDevice } from '@/services/devices/updateDevice';
import { deleteScan } from '@/services/history/deleteScan';
import { deleteNetwork } from '@/services/networks/deleteNetwork';
import { listNetworks } from '@/services/networks/listNetworks';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { GATEWAY, LAPTOP, NAMELESS_PRINTER, PRINTER, TV, VISITOR } from '@dev/testing/testHosts';

import { cancelActiveScan } from './cancelActiveScan';
import { failInterruptedScans } from './failInterruptedScans';
import { getScanResult } from './getScanResult';
import { saveEarlyResults } from './saveEarlyResults';
import { addLateResponders, startPausedScan } from './testing/partialScans';
import { dumpTables, findDevice, getLatestNetwork, listChanges } from './testing/queries';

let services;

beforeEach(async () => {
  services = createTestServices();
  await recordScan(services, [GATEWAY, PRINTER, TV]);
});

afterEach(() => cancelActiveScan(services));

it('rejects without an active scan', async () => {
  await expect(saveEarlyResults(services)).rejects.toMatchObject({ code: 'notFound' });
});

it('rejects while responders lack their clues', async () => {
  await startPausedScan(services, [GATEWAY, TV], { fraction: 0.5 });

  await expect(saveEarlyResults(services)).rejects.toThrow('areRespondersComplete is false');
});

describe('with early results', () => {
  let outcome;
  let scanId;

  beforeEach(async () => {
    addLateResponders(services, [LAPTOP]);
    ({ outcome } = await startPausedScan(services, [GATEWAY, NAMELESS_PRINTER, VISITOR]));
    scanId = await saveEarlyResults(services);
  });

  function finishScan() {
    services.scanProbe.resumeScan();
    return outcome;
  }

  it('stores a running scan with no missing device', async () => {
    const { scan } = await getScanResult(services, scanId);

    expect(scan).toMatchObject({ status: 'running', endedAt: null, deviceCount: 4 });
    expect(await listChanges(services, scanId)).toEqual(['added visitor-pc']);
  });

  it('changes nothing on a second call', async () => {
    const expected = await dumpTables(services);

    await saveEarlyResults(services);

    expect(await dumpTables(services)).toEqual(expected);
  });

  it('adds later hosts and missing devices to the same scan', async () => {
    expect(await finishScan()).toEqual({ kind: 'saved', scanId, status: 'completed' });
    expect(await listChanges(services, scanId)).toEqual([
      'added visitor-pc',
      'added study-laptop',
      'missing lounge-tv',
    ]);
  });

  it('raises one alert for early and later devices', async () => {
    await finishScan();

    expect(services.notifier.scheduledBatches).toMatchObject([
      { title: '2 new devices on Maple Street' },
    ]);
  });

  it('keeps an edit made meanwhile', async () => {
    const { id } = await findDevice(services, 'visitor-pc');
    await updateDevice(services, { deviceId: id, edits: { customName: 'Guest' } });

    await finishScan();

    expect(await findDevice(services, 'visitor-pc')).toMatchObject({ id, customName: 'Guest' });
  });

  it('does not restore a device deleted meanwhile', async () => {
    await deleteDevice(services, (await findDevice(services, 'visitor-pc')).id);

    await finishScan();

    expect(await findDevice(services, 'visitor-pc')).toBeUndefined();
  });

  it('marks the original of a device split meanwhile as missing', async () => {
    await splitDeviceIdentity(services, (await findDevice(services, 'printer-1')).id);

    await finishScan();

    expect(await listChanges(services, scanId)).toContain('missing printer-1');
  });

  it('does not restore the scan after it is deleted', async () => {
    await deleteScan(services, scanId);

    await finishScan();

    await expect(getScanResult(services, scanId)).rejects.toMatchObject({ code: 'notFound' });
  });

  it('does not restore the network after it is deleted', async () => {
    await deleteNetwork(services, (await getLatestNetwork(services)).id);

    await finishScan();

    expect(await listNetworks(services)).toEqual([]);
  });

  it('is failed as interrupted by the next process', async () => {
    const restartedServices = { database: { ...services.database } };

    await failInterruptedScans(restartedServices);

    const { scan } = await getScanResult(restartedServices, scanId);
    expect(scan).toMatchObject({ status: 'failed', failureReason: 'interrupted' });
  });

  it('is not failed by its own process', async () => {
    await failInterruptedScans(services);

    expect(await getScanResult(services, scanId)).toMatchObject({ scan: { status: 'running' } });
  });
});
