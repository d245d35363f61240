import { mergeDevices } from '@/services/devices/mergeDevices';
import { recordScanOnNewSubnet } from '@/services/networks/testing/recordScanOnNewSubnet';
import { recordCancelledScan } from '@/services/scan/testing/partialScans';
import { listInventory } from '@/services/scan/testing/queries';
import { buildHost } from '@dev/fakes/buildHost';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { GATEWAY, TV, VISITOR } from '@dev/testing/testHosts';

import { compareScans } from './compareScans';

let services;

beforeEach(() => {
  services = createTestServices();
});

async function listDifferences(beforeScanId: string, afterScanId: string) {
  const { changes } = await compareScans(services, { beforeScanId, afterScanId });
  return changes.map(({ kind, device }) => `${kind} ${device.lastKnownName}`);
}

it('lists added and missing devices', async () => {
  const beforeScanId = await recordScan(services, [GATEWAY, TV]);
  const afterScanId = await recordScan(services, [GATEWAY, VISITOR]);

  expect(await listDifferences(beforeScanId, afterScanId)).toEqual([
    'added visitor-pc',
    'missing lounge-tv',
  ]);
});

it('swaps scans that are given in reverse order', async () => {
  const firstScanId = await recordScan(services, [GATEWAY, TV]);
  const secondScanId = await recordScan(services, [GATEWAY]);

  expect(await listDifferences(secondScanId, firstScanId)).toEqual(['missing lounge-tv']);
});

it('lists a known device that comes back as returned', async () => {
  await recordScan(services, [GATEWAY, TV]);
  const beforeScanId = await recordScan(services, [GATEWAY]);
  const afterScanId = await recordScan(services, [GATEWAY, TV]);

  expect(await listDifferences(beforeScanId, afterScanId)).toEqual(['returned lounge-tv']);
});

it('lists nothing as missing from a cancelled scan', async () => {
  const beforeScanId = await recordScan(services, [GATEWAY, TV]);
  const afterScanId = await recordCancelledScan(services, [GATEWAY]);

  expect(await listDifferences(beforeScanId, afterScanId)).toEqual([]);
});

it('treats merged records as one device', async () => {
  const beforeScanId = await recordScan(services, [
    buildHost({ ip: '192.0.2.20', hostname: 'iPhone' }),
  ]);
  const afterScanId = await recordScan(services, [
    buildHost({ ip: '192.0.2.21', hostname: 'iPhone' }),
  ]);
  const [first, second] = await listInventory(services);

  await mergeDevices(services, { deviceId: second.id, intoDeviceId: first.id });

  expect(await listDifferences(beforeScanId, afterScanId)).toEqual(['ipChanged iPhone']);
});

it('rejects scans of two networks', async () => {
  const beforeScanId = await recordScan(services, [GATEWAY]);
  const afterScanId = await recordScanOnNewSubnet(services, [VISITOR]);

  await expect(listDifferences(beforeScanId, afterScanId)).rejects.toThrow('one network');
});
