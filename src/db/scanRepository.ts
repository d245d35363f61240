import type { SqlExecutor, SqlValue } from '@/types/database';
import type { Page } from '@/types/page';
import type { Scan, ScanHint } from '@/types/scan';
import type { ScanSummary } from '@/types/scanViews';
import type { CheckResult } from '@/types/security';

import { encodeChecks } from './checkEncoding';
import { createPage, PAGE_QUERY_LIMIT } from './pagination';
import { requireFound } from './requireFound';

type ScanRow = Omit<ScanSummary, 'hints'> & { hints: string };

async function queryScans(
  sql: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
): Promise<ScanSummary[]> {
  const rows = await sql.queryRows<ScanRow>(
    `SELECT id, network_id AS networkId, started_at AS startedAt, observed_at AS observedAt,
       ended_at AS endedAt, trigger, status, failure_reason AS failureReason, hints,
       hosts_probed AS hostsProbed, hosts_total AS hostsTotal, score, checks_run AS checksRun,
       checks_failed AS checksFailed, checks_warned AS checksWarned,
       checks_inconclusive AS checksInconclusive, rules_version AS rulesVersion,
       (SELECT coalesce(custom_name, ssid) FROM networks WHERE id = scans.network_id) AS networkName,
       (SELECT count(DISTINCT primary_id) FROM observations JOIN devices USING (device_key)
        WHERE scan_key = scans.scan_key) AS deviceCount,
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

export async function requireScan(sql: SqlExecutor, scanId: string): Promise<ScanSummary> {
  return requireFound(await selectScan(sql, scanId), `scanId ${scanId}`);
}

/** Newest first. Without `networkId`, the page has the scans of all networks. */
export async function selectScanPage(
  sql: SqlExecutor,
  { networkId, offset }: { networkId?: string; offset: number },
): Promise<Page<ScanSummary>> {
  const pageClauses = `ORDER BY scan_key DESC LIMIT ${PAGE_QUERY_LIMIT} OFFSET ?`;
  const scans =
    networkId === undefined
      ? await queryScans(sql, pageClauses, [offset])
      : await queryScans(sql, `WHERE network_id = ? ${pageClauses}`, [networkId, offset]);
  return createPage(scans, offset);
}

export async function selectLatestScan(
  sql: SqlExecutor,
  networkId: string,
): Promise<ScanSummary | null> {
  const [scan] = await queryScans(sql, 'WHERE network_id = ? ORDER BY scan_key DESC LIMIT 1', [
    networkId,
  ]);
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

export async function upsertScan(
  sql: SqlExecutor,
  scan: Scan,
  networkChecks: CheckResult[],
): Promise<void> {
  await sql.runStatement(
    `INSERT INTO scans (id, network_id, started_at, observed_at, ended_at, trigger, status,
       failure_reason, hints, hosts_probed, hosts_total, score, checks_run, checks_failed,
       checks_warned, checks_inconclusive, rules_version, network_checks)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       ended_at = excluded.ended_at, status = excluded.status,
       failure_reason = excluded.failure_reason, hints = excluded.hints,
       hosts_probed = excluded.hosts_probed, score = excluded.score,
       checks_run = excluded.checks_run, checks_failed = excluded.checks_failed,
       checks_warned = excluded.checks_warned, checks_inconclusive = excluded.checks_inconclusive,
       network_checks = excluded.network_checks`,
    [
      scan.id,
      scan.networkId,
      scan.startedAt,
      scan.observedAt,
      scan.endedAt,
      scan.trigger,
      scan.status,
      scan.failureReason,
      JSON.stringify(scan.hints),
      scan.hostsProbed,
      scan.hostsTotal,
      scan.score,
      scan.checksRun,
      scan.checksFailed,
      scan.checksWarned,
      scan.checksInconclusive,
      scan.rulesVersion,
      encodeChecks(networkChecks),
    ],
  );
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
