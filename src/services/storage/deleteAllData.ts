import { eraseAllRows } from '@/db/bulkOperations';
import { stopMonitoring } from '@/services/monitoring/stopMonitoring';
import { cancelActiveScan } from '@/services/scan/cancelActiveScan';
import type { Services } from '@/types/services';

import { deleteExports } from './deleteExports';

/** Keeps the entitlement and the preferences. */
export async function deleteAllData(services: Services): Promise<void> {
  // Exports go first, which frees space for the rollback journal on a full phone.
  await deleteExports(services);
  await stopMonitoring(services);
  // Cancelling comes last, so that a scan that starts later queues behind the deletion.
  await cancelActiveScan(services);
  await services.database.withConnection(eraseAllRows);
  await services.notifier.dismissNotifications();
}
