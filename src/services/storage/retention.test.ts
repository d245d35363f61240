import { statSync } from 'node:fs';

import { DAY_MS } from '@/config/time';
import { deleteDevice } from '@/services/devices/deleteDevice';
import { dumpTables, findDevice } from '@/services/scan/testing/queries';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { GATEWAY, TV, VISITOR } from '@dev/testing/testHosts';

import { countExpiredScans, deleteExpiredScans } from './retention';
import { createFileServices, queryRows, recordSampleData } from './testing/fixtures';

async function recordExpiredScans(services, scanCount: number) {
  for (let index = 0; index < scanCount; index += 1) await recordScan(services, [GATEWAY, TV]);
  services.clock.advanceTime(31 * DAY_MS);
  return services;
}

it('keeps a scan that is exactly as old as the period', async () => {
  const services = createTestServices();
  await recordScan(services, [GATEWAY]);
  const scanId = await recordScan(services, [GATEWAY]);
  services.clock.advanceTime(30 * DAY_MS);

  await deleteExpiredScans(services, 30);

  expect(await queryRows(services, 'SELECT id FROM scans')).toEqual([{ id: scanId }]);
});

it('deletes as many scans as it counted, over several batches', async () => {
  const services = await recordExpiredScans(createTestServices(), 120);

  expect(await countExpiredScans(services, 30)).toBe(120);
  expect(await deleteExpiredScans(services, 30)).toBe(120);
});

it('lets a query run between batches', async () => {
  const services = await recordExpiredScans(createTestServices(), 60);

  const deletion = deleteExpiredScans(services, 30);

  expect(await countExpiredScans(services, 30)).toBe(10);
  await deletion;
});

it('leaves no orphan row', async () => {
  const services = await recordExpiredScans(await recordSampleData(createTestServices()), 1);

  await deleteExpiredScans(services, 30);

  expect(await queryRows(services, 'PRAGMA foreign_key_check')).toEqual([]);
});

it('keeps networks, devices and tool results', async () => {
  const services = await recordExpiredScans(await recordSampleData(createTestServices()), 1);
  const { networks, devices, tool_results } = await dumpTables(services);

  await deleteExpiredScans(services, 30);

  expect(await dumpTables(services)).toMatchObject({ networks, devices, tool_results, scans: [] });
});

it('alerts only for a new device after every scan has expired', async () => {
  const services = await recordExpiredScans(createTestServices(), 2);
  await deleteExpiredScans(services, 30);

  await recordScan(services, [GATEWAY, TV, VISITOR]);

  const { id } = await findDevice(services, 'visitor-pc');
  expect(services.notifier.scheduledBatches).toMatchObject([{ deviceIds: [id] }]);
});

it('purges a deleted device with its last scan', async () => {
  const services = await recordExpiredScans(createTestServices(), 1);
  await deleteDevice(services, (await findDevice(services, 'lounge-tv')).id);

  await deleteExpiredScans(services, 30);

  expect(await queryRows(services, 'SELECT id FROM devices WHERE deleted')).toEqual([]);
});

it('shrinks the database file', async () => {
  const services = await recordExpiredScans(await createFileServices(), 20);
  const sizeBefore = statSync(services.databasePath).size;

  await deleteExpiredScans(services, 30);

  expect(statSync(services.databasePath).size).toBeLessThan(sizeBefore);
});
