import { markScansInterrupted } from '@/db/scanRepository';
import type { Services } from '@/types/services';

import { getActiveScan } from './activeScan';

/** Marks the scans that a killed process left `running` as failed. */
export function failInterruptedScans(services: Pick<Services, 'database'>): Promise<void> {
  return services.database.withConnection((sql) =>
    markScansInterrupted(sql, getActiveScan(services)?.scanId),
  );
}
