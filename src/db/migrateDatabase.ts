import type { SqlExecutor } from '@/types/database';
import { AppError } from '@/types/errors';

import { MIGRATIONS } from './migrations';
import { runTransaction } from './runTransaction';

/** "NROS" in ASCII. It distinguishes this app's database from any other SQLite file. */
export const APPLICATION_ID = 0x4e524f53;

interface DatabaseHeader {
  applicationId: number;
  userVersion: number;
  schemaObjectCount: number;
}

/** Returns 0 for an empty database. Rejects a foreign or newer one without writing to it. */
async function readSchemaVersion(sql: SqlExecutor): Promise<number> {
  const [header] = await sql.queryRows<DatabaseHeader>(
    `SELECT application_id AS applicationId, user_version AS userVersion,
       (SELECT count(*) FROM sqlite_schema) AS schemaObjectCount
     FROM pragma_application_id, pragma_user_version`,
  );
  if (header?.schemaObjectCount === 0 && header.userVersion === 0) return 0;
  if (header?.applicationId !== APPLICATION_ID) {
    throw new AppError(
      'databaseUnreadable',
      `application_id must be ${APPLICATION_ID}, received ${header?.applicationId}`,
    );
  }
  if (header.userVersion > MIGRATIONS.length) {
    throw new AppError(
      'databaseNewer',
      `user_version must be at most ${MIGRATIONS.length}, received ${header.userVersion}`,
    );
  }
  return header.userVersion;
}

export async function migrateDatabase(
  sql: SqlExecutor,
  targetVersion = MIGRATIONS.length,
): Promise<void> {
  const schemaVersion = await readSchemaVersion(sql);
  // The file then shrinks at each commit; VACUUM would build its copy in memory in expo-sqlite.
  // SQLite accepts this pragma only before the first table exists.
  if (schemaVersion === 0) await sql.executeScript('PRAGMA auto_vacuum = FULL');
  for (const [index, script] of MIGRATIONS.slice(0, targetVersion).entries()) {
    if (index < schemaVersion) continue;
    await runTransaction(sql, async () => {
      await sql.executeScript(script);
      await sql.executeScript(
        `PRAGMA application_id = ${APPLICATION_ID}; PRAGMA user_version = ${index + 1}`,
      );
    });
  }
}
