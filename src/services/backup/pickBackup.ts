import { getSettings } from '@/services/settings/settings';
import { getCutoffTime } from '@/services/storage/retention';
import { BackupError, type PickBackupOutcome, type ValidatedBackup } from '@/types/backup';
import type { StoredFile } from '@/types/files';
import type { Services } from '@/types/services';

import { prepareBackupFile } from './prepareBackupFile';

type BackupServices = Pick<Services, 'clock' | 'database' | 'files' | 'settingsStorage'>;

async function validateBackup(
  services: BackupServices,
  file: StoredFile,
): Promise<ValidatedBackup> {
  const summary = await prepareBackupFile(services.files, file);
  const { retentionDays, monitoringEnabled } = await getSettings(services);
  return {
    path: file.path,
    summary,
    disablesRetention:
      retentionDays !== null &&
      summary.oldestScanAt !== null &&
      summary.oldestScanAt < getCutoffTime(services, retentionDays),
    stopsMonitoring: monitoringEnabled || summary.monitoredNetworkCount > 0,
  };
}

/** Changes no current data. Pass a validated backup to `restoreBackup` or `discardBackup`. */
export async function pickBackup(services: BackupServices): Promise<PickBackupOutcome> {
  const file = await services.files.pickFile();
  if (!file) return { kind: 'cancelled' };
  try {
    return { kind: 'validated', backup: await validateBackup(services, file) };
  } catch (error) {
    await services.files.deleteFile(file.path);
    if (error instanceof BackupError) return { kind: 'rejected', defect: error.defect };
    throw error;
  }
}

export function discardBackup({ files }: BackupServices, backup: ValidatedBackup): Promise<void> {
  return files.deleteFile(backup.path);
}
