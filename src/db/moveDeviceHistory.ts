import type { SqlExecutor } from '@/types/database';
import type { Device } from '@/types/device';

/** Every table with `scan_key` and `device_key` columns. */
const DEVICE_HISTORY_TABLES = ['observations', 'change_events'];

const DEVICE_KEY = '(SELECT device_key FROM devices WHERE id = ?)';

/**
 * Moves the rows of `sourceDeviceId` from `target.firstSeen` on to `target`. Returns the id of
 * the scan that first observed `target`, or null if that scan was deleted.
 */
export async function moveDeviceHistory(
  sql: SqlExecutor,
  sourceDeviceId: string,
  target: Pick<Device, 'id' | 'firstSeen'>,
): Promise<string | null> {
  const [firstScan] = await sql.queryRows<{ id: string; scanKey: number }>(
    'SELECT id, scan_key AS scanKey FROM scans WHERE observed_at = ?',
    [target.firstSeen],
  );
  const firstScanKey = firstScan?.scanKey ?? null;
  // The events of that scan compare two different devices.
  await sql.runStatement(
    `DELETE FROM change_events WHERE device_key = ${DEVICE_KEY} AND scan_key = ?`,
    [sourceDeviceId, firstScanKey],
  );
  for (const table of DEVICE_HISTORY_TABLES) {
    await sql.runStatement(
      `UPDATE ${table} SET device_key = ${DEVICE_KEY}
       WHERE device_key = ${DEVICE_KEY}
         AND scan_key IN (SELECT scan_key FROM scans WHERE observed_at >= ?)`,
      [target.id, sourceDeviceId, target.firstSeen],
    );
  }
  await sql.runStatement(
    `UPDATE observations
     SET identity_unconfirmed = FALSE, match_method = iif(scan_key = ?, 'new', match_method)
     WHERE device_key = ${DEVICE_KEY}`,
    [firstScanKey, target.id],
  );
  return firstScan?.id ?? null;
}
