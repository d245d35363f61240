import { lightFormat } from 'date-fns/lightFormat';

import { MAX_BACKUP_BYTES } from '@/config/storage';
import { copyDatabase } from '@/db/bulkOperations';
import { selectDatabaseSummary } from '@/db/storageRepository';
import type { ShareBackupOutcome } from '@/types/backup';
import type { Services } from '@/types/services';

/** Writes a copy of the database and opens the share sheet, unless restore would reject its size. */
export async function shareBackup({
  clock,
  database,
  files,
}: Pick<Services, 'clock' | 'database' | 'files'>): Promise<ShareBackupOutcome> {
  const { sizeBytes } = await database.withConnection(selectDatabaseSummary);
  if (sizeBytes > MAX_BACKUP_BYTES) return { kind: 'oversized' };

  const timestamp = lightFormat(clock.getTime(), 'yyyy-MM-dd-HHmm');
  const path = await files.prepareExportPath(`netroster-backup-${timestamp}.sqlite`);
  try {
    await database.withConnection((sql) => copyDatabase(sql, path));
    await files.shareFile(path, 'backup');
    return { kind: 'shared' };
  } catch (error) {
    await files.deleteFile(path);
    throw error;
  }
}
