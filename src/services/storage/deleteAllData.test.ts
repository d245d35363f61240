import { readFileSync, statSync } from 'node:fs';

import { DAY_MS } from '@/config/time';
import { getEntitlement } from '@/services/entitlement/access';
import { startMonitoring } from '@/services/monitoring/startMonitoring';
import { startPausedScan } from '@/services/scan/testing/partialScans';
import { dumpTables } from '@/services/scan/testing/queries';

import { deleteAllData } from './deleteAllData';
import {
  createFileServices,
  NOTE,
  queryRows,
  recordSampleData,
  writeBackup,
} from './testing/fixtures';

let services;

beforeEach(async () => {
  services = await recordSampleData(await createFileServices());
});

afterEach(() => services.database.close());

async function listAllRows() {
  return Object.values(await dumpTables(services)).flat();
}

it('empties every table', async () => {
  await deleteAllData(services);

  expect(await listAllRows()).toEqual([]);
});

it.each([NOTE, 'Study printer', 'lounge-tv', '192.0.2.', 'api.example'])(
  'leaves no bytes of "%s" in the database file',
  async (text) => {
    expect(readFileSync(services.databasePath).includes(text)).toBe(true);

    await deleteAllData(services);

    expect(readFileSync(services.databasePath).includes(text)).toBe(false);
  },
);

it('dismisses the notifications that name devices', async () => {
  await services.notifier.schedule({ scanId: '', deviceIds: [], title: '', body: 'lounge-tv' });

  await deleteAllData(services);

  expect(services.notifier.scheduledBatches).toEqual([]);
});

it('shrinks the database file', async () => {
  const sizeBefore = statSync(services.databasePath).size;

  await deleteAllData(services);

  expect(statSync(services.databasePath).size).toBeLessThan(sizeBefore);
});

it('deletes the exports', async () => {
  await writeBackup(services);

  await deleteAllData(services);

  expect(await services.files.listExports()).toEqual([]);
});

it('stores nothing from a scan that was running', async () => {
  const { outcome } = await startPausedScan(services, services.scanProbe.hosts);

  await deleteAllData(services);

  expect(await outcome).toMatchObject({ status: 'cancelled' });
  expect(await listAllRows()).toEqual([]);
});

it('unregisters the background task', async () => {
  await startMonitoring(services);

  await deleteAllData(services);

  expect(services.backgroundScheduler).toMatchObject({ registrationCount: 1, intervalHours: null });
});

it('keeps the entitlement', async () => {
  await getEntitlement(services);
  services.clock.advanceTime(20 * DAY_MS);
  const expected = await getEntitlement(services);

  await deleteAllData(services);

  expect(await getEntitlement(services)).toEqual({ ...expected, hasAccess: false });
});

it('enforces foreign keys afterwards', async () => {
  await deleteAllData(services);

  expect(await queryRows(services, 'PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});
