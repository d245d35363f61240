import { deleteScan } from '@/services/history/deleteScan';
import { getScanResult } from '@/services/scan/getScanResult';
import {
  dumpTables,
  findDevice,
  listChanges,
  listInventory,
} from '@/services/scan/testing/queries';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { GATEWAY, TV } from '@dev/testing/testHosts';

import { deleteDevice } from './deleteDevice';
import { getDeviceDetail } from './getDeviceDetail';
import { updateDevice } from './updateDevice';

let services;
let scanId;
let deviceId;

beforeEach(async () => {
  services = createTestServices();
  scanId = await recordScan(services, [GATEWAY, TV]);
  deviceId = (await findDevice(services, 'lounge-tv')).id;
  const edits = { customName: 'TV', note: 'Bought in May', reviewStatus: 'trusted' };
  await updateDevice(services, { deviceId, edits });
  await deleteDevice(services, deviceId);
});

it('removes the device from the inventory', async () => {
  expect(await listInventory(services)).toMatchObject([{ ip: GATEWAY.ip }]);
  await expect(getDeviceDetail(services, deviceId)).rejects.toMatchObject({ code: 'notFound' });
});

it('keeps the device in the scans that observed it', async () => {
  const { entries } = await getScanResult(services, scanId);

  expect(entries[1].device).toMatchObject({ customName: 'TV', deleted: true });
});

it('does not report the device as missing', async () => {
  expect(await listChanges(services, await recordScan(services, [GATEWAY]))).toEqual([]);
});

it('adds a new unreviewed device when the host responds again', async () => {
  await recordScan(services, [GATEWAY, TV]);

  expect(await findDevice(services, 'lounge-tv')).toMatchObject({
    isNew: true,
    customName: null,
    note: '',
    reviewStatus: 'unreviewed',
  });
});

it('removes the row with the last scan that observed the device', async () => {
  await deleteScan(services, scanId);

  const { devices } = await dumpTables(services);
  expect(devices.map(({ id }) => id)).not.toContain(deviceId);
});
