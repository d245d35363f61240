import { Buffer } from 'buffer';

import { MAX_BACKUP_BYTES } from '@/config/storage';
import { APPLICATION_ID } from '@/db/migrateDatabase';
import { MIGRATIONS } from '@/db/migrations';
import { BackupError } from '@/types/backup';

// https://www.sqlite.org/fileformat.html#the_database_header
export const HEADER_BYTE_COUNT = 100;
const MAGIC_STRING = 'SQLite format 3\0';
const OFFSETS = { pageSize: 16, pageCount: 28, userVersion: 60, applicationId: 68 };

/** Returns the schema version in a file's header, or throws `BackupError`, without opening it. */
export function readBackupVersion(headerBytes: Uint8Array, sizeBytes: number): number {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError('oversized', `sizeBytes ${sizeBytes} exceeds ${MAX_BACKUP_BYTES}`);
  }
  const header = Buffer.from(headerBytes);
  if (!MAGIC_STRING.startsWith(header.toString('latin1', 0, MAGIC_STRING.length))) {
    throw new BackupError('foreign', 'The file does not start with the SQLite magic string');
  }
  if (header.length < HEADER_BYTE_COUNT) {
    throw new BackupError('truncated', `The header ends after ${header.length} bytes`);
  }

  const applicationId = header.readUInt32BE(OFFSETS.applicationId);
  const version = header.readUInt32BE(OFFSETS.userVersion);
  if (applicationId !== APPLICATION_ID || version === 0) {
    throw new BackupError('foreign', `Unknown application_id ${applicationId} or user_version 0`);
  }
  if (version > MIGRATIONS.length) {
    throw new BackupError('newer', `user_version ${version} exceeds ${MIGRATIONS.length}`);
  }
  const expectedBytes =
    header.readUInt16BE(OFFSETS.pageSize) * header.readUInt32BE(OFFSETS.pageCount);
  if (sizeBytes < expectedBytes) {
    throw new BackupError('truncated', `sizeBytes must be ${expectedBytes}, received ${sizeBytes}`);
  }
  return version;
}
