import type { SqlExecutor } from '@/types/database';
import type { DatabaseSummary } from '@/types/storage';

import { requireFound } from './requireFound';

const EXPIRED_SCANS = "scans WHERE started_at < ? AND status != 'running'";

export async function selectDatabaseSummary(sql: SqlExecutor): Promise<DatabaseSummary> {
  const [summary] = await sql.queryRows<DatabaseSummary>(
    `SELECT page_count * page_size AS sizeBytes,
       (SELECT count(*) FROM networks) AS networkCount,
       (SELECT count(*) FROM networks WHERE attributes ->> 'isMonitored') AS monitoredNetworkCount,
       (SELECT count(*) FROM devices WHERE deleted = 0 AND primary_id = id) AS deviceCount,
       (SELECT count(*) FROM scans) AS scanCount,
       (SELECT count(*) FROM tool_results) AS toolResultCount,
       (SELECT min(started_at) FROM scans) AS oldestScanAt,
       (SELECT max(started_at) FROM scans) AS newestScanAt
     FROM pragma_page_count, pragma_page_size`,
  );
  return requireFound(summary, 'database summary');
}

export async function countScansBefore(sql: SqlExecutor, cutoffTime: number): Promise<number> {
  const [row] = await sql.queryRows<{ scanCount: number }>(
    `SELECT count(*) AS scanCount FROM ${EXPIRED_SCANS}`,
    [cutoffTime],
  );
  return row?.scanCount ?? 0;
}

/** Deletes up to `limit` scans with their child rows, oldest first, and returns their number. */
export function deleteScansBefore(
  sql: SqlExecutor,
  cutoffTime: number,
  limit: number,
): Promise<number> {
  return sql.runStatement(
    `DELETE FROM scans
     WHERE scan_key IN (SELECT scan_key FROM ${EXPIRED_SCANS} ORDER BY started_at LIMIT ?)`,
    [cutoffTime, limit],
  );
}

export async function clearMonitoredFlags(sql: SqlExecutor): Promise<void> {
  await sql.runStatement(
    `UPDATE networks SET attributes = json_set(attributes, '$.isMonitored', json('false'))
     WHERE attributes ->> 'isMonitored'`,
  );
}
