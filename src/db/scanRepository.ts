import type { SqlExecutor, SqlValue } from '@/types/database';
import type { Page } from '@/types/page';
import type { Scan, ScanHint } from '@/types/scan';
import type { ScanSummary } from '@/types/scanViews';

import { createPage, PAGE_QUERY_LIMIT } from './pagination';
import { requireFound } from './requireFound';

type ScanRow = Omit<ScanSummary, 'hints'> & { hints: string };

interface ScanQuery {
  networkId?: string;
  offset: number;
}

/** The observations beyond each device's first. CROSS JOIN makes SQLite read only merged devices. */
const REPEATED_OBSERVATION_COUNT = `
  SELECT count(*) - count(DISTINCT primary_id)
  FROM devices CROSS JOIN observations USING (device_key)
  WHERE scan_key = scans.scan_key
    AND primary_id IN (SELECT primary_id FROM devices WHERE primary_id != id)`;

async function queryScans(
  sql: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
): Promise<ScanSummary[]> {
  const rows = await sql.queryRows<ScanRow>(
    `SELECT id, network_id AS networkId, subnet_cidr AS subnetCidr, gateway_ip AS gatewayIp,
       observation_count AS observationCount, started_at AS startedAt, observed_at AS observedAt,
       ended_at AS endedAt, trigger, status, failure_reason AS failureReason, hints,
       hosts_probed AS hostsProbed, hosts_total AS hostsTotal, score, checks_run AS checksRun,
       checks_failed AS checksFailed, checks_warned AS checksWarned,
       checks_inconclusive AS checksInconclusive, rules_version AS rulesVersion,
       (SELECT coalesce(custom_name, ssid) FROM networks WHERE id = scans.network_id) AS networkName,
       observation_count - (${REPEATED_OBSERVATION_COUNT}) AS deviceCount,
       (SELECT count(DISTINCT primary_id) FROM visible_change_events
        WHERE scan_key = scans.scan_key AND kind = 'added') AS newDeviceCount
     FROM scans ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, hints: JSON.parse(row.hints) as ScanHint[] }));
}

export async function selectScan(sql: SqlExecutor, scanId: string): Promise<ScanSummary | null> {
  const [scan] = await queryScans(sql, 'WHERE id = ?', [scanId]);
  return scan ?? null;
}

export function selectScans(sql: SqlExecutor, scanIds: string[]): Promise<ScanSummary[]> {
  return queryScans(sql, 'WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(scanIds)]);
}

export async function requireScan(sql: SqlExecutor, scanId: string): Promise<ScanSummary> {
  return requireFound(await selectScan(sql, scanId), `scanId ${scanId}`);
}

/** Without `networkId`, returns the scans of all networks. */
function queryNewestScans(
  sql: SqlExecutor,
  { networkId, offset }: ScanQuery,
  limit: number,
): Promise<ScanSummary[]> {
  const clauses = 'ORDER BY scan_key DESC LIMIT ? OFFSET ?';
  return networkId === undefined
    ? queryScans(sql, clauses, [limit, offset])
    : queryScans(sql, `WHERE network_id = ? ${clauses}`, [networkId, limit, offset]);
}

export async function selectScanPage(
  sql: SqlExecutor,
  query: ScanQuery,
): Promise<Page<ScanSummary>> {
  return createPage(await queryNewestScans(sql, query, PAGE_QUERY_LIMIT), query.offset);
}

export async function selectLatestScan(
  sql: SqlExecutor,
  networkId?: string,
): Promise<ScanSummary | null> {
  const [scan] = await queryNewestScans(sql, { networkId, offset: 0 }, 1);
  return scan ?? null;
}

export async function selectPreviousCompletedScan(
  sql: SqlExecutor,
  scan: Scan,
): Promise<ScanSummary | null> {
  const [previousScan] = await queryScans(
    sql,
    `WHERE network_id = ? AND status = 'completed'
       AND scan_key < (SELECT scan_key FROM scans WHERE id = ?)
     ORDER BY scan_key DESC LIMIT 1`,
    [scan.networkId, scan.id],
  );
  return previousScan ?? null;
}

export async function selectNextCompletedScan(
  sql: SqlExecutor,
  { networkId, observedAt }: Pick<Scan, 'networkId' | 'observedAt'>,
): Promise<ScanSummary | null> {
  const [nextScan] = await queryScans(
    sql,
    `WHERE network_id = ? AND status = 'completed' AND observed_at > ? ORDER BY scan_key LIMIT 1`,
    [networkId, observedAt],
  );
  return nextScan ?? null;
}

export function selectRunningScans(sql: SqlExecutor): Promise<Pick<Scan, 'id' | 'trigger'>[]> {
  return sql.queryRows(`SELECT id, trigger FROM scans WHERE status = 'running'`);
}

export async function markScansInterrupted(
  sql: SqlExecutor,
  excludedScanId: string | null = null,
): Promise<void> {
  await sql.runStatement(
    `UPDATE scans SET status = 'failed', failure_reason = 'interrupted'
     WHERE status = 'running' AND id IS NOT ?`,
    [excludedScanId],
  );
}

export async function deleteScanRow(sql: SqlExecutor, scanId: string): Promise<void> {
  await sql.runStatement('DELETE FROM scans WHERE id = ?', [scanId]);
}
