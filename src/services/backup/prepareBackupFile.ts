import { HEADER_BYTE_COUNT, readBackupVersion } from '@/db/backup/readBackupVersion';
import { selectSchema, validateStructure } from '@/db/backup/validateStructure';
import { validateValues } from '@/db/backup/validateValues';
import { migrateDatabase } from '@/db/migrateDatabase';
import { markScansInterrupted } from '@/db/scanRepository';
import { clearMonitoredFlags, selectDatabaseSummary } from '@/db/storageRepository';
import { BackupError } from '@/types/backup';
import type { SqlExecutor } from '@/types/database';
import type { FileService, StoredFile } from '@/types/files';
import type { DatabaseSummary } from '@/types/storage';

async function withDatabaseFile<Result>(
  files: FileService,
  path: string,
  operation: (sql: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  const connection = await files.openDatabaseFile(path);
  try {
    // Migrations must cascade as they do on the app's own connection.
    await connection.executeScript('PRAGMA foreign_keys = ON');
    return await operation(connection);
  } finally {
    await connection.close();
  }
}

function throwCorruptionError(cause: unknown): never {
  throw new BackupError('corrupt', `Validating the backup failed: ${String(cause)}`, { cause });
}

/** Validates and migrates the private copy `file`, or rejects with `BackupError`. */
export async function prepareBackupFile(
  files: FileService,
  file: StoredFile,
): Promise<DatabaseSummary> {
  const headerBytes = await files.readLeadingBytes(file.path, HEADER_BYTE_COUNT);
  const version = readBackupVersion(headerBytes, file.sizeBytes);
  const expectedSchema = await withDatabaseFile(files, ':memory:', async (sql) => {
    await migrateDatabase(sql, version);
    return selectSchema(sql);
  });

  return withDatabaseFile(files, file.path, async (sql) => {
    await validateStructure(sql, expectedSchema).catch(throwCorruptionError);
    await migrateDatabase(sql);
    await validateValues(sql).catch(throwCorruptionError);
    const summary = await selectDatabaseSummary(sql);
    // The backup can have been written during a scan.
    await markScansInterrupted(sql);
    // Only the user chooses the networks that are scanned in the background, never a file.
    await clearMonitoredFlags(sql);
    return summary;
  });
}
