import {
  dumpTables,
  findDevice,
  listChanges,
  listInventory,
} from '@/services/scan/testing/queries';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { GATEWAY, LAPTOP, PRINTER, TV, VISITOR } from '@dev/testing/testHosts';

import { deleteScan } from './deleteScan';

const MOVED_TV = { ...TV, ip: '192.0.2.57' };

let services;
let scanIds;

beforeEach(async () => {
  services = createTestServices();
  scanIds = [
    await recordScan(services, [GATEWAY, TV, PRINTER]),
    await recordScan(services, [GATEWAY, MOVED_TV, LAPTOP]),
  ];
});

async function deleteAllScans() {
  for (const scanId of scanIds) await deleteScan(services, scanId);
}

it('keeps the inventory and its IP history', async () => {
  const expected = await listInventory(services);

  await deleteAllScans();

  expect(await listInventory(services)).toEqual(expected);
  expect(await findDevice(services, 'lounge-tv')).toMatchObject({
    knownAddresses: [MOVED_TV.ip, TV.ip],
  });
});

it('leaves no observation or event rows', async () => {
  await deleteAllScans();

  expect(await dumpTables(services)).toMatchObject({
    scans: [],
    observations: [],
    change_events: [],
  });
});

it('alerts only for new devices in the next scan', async () => {
  await deleteAllScans();

  const scanId = await recordScan(services, [GATEWAY, MOVED_TV, PRINTER, LAPTOP, VISITOR]);

  expect(services.notifier.scheduledBatches.at(-1)).toMatchObject({
    scanId,
    body: 'visitor-pc (192.0.2.150)',
  });
});

it('keeps the events of a later scan', async () => {
  await deleteScan(services, scanIds[0]);

  expect(await listChanges(services, scanIds[1])).toEqual([
    'ipChanged lounge-tv',
    'added study-laptop',
    'missing printer-1',
  ]);
});
