import { utimesSync } from 'node:fs';

import { DAY_MS, HOUR_MS } from '@/config/time';
import { updateSettings } from '@/services/settings/settings';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { GATEWAY } from '@dev/testing/testHosts';

import { runDailyCleanup } from './runDailyCleanup';
import { queryRows } from './testing/fixtures';

let services;

beforeEach(async () => {
  services = createTestServices();
  await recordScan(services, [GATEWAY]);
  await updateSettings(services, { retentionDays: 30 });
  await runDailyCleanup(services);
});

async function runCleanupAfter(durationMs: number) {
  services.clock.advanceTime(durationMs);
  await runDailyCleanup(services);
}

async function countScans() {
  return (await queryRows(services, 'SELECT id FROM scans')).length;
}

async function writeExport(fileName: string) {
  const path = await services.files.prepareExportPath(fileName);
  await services.files.writeText(path, 'ip,name');
  utimesSync(path, 0, services.clock.getTime() / 1000);
  return path;
}

it('deletes expired scans', async () => {
  await runCleanupAfter(31 * DAY_MS);

  expect(await countScans()).toBe(0);
});

it('keeps every scan without a retention period', async () => {
  await updateSettings(services, { retentionDays: null });

  await runCleanupAfter(100 * DAY_MS);

  expect(await countScans()).toBe(1);
});

it('runs at most once a day', async () => {
  await runCleanupAfter(30 * DAY_MS);

  await runCleanupAfter(23 * HOUR_MS);

  expect(await countScans()).toBe(1);
});

it('deletes only the exports that are older than a day', async () => {
  await writeExport('old.csv');
  services.clock.advanceTime(2 * HOUR_MS);
  const path = await writeExport('recent.csv');

  await runCleanupAfter(23 * HOUR_MS);

  expect(await services.files.listExports()).toMatchObject([{ path }]);
});

describe('after the clock jumps a year forward', () => {
  beforeEach(() => runCleanupAfter(365 * DAY_MS));

  it('keeps the scans', async () => {
    expect(await countScans()).toBe(1);
  });

  it('deletes them if the date holds for a day', async () => {
    await runCleanupAfter(DAY_MS);

    expect(await countScans()).toBe(0);
  });

  it('resumes when the clock is corrected', async () => {
    services.clock.advanceTime(-365 * DAY_MS);

    await runCleanupAfter(31 * DAY_MS);

    expect(await countScans()).toBe(0);
  });
});
