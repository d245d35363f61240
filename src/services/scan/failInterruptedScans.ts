import { markScansInterrupted, selectRunningScans } from '@/db/scanRepository';

import { getActiveScan } from './activeScan';
import { type AlertServices, notifyNewDevices } from './notifyNewDevices';

/** Marks the scans that a killed process left `running` as failed. */
export async function failInterruptedScans(services: AlertServices): Promise<void> {
  const interruptedScans = await services.database.withConnection(async (sql) => {
    const activeScanId = getActiveScan(services)?.scanId;
    const runningScans = await selectRunningScans(sql);
    await markScansInterrupted(sql, activeScanId);
    return runningScans.filter(({ id }) => id !== activeScanId);
  });
  // The user has not seen a background scan's new devices, and no later scan finds them new.
  for (const { id, trigger } of interruptedScans) {
    if (trigger === 'background') await notifyNewDevices(services, id);
  }
}
