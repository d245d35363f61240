import { DAY_MS } from '@/config/time';
import { purgeDeletedDevices } from '@/db/deviceRepository';
import { countScansBefore, deleteScansBefore } from '@/db/storageRepository';
import { updateSettings } from '@/services/settings/settings';
import type { Services } from '@/types/services';
import type { RetentionDays } from '@/types/storage';

import { withRetentionLock } from './withRetentionLock';

type RetentionServices = Pick<Services, 'clock' | 'database' | 'settingsStorage'>;

/** The screens' queries wait for the connection during a batch, and run between batches. */
const SCANS_PER_BATCH = 50;

/** A scan has expired if it started before the returned time. */
export function getCutoffTime({ clock }: Pick<Services, 'clock'>, retentionDays: number): number {
  return clock.getTime() - retentionDays * DAY_MS;
}

export function countExpiredScans(
  services: RetentionServices,
  retentionDays: number,
): Promise<number> {
  const cutoffTime = getCutoffTime(services, retentionDays);
  return services.database.withConnection((sql) => countScansBefore(sql, cutoffTime));
}

/** Returns the number of deleted scans. The inventory does not change. */
export async function deleteExpiredScans(
  services: RetentionServices,
  retentionDays: number,
): Promise<number> {
  const cutoffTime = getCutoffTime(services, retentionDays);
  let totalCount = 0;
  let batchCount: number;
  do {
    batchCount = await services.database.withConnection((sql) =>
      deleteScansBefore(sql, cutoffTime, SCANS_PER_BATCH),
    );
    totalCount += batchCount;
  } while (batchCount === SCANS_PER_BATCH);
  await services.database.withConnection(purgeDeletedDevices);
  return totalCount;
}

/** Stores the period, applies it at once and returns the number of deleted scans. */
export function shortenRetention(
  services: RetentionServices,
  retentionDays: NonNullable<RetentionDays>,
): Promise<number> {
  return withRetentionLock(async () => {
    await updateSettings(services, { retentionDays });
    return deleteExpiredScans(services, retentionDays);
  });
}
