import { deleteScan } from '@/services/history/deleteScan';
import { getScanResult } from '@/services/scan/getScanResult';
import { findDevice } from '@/services/scan/testing/queries';
import { buildHost } from '@dev/fakes/buildHost';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { GATEWAY, NAMELESS_PRINTER, PRINTER } from '@dev/testing/testHosts';

import { confirmDeviceIdentity } from './confirmDeviceIdentity';
import { getDeviceDetail } from './getDeviceDetail';
import { getObservation } from './getObservation';
import { splitDeviceIdentity } from './splitDeviceIdentity';
import { trustDevices } from './trustDevices';

let services;
let printerId;

beforeEach(async () => {
  services = createTestServices();
  await recordScan(services, [GATEWAY, PRINTER]);
  printerId = (await findDevice(services, 'printer-1')).id;
  await trustDevices(services, [printerId]);
});

const UNKNOWN_HOST = buildHost({ ip: PRINTER.ip, openPorts: [22] });

async function listChangeKinds(scanId: string) {
  const { changes } = await getScanResult(services, scanId);
  return changes.map(({ kind, deviceId }) => [kind, deviceId]);
}

it('needs review for a trusted device until its identity is confirmed', async () => {
  await recordScan(services, [GATEWAY, NAMELESS_PRINTER]);
  expect(await getDeviceDetail(services, printerId)).toMatchObject({ needsReview: true });

  await confirmDeviceIdentity(services, printerId);

  expect(await getDeviceDetail(services, printerId)).toMatchObject({
    identityUnconfirmed: false,
    needsReview: false,
  });
});

it('moves the unconfirmed observations to a new unreviewed device', async () => {
  await recordScan(services, [GATEWAY, UNKNOWN_HOST]);
  await recordScan(services, [GATEWAY, UNKNOWN_HOST]);

  const createdId = await splitDeviceIdentity(services, printerId);

  expect(await getDeviceDetail(services, createdId)).toMatchObject({
    reviewStatus: 'unreviewed',
    lastKnownName: null,
    observationCount: 2,
    inLastScan: true,
  });
  expect(await getDeviceDetail(services, printerId)).toMatchObject({
    reviewStatus: 'trusted',
    identityUnconfirmed: false,
    observationCount: 1,
    inLastScan: false,
  });
});

it('makes the first moved observation a first observation', async () => {
  const scanId = await recordScan(services, [GATEWAY, UNKNOWN_HOST]);

  const deviceId = await splitDeviceIdentity(services, printerId);

  expect(await getObservation(services, { scanId, deviceId })).toMatchObject({
    matchMethod: 'new',
    identityUnconfirmed: false,
  });
});

it('replaces the changes between the two devices with added and missing', async () => {
  const scanId = await recordScan(services, [GATEWAY, UNKNOWN_HOST]);

  const createdId = await splitDeviceIdentity(services, printerId);

  expect(await listChangeKinds(scanId)).toEqual([
    ['added', createdId],
    ['missing', printerId],
  ]);
});

it('moves later events to the new device', async () => {
  await recordScan(services, [GATEWAY, UNKNOWN_HOST]);
  const scanId = await recordScan(services, [GATEWAY]);

  const createdId = await splitDeviceIdentity(services, printerId);

  expect(await listChangeKinds(scanId)).toEqual([['missing', createdId]]);
});

it('adds no second missing event when the original was already absent', async () => {
  await recordScan(services, [GATEWAY]);
  const scanId = await recordScan(services, [GATEWAY, UNKNOWN_HOST]);

  const createdId = await splitDeviceIdentity(services, printerId);

  expect(await listChangeKinds(scanId)).toEqual([['added', createdId]]);
});

it('splits after the first unconfirmed scan was deleted', async () => {
  await deleteScan(services, await recordScan(services, [GATEWAY, UNKNOWN_HOST]));
  await recordScan(services, [GATEWAY, UNKNOWN_HOST]);

  const createdId = await splitDeviceIdentity(services, printerId);

  expect(await getDeviceDetail(services, createdId)).toMatchObject({ observationCount: 1 });
});

it('rejects a device whose identity is confirmed', async () => {
  await expect(splitDeviceIdentity(services, printerId)).rejects.toThrow('unconfirmed identity');
});

it("gives the new device none of the original's open ports", async () => {
  const unprobedHost = buildHost({ ip: PRINTER.ip, otherPortState: 'inconclusive' });
  await recordScan(services, [GATEWAY, unprobedHost]);

  const createdId = await splitDeviceIdentity(services, printerId);

  expect(await getDeviceDetail(services, createdId)).toMatchObject({
    ports: unprobedHost.ports,
    deviceType: 'unknown',
  });
});

it('suggests no merge of the two devices', async () => {
  await recordScan(services, [GATEWAY, UNKNOWN_HOST]);

  const createdId = await splitDeviceIdentity(services, printerId);

  expect(await getDeviceDetail(services, createdId)).toMatchObject({ mergeSuggestions: [] });
  expect(await getDeviceDetail(services, printerId)).toMatchObject({ mergeSuggestions: [] });
});
