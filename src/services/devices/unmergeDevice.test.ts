import fc from 'fast-check';

import { getScanResult } from '@/services/scan/getScanResult';
import { listInventory } from '@/services/scan/testing/queries';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { GATEWAY, LAPTOP, LAPTOP_DOCK, PRINTER, TV, VISITOR } from '@dev/testing/testHosts';

import { getDeviceDetail } from './getDeviceDetail';
import { mergeDevices } from './mergeDevices';
import { unmergeDevice } from './unmergeDevice';
import { updateDevice } from './updateDevice';

const HOSTS = [PRINTER, TV, LAPTOP, LAPTOP_DOCK, VISITOR];

async function readDeviceAndScanViews(services, scanIds: string[]) {
  const devices = await listInventory(services);
  return {
    devices,
    details: await Promise.all(devices.map(({ id }) => getDeviceDetail(services, id))),
    results: await Promise.all(scanIds.map((scanId) => getScanResult(services, scanId))),
  };
}

it('restores every view after merging and then unmerging', async () => {
  const scans = fc.array(fc.subarray(HOSTS), { maxLength: 4 });
  const mergedHosts = fc.shuffledSubarray(HOSTS, { minLength: 2 });

  const property = fc.asyncProperty(scans, scans, mergedHosts, async (earlier, later, merged) => {
    const services = createTestServices();
    const scanIds = [];
    for (const hosts of [...earlier, merged, ...later]) {
      scanIds.push(await recordScan(services, [GATEWAY, ...hosts]));
    }
    const devices = await listInventory(services);
    const deviceIds = merged.map((host) => devices.find(({ ip }) => ip === host.ip).id);
    const edits = { customName: 'First', note: 'A note', reviewStatus: 'trusted' };
    await updateDevice(services, { deviceId: deviceIds[0], edits });
    const expected = await readDeviceAndScanViews(services, scanIds);

    const sourceIds = deviceIds.slice(0, -1);
    for (const [index, deviceId] of sourceIds.entries()) {
      await mergeDevices(services, { deviceId, intoDeviceId: deviceIds[index + 1] });
    }
    expect(await listInventory(services)).toHaveLength(devices.length - sourceIds.length);
    for (const deviceId of sourceIds) await unmergeDevice(services, deviceId);

    expect(await readDeviceAndScanViews(services, scanIds)).toEqual(expected);
  });

  await fc.assert(property, { seed: 1, numRuns: 25 });
});
