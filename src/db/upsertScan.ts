import type { SqlExecutor } from '@/types/database';
import type { Scan } from '@/types/scan';
import type { CheckResult } from '@/types/security';

import { encodeChecks } from './checkEncoding';

export async function upsertScan(
  sql: SqlExecutor,
  scan: Scan,
  networkChecks: CheckResult[],
): Promise<void> {
  await sql.runStatement(
    `INSERT INTO scans (id, network_id, subnet_cidr, gateway_ip, started_at, observed_at, ended_at,
       trigger, status, failure_reason, hints, observation_count, hosts_probed, hosts_total, score,
       checks_run, checks_failed, checks_warned, checks_inconclusive, rules_version, network_checks)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       ended_at = excluded.ended_at, status = excluded.status,
       failure_reason = excluded.failure_reason, hints = excluded.hints,
       observation_count = excluded.observation_count,
       hosts_probed = excluded.hosts_probed, score = excluded.score,
       checks_run = excluded.checks_run, checks_failed = excluded.checks_failed,
       checks_warned = excluded.checks_warned, checks_inconclusive = excluded.checks_inconclusive,
       network_checks = excluded.network_checks`,
    [
      scan.id,
      scan.networkId,
      scan.subnetCidr,
      scan.gatewayIp,
      scan.startedAt,
      scan.observedAt,
      scan.endedAt,
      scan.trigger,
      scan.status,
      scan.failureReason,
      JSON.stringify(scan.hints),
      scan.observationCount,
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
