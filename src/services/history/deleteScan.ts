import { purgeDeletedDevices } from '@/db/deviceRepository';
import { deleteScanRow } from '@/db/scanRepository';
import { getActiveScan } from '@/services/scan/activeScan';
import { cancelActiveScan } from '@/services/scan/cancelActiveScan';
import type { Services } from '@/types/services';

/** Deletes the scan with its observations and events. The inventory does not change. */
export async function deleteScan(
  services: Pick<Services, 'database'>,
  scanId: string,
): Promise<void> {
  // A running scan would be stored again when it ends.
  if (getActiveScan(services)?.scanId === scanId) await cancelActiveScan(services);
  await services.database.withTransaction(async (sql) => {
    await deleteScanRow(sql, scanId);
    await purgeDeletedDevices(sql);
  });
}
