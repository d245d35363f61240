import { replaceAllRows } from '@/db/bulkOperations';
import { stopMonitoring } from '@/services/monitoring/stopMonitoring';
import { cancelActiveScan } from '@/services/scan/cancelActiveScan';
import { getSettings, updateSettings } from '@/services/settings/settings';
import { withRetentionLock } from '@/services/storage/withRetentionLock';
import type { ValidatedBackup } from '@/types/backup';
import type { Services } from '@/types/services';

import { discardBackup } from './pickBackup';

async function replaceData(services: Services, backup: ValidatedBackup): Promise<void> {
  const { retentionDays } = await getSettings(services);
  // Stored first, so that a process killed after the commit cannot expire the restored scans.
  if (backup.disablesRetention) await updateSettings(services, { retentionDays: null });
  try {
    await cancelActiveScan(services);
    await services.database.withConnection((sql) => replaceAllRows(sql, backup.path));
  } catch (error) {
    await updateSettings(services, { retentionDays });
    throw error;
  }
}

function logCleanupFailure(error: unknown): void {
  console.warn('Cleanup after restoreBackup failed', error);
}

/** Replaces all data with the backup's in one transaction. Rejects only if the data is unchanged. */
export async function restoreBackup(services: Services, backup: ValidatedBackup): Promise<void> {
  try {
    await withRetentionLock(() => replaceData(services, backup));
    // No restored network is monitored, so a task that stays registered scans nothing.
    await stopMonitoring(services).catch(logCleanupFailure);
  } finally {
    await discardBackup(services, backup).catch(logCleanupFailure);
  }
}
