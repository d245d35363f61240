import { mkdtempSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openNodeConnection } from '@dev/node/openNodeConnection';

import { createDatabase } from './createDatabase';

const INSERT_NETWORK = "INSERT INTO networks (id, last_seen, attributes) VALUES ('home', 0, '{}')";

let directory;
let databasePath;
let database;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'netroster-'));
  databasePath = path.join(directory, 'test.db');
  database = createDatabase(() => openNodeConnection(databasePath));
});

afterEach(async () => {
  await database.close();
  rmSync(directory, { recursive: true });
});

function selectNetworkIds() {
  return database.withConnection((sql) => sql.queryRows('SELECT id FROM networks'));
}

async function executeAndClose(script: string) {
  await database.withConnection((sql) => sql.executeScript(script));
  await database.close();
}

async function writeForeignDatabase() {
  const connection = await openNodeConnection(databasePath);
  await connection.executeScript('CREATE TABLE recipes (title TEXT)');
  await connection.close();
}

async function writeTruncatedDatabase() {
  await executeAndClose(INSERT_NETWORK);
  truncateSync(databasePath, 5000);
}

it('keeps data after the connection is reopened', async () => {
  await executeAndClose(INSERT_NETWORK);

  expect(await selectNetworkIds()).toEqual([{ id: 'home' }]);
});

it('rolls back a rejected transaction before an overlapping read runs', async () => {
  const transaction = database.withTransaction(async (sql) => {
    await sql.runStatement(INSERT_NETWORK);
    throw new Error('operation failed');
  });
  const overlappingRead = selectNetworkIds();

  await expect(transaction).rejects.toThrow('operation failed');
  expect(await overlappingRead).toEqual([]);
});

it.each([
  ['a newer database', 'databaseNewer', () => executeAndClose('PRAGMA user_version = 999')],
  ['a text file', 'databaseUnreadable', () => writeFileSync(databasePath, 'text '.repeat(100))],
  ['a truncated database', 'databaseUnreadable', writeTruncatedDatabase],
  ["another app's database", 'databaseUnreadable', writeForeignDatabase],
])('rejects %s with %s and leaves it untouched', async (_, code, writeDatabaseFile) => {
  await writeDatabaseFile();
  const expected = readFileSync(databasePath);

  await expect(selectNetworkIds()).rejects.toMatchObject({ code });

  expect(readFileSync(databasePath).equals(expected)).toBe(true);
});

it('retries after a failure to open', async () => {
  const openConnection = jest.fn(() => openNodeConnection(databasePath));
  database = createDatabase(openConnection.mockRejectedValueOnce(new Error('SQLITE_CANTOPEN')));

  await expect(selectNetworkIds()).rejects.toMatchObject({ code: 'databaseUnreadable' });

  expect(await selectNetworkIds()).toEqual([]);
});
