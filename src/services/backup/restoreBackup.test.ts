import { DAY_MS } from '@/config/time';
import { MIGRATIONS } from '@/db/migrations';
import { startMonitoring } from '@/services/monitoring/startMonitoring';
import { saveEarlyResults } from '@/services/scan/saveEarlyResults';
import { startPausedScan } from '@/services/scan/testing/partialScans';
import { dumpTables, findDevice, getLatestNetwork } from '@/services/scan/testing/queries';
import { getSettings, updateSettings } from '@/services/settings/settings';
import { runDailyCleanup } from '@/services/storage/runDailyCleanup';
import { queryRows, recordSampleData, writeBackup } from '@/services/storage/testing/fixtures';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { GATEWAY, LAPTOP, PRINTER } from '@dev/testing/testHosts';

import { pickBackup } from './pickBackup';
import { restoreBackup } from './restoreBackup';

const SCHEMA_VERSION = MIGRATIONS.length;

let source;
let target;

beforeEach(async () => {
  source = await recordSampleData(createTestServices());
  target = createTestServices();
  await recordScan(target, [LAPTOP]);
});

afterEach(() => {
  MIGRATIONS.length = SCHEMA_VERSION;
  jest.restoreAllMocks();
});

async function pickSourceBackup() {
  target.files.pickedPath = await writeBackup(source);
  return (await pickBackup(target)).backup;
}

async function restoreSource() {
  await restoreBackup(target, await pickSourceBackup());
}

it('replaces every table with equal content', async () => {
  await restoreSource();

  expect(await dumpTables(target)).toEqual(await dumpTables(source));
});

it('matches restored devices in the next scan', async () => {
  await restoreSource();

  await recordScan(target, [GATEWAY, { ...PRINTER, ip: '192.0.2.31' }]);

  expect(await findDevice(target, 'printer-1')).toMatchObject({
    customName: 'Study printer',
    ip: '192.0.2.31',
  });
});

it('deletes the private copy', async () => {
  await restoreSource();

  expect(await target.files.listExports()).toEqual([]);
});

it('migrates a backup of an earlier schema version', async () => {
  MIGRATIONS.push(
    "ALTER TABLE networks ADD COLUMN label TEXT; UPDATE networks SET label = 'migrated'",
  );
  target = createTestServices();

  await restoreSource();

  expect(await queryRows(target, 'SELECT label FROM networks')).toEqual([{ label: 'migrated' }]);
});

it('stores nothing from a scan that was running', async () => {
  const { outcome } = await startPausedScan(target, target.scanProbe.hosts);

  await restoreSource();

  expect(await outcome).toMatchObject({ status: 'cancelled' });
  expect(await dumpTables(target)).toEqual(await dumpTables(source));
});

it('marks a scan that was running during the backup as interrupted', async () => {
  const { outcome } = await startPausedScan(source, source.scanProbe.hosts);
  await saveEarlyResults(source);

  await restoreSource();
  source.scanProbe.resumeScan();
  await outcome;

  expect((await dumpTables(target)).scans.at(-1)).toMatchObject({
    status: 'failed',
    failure_reason: 'interrupted',
  });
});

it('leaves monitoring off and no network monitored', async () => {
  await startMonitoring(source);
  await startMonitoring(target);

  await restoreSource();

  expect(await getLatestNetwork(target)).toMatchObject({ isMonitored: false });
  expect(target.backgroundScheduler).toMatchObject({ registrationCount: 1, intervalHours: null });
});

describe('with a retention period', () => {
  beforeEach(() => updateSettings(target, { retentionDays: 30 }));

  it('keeps the period if no restored scan has expired', async () => {
    await restoreSource();

    expect(await getSettings(target)).toMatchObject({ retentionDays: 30 });
  });

  it('protects older restored scans from the next cleanup', async () => {
    target.clock.advanceTime(60 * DAY_MS);
    await restoreSource();

    await runDailyCleanup(target);

    expect((await dumpTables(target)).scans).toHaveLength(2);
  });

  it('keeps the period if the restore fails', async () => {
    target.clock.advanceTime(60 * DAY_MS);
    const backup = await pickSourceBackup();
    await target.files.deleteFile(backup.path);

    await expect(restoreBackup(target, backup)).rejects.toMatchObject({ code: 'SQLITE_ERROR' });

    expect(await getSettings(target)).toMatchObject({ retentionDays: 30 });
  });
});

it('leaves the data unchanged when the disk is full', async () => {
  const expected = await dumpTables(target);
  await queryRows(target, 'PRAGMA max_page_count = 1');
  jest.spyOn(console, 'warn').mockImplementation();

  await expect(restoreSource()).rejects.toMatchObject({ code: 'SQLITE_FULL' });

  expect(await dumpTables(target)).toEqual(expected);
});

it('leaves the data unchanged when any one write fails', async () => {
  const expected = await dumpTables(target);
  const connection = await target.database.withConnection(async (sql) => sql);
  const { executeScript } = connection;
  const writes = ['BEGIN', ...Object.keys(expected).map((name) => `main.${name}`), 'COMMIT'];

  for (const failingWrite of writes) {
    connection.executeScript = async (script) => {
      if (script.includes(failingWrite)) throw new Error('SQLITE_IOERR');
      await executeScript(script);
    };

    await expect(restoreSource()).rejects.toThrow('SQLITE_IOERR');

    expect(await dumpTables(target)).toEqual(expected);
    expect(await queryRows(target, 'PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  }
});
