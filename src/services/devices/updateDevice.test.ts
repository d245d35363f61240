import { dumpTables, findDevice, listInventory } from '@/services/scan/testing/queries';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { GATEWAY, TV } from '@dev/testing/testHosts';

import { getDeviceDetail } from './getDeviceDetail';
import { trustDevices } from './trustDevices';
import { updateDevice } from './updateDevice';

let services;
let deviceId;

beforeEach(async () => {
  services = createTestServices();
  await recordScan(services, [GATEWAY, TV]);
  deviceId = (await findDevice(services, 'lounge-tv')).id;
});

async function applyEdits(edits) {
  await updateDevice(services, { deviceId, edits });
  return getDeviceDetail(services, deviceId);
}

it('stores a trimmed name', async () => {
  expect(await applyEdits({ customName: ' Living room TV ' })).toMatchObject({
    customName: 'Living room TV',
  });
});

it('reverts to the automatic name for a blank name', async () => {
  await applyEdits({ customName: 'TV' });

  expect(await applyEdits({ customName: '  ' })).toMatchObject({ customName: null });
});

it('leaves omitted fields unchanged', async () => {
  await applyEdits({ customName: 'TV', note: 'Bought in May' });

  expect(await applyEdits({ reviewStatus: 'suspicious', note: undefined })).toMatchObject({
    customName: 'TV',
    note: 'Bought in May',
    reviewStatus: 'suspicious',
    needsReview: false,
  });
});

it("applies the user's type and keeps the automatic identification", async () => {
  const { identification } = await getDeviceDetail(services, deviceId);

  expect(await applyEdits({ customType: 'camera' })).toMatchObject({
    deviceType: 'camera',
    confidence: 'high',
    identification,
  });
});

it.each([
  ['customName', 'x'.repeat(41)],
  ['note', 'x'.repeat(1001)],
  ['reviewStatus', 'blocked'],
])('rejects an invalid %s and stores nothing', async (field, value) => {
  const expected = await dumpTables(services);

  await expect(applyEdits({ customType: 'camera', [field]: value })).rejects.toThrow(field);

  expect(await dumpTables(services)).toEqual(expected);
});

it.each(["'); DROP TABLE devices; --", '{"id": ?1} \\ %_', '007', 'null', 'Küche 📺'])(
  'stores %s as text',
  async (text) => {
    expect(await applyEdits({ customName: text, note: text })).toMatchObject({
      customName: text,
      note: text,
    });
  },
);

it('keeps edits through a scan that moves the device', async () => {
  const edits = { customName: 'TV', note: 'Bought in May', reviewStatus: 'trusted' };
  await applyEdits(edits);

  await recordScan(services, [GATEWAY, { ...TV, ip: '192.0.2.57' }]);

  expect(await getDeviceDetail(services, deviceId)).toMatchObject({ ...edits, ip: '192.0.2.57' });
});

it('trusts only the selected devices', async () => {
  await trustDevices(services, [deviceId]);

  expect(await listInventory(services)).toMatchObject([
    { reviewStatus: 'unreviewed' },
    { id: deviceId, reviewStatus: 'trusted' },
  ]);
});
