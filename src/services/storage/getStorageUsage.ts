import { sumBy } from 'es-toolkit';

import { selectDatabaseSummary } from '@/db/storageRepository';
import type { Services } from '@/types/services';
import type { StorageUsage } from '@/types/storage';

export async function getStorageUsage({
  database,
  files,
}: Pick<Services, 'database' | 'files'>): Promise<StorageUsage> {
  return {
    database: await database.withConnection(selectDatabaseSummary),
    exportBytes: sumBy(await files.listExports(), (file) => file.sizeBytes),
  };
}
