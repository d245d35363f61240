import { compact } from 'es-toolkit';

import type { ValidatedBackup } from '@/types/backup';
import type { DatabaseSummary } from '@/types/storage';

import { formatDate } from './dateText';
import { i18n } from './index';
import { joinDetails } from './joinDetails';

/** Uses decimal units, as the storage settings of Android and iOS do. */
export function formatSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1000);
  if (kilobytes < 1e3) return i18n.t('storage.size.kilobytes', { value: kilobytes });
  if (kilobytes < 1e6) return i18n.t('storage.size.megabytes', { value: kilobytes / 1e3 });
  return i18n.t('storage.size.gigabytes', { value: kilobytes / 1e6 });
}

export function formatContents(summary: DatabaseSummary): string {
  const counts = [
    ['networks', summary.networkCount],
    ['devices', summary.deviceCount],
    ['scans', summary.scanCount],
    ['toolResults', summary.toolResultCount],
  ] as const;
  const parts = counts.map(
    ([entity, count]) => count > 0 && i18n.t(`storage.contents.${entity}`, { count }),
  );
  return joinDetails(...parts) || i18n.t('storage.contents.empty');
}

export function formatRestoreMessage(backup: ValidatedBackup): string {
  const { newestScanAt } = backup.summary;
  const contents = compact([
    formatContents(backup.summary),
    newestScanAt !== null &&
      i18n.t('storage.restore.newestScan', { date: formatDate(newestScanAt) }),
  ]);
  return compact([
    contents.join('\n'),
    i18n.t('storage.restore.warning'),
    backup.disablesRetention && i18n.t('storage.restore.disablesRetention'),
    backup.stopsMonitoring && i18n.t('storage.restore.stopsMonitoring'),
  ]).join('\n\n');
}
