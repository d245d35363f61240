import { getNetworkOverview } from '@/services/networks/getNetworkOverview';
import { recordScanOnNewSubnet } from '@/services/networks/testing/recordScanOnNewSubnet';
import { getScanResult } from '@/services/scan/getScanResult';
import {
  findDevice,
  getLatestNetwork,
  listChanges,
  listInventory,
} from '@/services/scan/testing/queries';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { GATEWAY, LAPTOP, LAPTOP_DOCK, TV, VISITOR } from '@dev/testing/testHosts';

import { deleteDevice } from './deleteDevice';
import { getDeviceDetail } from './getDeviceDetail';
import { mergeDevices } from './mergeDevices';
import { unmergeDevice } from './unmergeDevice';
import { updateDevice } from './updateDevice';

let services;
let laptopId;
let dockId;

beforeEach(async () => {
  services = createTestServices();
  await recordScan(services, [GATEWAY, TV, LAPTOP]);
  await recordScan(services, [GATEWAY, TV, LAPTOP_DOCK]);
  laptopId = (await findDevice(services, 'study-laptop')).id;
  dockId = (await findDevice(services, 'study-dock')).id;
  await updateDevice(services, { deviceId: dockId, edits: { customName: 'Dock' } });
  await mergeDevices(services, { deviceId: dockId, intoDeviceId: laptopId });
});

it('shows one device with two addresses when both records respond', async () => {
  const scanId = await recordScan(services, [GATEWAY, TV, LAPTOP, LAPTOP_DOCK]);

  expect(await listInventory(services)).toMatchObject([
    { ip: GATEWAY.ip },
    { ip: TV.ip },
    { id: laptopId, addresses: [LAPTOP.ip, LAPTOP_DOCK.ip] },
  ]);
  expect(await getScanResult(services, scanId)).toMatchObject({
    scan: { deviceCount: 4 },
    changes: [],
  });
});

it("resolves a merged record's id to its primary", async () => {
  expect(await getDeviceDetail(services, dockId)).toMatchObject({
    id: laptopId,
    observationCount: 2,
    mergedRecords: [{ id: dockId }],
  });
});

it('hides the added and missing events of the scan in which the records alternated', async () => {
  const { lastScan, recentChanges } = await getNetworkOverview(
    services,
    (await getLatestNetwork(services)).id,
  );

  expect(lastScan.newDeviceCount).toBe(0);
  expect(recentChanges).toEqual([]);
});

it('reports the device as missing once when neither record responds', async () => {
  await recordScan(services, [GATEWAY, TV, LAPTOP, LAPTOP_DOCK]);

  const scanId = await recordScan(services, [GATEWAY, TV]);

  expect(await listChanges(services, scanId)).toEqual(['missing study-laptop']);
});

it('clears a name that a merged record supplied', async () => {
  await updateDevice(services, { deviceId: laptopId, edits: { customName: '' } });

  expect(await getDeviceDetail(services, laptopId)).toMatchObject({ customName: null });
});

it("keeps a merged record's own name through a rename and an unmerge", async () => {
  await updateDevice(services, { deviceId: laptopId, edits: { customName: 'Laptop' } });

  await unmergeDevice(services, dockId);

  expect(await getDeviceDetail(services, dockId)).toMatchObject({ id: dockId, customName: 'Dock' });
});

it('links all records to the new primary instead of forming a chain', async () => {
  const tvId = (await findDevice(services, 'lounge-tv')).id;

  await mergeDevices(services, { deviceId: laptopId, intoDeviceId: tvId });

  expect(await getDeviceDetail(services, dockId)).toMatchObject({
    id: tvId,
    mergedRecords: [{ id: laptopId }, { id: dockId }],
  });
});

it('rejects merging a device into its own record', async () => {
  await expect(
    mergeDevices(services, { deviceId: laptopId, intoDeviceId: dockId }),
  ).rejects.toThrow('must be different devices');
});

it('rejects merging across networks', async () => {
  await recordScanOnNewSubnet(services, [VISITOR]);
  const deviceId = (await findDevice(services, 'visitor-pc')).id;

  await expect(mergeDevices(services, { deviceId, intoDeviceId: laptopId })).rejects.toThrow(
    'must belong to one network',
  );
});

it('deletes the merged records with the device', async () => {
  await deleteDevice(services, laptopId);

  const scanId = await recordScan(services, [GATEWAY, TV, LAPTOP_DOCK]);

  expect(await listChanges(services, scanId)).toEqual(['added study-dock']);
});

it("keeps a merged record's own note when the displayed note is cleared", async () => {
  await unmergeDevice(services, dockId);
  await updateDevice(services, { deviceId: dockId, edits: { note: 'Serial 42' } });
  await updateDevice(services, { deviceId: laptopId, edits: { note: 'On loan' } });
  await mergeDevices(services, { deviceId: dockId, intoDeviceId: laptopId });

  await updateDevice(services, { deviceId: laptopId, edits: { note: '' } });

  expect((await getDeviceDetail(services, laptopId)).mergedRecords).toMatchObject([
    { note: 'Serial 42' },
  ]);
});

describe('with a suspicious record merged into an unreviewed one', () => {
  beforeEach(async () => {
    await unmergeDevice(services, dockId);
    await updateDevice(services, { deviceId: dockId, edits: { reviewStatus: 'suspicious' } });
    await mergeDevices(services, { deviceId: dockId, intoDeviceId: laptopId });
  });

  it('shows the device as suspicious', async () => {
    expect(await getDeviceDetail(services, laptopId)).toMatchObject({ reviewStatus: 'suspicious' });
  });

  it.each(['unreviewed', 'trusted'])('changes the status to %s', async (reviewStatus) => {
    await updateDevice(services, { deviceId: laptopId, edits: { reviewStatus } });

    expect(await getDeviceDetail(services, laptopId)).toMatchObject({ reviewStatus });
  });
});
