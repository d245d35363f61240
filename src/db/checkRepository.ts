import type { SqlExecutor } from '@/types/database';
import type { CheckResult } from '@/types/security';

import { decodeChecks } from './checkEncoding';

interface ObservationChecks {
  deviceId: string;
  ip: string;
  checks: CheckResult[];
}

export async function selectObservationChecks(
  sql: SqlExecutor,
  scanId: string,
): Promise<ObservationChecks[]> {
  const rows = await sql.queryRows<{ deviceId: string; ip: string; checks: string }>(
    `SELECT devices.id AS deviceId, ip, checks
     FROM observations JOIN scans USING (scan_key) JOIN devices USING (device_key)
     WHERE scans.id = ?`,
    [scanId],
  );
  return rows.map((row) => ({ ...row, checks: decodeChecks(row.checks) }));
}

/** Returns no checks if the scan at `observedAt` was deleted. */
export async function selectNetworkChecks(
  sql: SqlExecutor,
  observedAt: number,
): Promise<CheckResult[]> {
  const [row] = await sql.queryRows<{ checks: string }>(
    'SELECT network_checks AS checks FROM scans WHERE observed_at = ?',
    [observedAt],
  );
  return row ? decodeChecks(row.checks) : [];
}
