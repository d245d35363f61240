import type { SqlExecutor } from '@/types/database';
import type { Change, ChangeEvent } from '@/types/scan';

interface DatedChangeEvent extends ChangeEvent {
  occurredAt: number;
}

/** `deviceId` is the id of the primary record. */
const SELECT_EVENTS = `
  SELECT scans.id AS scanId, started_at AS occurredAt, primary_id AS deviceId, kind,
    before_value AS before, after_value AS after
  FROM scans JOIN visible_change_events USING (scan_key)`;

export function selectScanEvents(sql: SqlExecutor, scanId: string): Promise<DatedChangeEvent[]> {
  return sql.queryRows(`${SELECT_EVENTS} WHERE scans.id = ? ORDER BY event_key`, [scanId]);
}

/** Returns up to `limit` events of undeleted devices: newest scan first, then additions first. */
export function selectLatestEvents(
  sql: SqlExecutor,
  networkId: string,
  limit: number,
): Promise<DatedChangeEvent[]> {
  return sql.queryRows(
    `${SELECT_EVENTS} WHERE network_id = ? AND deleted = 0
     ORDER BY scan_key DESC, kind <> 'added', event_key LIMIT ?`,
    [networkId, limit],
  );
}

export async function insertEvents(
  sql: SqlExecutor,
  scanId: string,
  changes: Change[],
): Promise<void> {
  await sql.runStatement(
    `INSERT INTO change_events (scan_key, device_key, kind, before_value, after_value)
     SELECT (SELECT scan_key FROM scans WHERE id = ?),
       (SELECT device_key FROM devices WHERE id = value ->> 'deviceId'),
       value ->> 'kind', value ->> 'before', value ->> 'after'
     FROM json_each(?)`,
    [scanId, JSON.stringify(changes)],
  );
}
