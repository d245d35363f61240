import { readFileSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs';

import { MAX_BACKUP_BYTES } from '@/config/storage';
import { dumpTables } from '@/services/scan/testing/queries';
import { recordSampleData, writeBackup } from '@/services/storage/testing/fixtures';
import { openNodeConnection } from '@dev/node/openNodeConnection';
import { loadSampleHistory } from '@dev/sample/loadSampleHistory';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { LAPTOP } from '@dev/testing/testHosts';

import { pickBackup } from './pickBackup';

const PAGE_BYTES = 4096;

let services;
let path;

beforeEach(async () => {
  path = await writeBackup(await recordSampleData(createTestServices()));
  services = createTestServices();
  services.files.pickedPath = path;
  await recordScan(services, [LAPTOP]);
});

async function editBackup(script: string) {
  const connection = await openNodeConnection(path);
  await connection.executeScript(`PRAGMA foreign_keys = OFF; ${script}`);
  await connection.close();
}

async function writeForeignDatabase() {
  rmSync(path);
  await editBackup('CREATE TABLE recipes (title TEXT); PRAGMA user_version = 1');
}

async function expectRejection(defect: string) {
  const expected = await dumpTables(services);

  expect(await pickBackup(services)).toEqual({ kind: 'rejected', defect });
  expect(await dumpTables(services)).toEqual(expected);
  expect(await services.files.listExports()).toEqual([]);
}

it('summarizes the contents', async () => {
  const { backup } = await pickBackup(services);

  expect(backup.summary).toMatchObject({
    networkCount: 1,
    deviceCount: 4,
    scanCount: 2,
    toolResultCount: 1,
  });
});

it('accepts a backup of the sample history', async () => {
  const source = createTestServices();
  await loadSampleHistory(source);
  services.files.pickedPath = await writeBackup(source);

  expect(await pickBackup(services)).toMatchObject({ kind: 'validated' });
});

it('reports a cancelled picker', async () => {
  services.files.pickedPath = null;

  expect(await pickBackup(services)).toEqual({ kind: 'cancelled' });
});

it('rejects a file above the size limit', async () => {
  jest
    .spyOn(services.files, 'pickFile')
    .mockResolvedValue({ path, sizeBytes: MAX_BACKUP_BYTES + 1 });

  await expectRejection('oversized');
});

it.each([
  ['a CSV file', 'foreign', () => writeFileSync(path, 'ip,name\n')],
  ["another app's database", 'foreign', writeForeignDatabase],
  ['a later schema version', 'newer', () => editBackup('PRAGMA user_version = 999')],
  ['an empty file', 'truncated', () => truncateSync(path, 0)],
  ['a partial header', 'truncated', () => truncateSync(path, 40)],
  ['a file that ends at a page boundary', 'truncated', () => truncateSync(path, 3 * PAGE_BYTES)],
  ['a file without its last byte', 'truncated', () => truncateSync(path, statSync(path).size - 1)],
  [
    'a zeroed page',
    'corrupt',
    () => writeFileSync(path, readFileSync(path).fill(0, 3 * PAGE_BYTES, 4 * PAGE_BYTES)),
  ],
])('rejects %s as %s', async (_, defect, writeFile) => {
  await writeFile();

  await expectRejection(defect);
});

it.each([
  'DROP TABLE change_events',
  'ALTER TABLE scans ADD COLUMN extra TEXT',
  'CREATE TRIGGER purge AFTER UPDATE ON scans BEGIN DELETE FROM devices; END',
  'DELETE FROM networks',
  "UPDATE devices SET attributes = '{'",
  "UPDATE devices SET attributes = json_remove(attributes, '$.clues')",
  "UPDATE networks SET attributes = json_set(attributes, '$.gatewayIp', 'example.com')",
  "UPDATE networks SET ssid = x'00'",
  "UPDATE scans SET started_at = 'yesterday'",
  'UPDATE scans SET started_at = 1e300',
  "UPDATE scans SET status = 'paused'",
  "UPDATE observations SET port_details = 'null'",
  `UPDATE observations SET checks = '[[999,0,1,0,[],""]]'`,
  'UPDATE devices SET primary_id = (SELECT min(id) FROM devices AS other WHERE id != devices.id)',
])('rejects a file as corrupt after %s', async (script) => {
  await editBackup(script);

  await expectRejection('corrupt');
});

it('accepts a file with an unreadable tool result, which History omits', async () => {
  await editBackup("UPDATE tool_results SET payload = '{}'");

  expect(await pickBackup(services)).toMatchObject({ kind: 'validated' });
});
