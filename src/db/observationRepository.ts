import type { SqlExecutor } from '@/types/database';
import type { Device } from '@/types/device';
import type { ObservationEntry, PresenceEntry } from '@/types/deviceViews';
import type { Page } from '@/types/page';
import type { Observation } from '@/types/scan';
import type { CheckResult } from '@/types/security';

import { encodeChecks } from './checkEncoding';
import { createPage, PAGE_QUERY_LIMIT } from './pagination';
import { decodePorts, type EncodedPorts, encodePorts } from './portEncoding';
import { requireFound } from './requireFound';

interface ObservationRow
  extends Omit<ObservationEntry, 'ports' | 'identityUnconfirmed'>, EncodedPorts {
  identityUnconfirmed: number;
}

const SELECT_OBSERVATIONS = `
  SELECT scans.id AS scanId, devices.id AS deviceId, ip, resolved_name AS resolvedName,
    name_source AS nameSource, vendor_clue AS vendorClue, response_method AS responseMethod,
    rtt_ms AS rttMs, match_method AS matchMethod, identity_unconfirmed AS identityUnconfirmed,
    port_states AS portStates, port_details AS portDetails, started_at AS observedAt,
    status AS scanStatus, trigger AS scanTrigger
  FROM observations JOIN scans USING (scan_key) JOIN devices USING (device_key)`;

/** Matches the observations of a primary record and of the records merged into it. */
const HAS_PRIMARY_ID = 'device_key IN (SELECT device_key FROM devices WHERE primary_id = ?)';

function parseObservation({ portStates, portDetails, ...row }: ObservationRow): ObservationEntry {
  return {
    ...row,
    identityUnconfirmed: Boolean(row.identityUnconfirmed),
    ports: decodePorts({ portStates, portDetails }),
  };
}

export async function selectScanObservations(
  sql: SqlExecutor,
  scanId: string,
): Promise<ObservationEntry[]> {
  const rows = await sql.queryRows<ObservationRow>(
    `${SELECT_OBSERVATIONS} WHERE scans.id = ? ORDER BY device_key`,
    [scanId],
  );
  return rows.map(parseObservation);
}

/** Returns the scan's observation of `deviceId` or, without one, of a record merged with it. */
export async function requireObservation(
  sql: SqlExecutor,
  { scanId, deviceId }: Pick<Observation, 'scanId' | 'deviceId'>,
): Promise<ObservationEntry> {
  const [row] = await sql.queryRows<ObservationRow>(
    `${SELECT_OBSERVATIONS}
     WHERE scans.id = ? AND primary_id = (SELECT primary_id FROM devices WHERE id = ?)
     ORDER BY devices.id = ? DESC, device_key LIMIT 1`,
    [scanId, deviceId, deviceId],
  );
  return parseObservation(requireFound(row, `scanId ${scanId} and deviceId ${deviceId}`));
}

/** Newest first. */
export async function selectObservationPage(
  sql: SqlExecutor,
  primaryId: string,
  offset: number,
): Promise<Page<ObservationEntry>> {
  // The subquery reads only an index, so the joins run for the rows of one page.
  const rows = await sql.queryRows<ObservationRow>(
    `${SELECT_OBSERVATIONS}
     JOIN (
       SELECT scan_key, device_key FROM observations WHERE ${HAS_PRIMARY_ID}
       ORDER BY scan_key DESC, device_key LIMIT ${PAGE_QUERY_LIMIT} OFFSET ?
     ) USING (scan_key, device_key)
     ORDER BY scan_key DESC, device_key`,
    [primaryId, offset],
  );
  return createPage(rows.map(parseObservation), offset);
}

/** Returns the port results of the record's observations from `unconfirmedSince` on, oldest first. */
export async function selectUnconfirmedPorts(
  sql: SqlExecutor,
  deviceId: string,
): Promise<Observation['ports'][]> {
  const rows = await sql.queryRows<EncodedPorts>(
    `SELECT port_states AS portStates, port_details AS portDetails
     FROM observations JOIN scans USING (scan_key) JOIN devices USING (device_key)
     WHERE devices.id = ? AND observed_at >= unconfirmed_since
     GROUP BY port_states, port_details ORDER BY max(scan_key)`,
    [deviceId],
  );
  return rows.map(decodePorts);
}

export async function countObservations(sql: SqlExecutor, primaryId: string): Promise<number> {
  const [row] = await sql.queryRows<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM observations WHERE ${HAS_PRIMARY_ID}`,
    [primaryId],
  );
  return row?.rowCount ?? 0;
}

/** Covers up to `scanCount` of the latest completed scans since `firstSeen`, oldest first. */
export async function selectPresence(
  sql: SqlExecutor,
  device: Pick<Device, 'id' | 'networkId' | 'firstSeen'>,
  scanCount: number,
): Promise<PresenceEntry[]> {
  const rows = await sql.queryRows<{ scanId: string; startedAt: number; isPresent: number }>(
    `SELECT id AS scanId, started_at AS startedAt,
       EXISTS (
         SELECT 1 FROM observations WHERE scan_key = scan.scan_key AND ${HAS_PRIMARY_ID}
       ) AS isPresent
     FROM (
       SELECT * FROM scans WHERE network_id = ? AND status = 'completed'
       ORDER BY scan_key DESC LIMIT ?
     ) AS scan
     WHERE observed_at >= ?
     ORDER BY scan_key`,
    [device.id, device.networkId, scanCount, device.firstSeen],
  );
  return rows.map((row) => ({ ...row, isPresent: Boolean(row.isPresent) }));
}

export async function insertObservations(
  sql: SqlExecutor,
  scanId: string,
  observations: (Omit<Observation, 'scanId'> & { checks: CheckResult[] })[],
): Promise<void> {
  const rows = observations.map(({ ports, checks, ...columns }) => ({
    ...columns,
    ...encodePorts(ports),
    checks: encodeChecks(checks),
  }));
  await sql.runStatement(
    `INSERT INTO observations (scan_key, device_key, ip, resolved_name, name_source, vendor_clue,
       response_method, rtt_ms, match_method, identity_unconfirmed, port_states, port_details,
       checks)
     SELECT (SELECT scan_key FROM scans WHERE id = ?),
       (SELECT device_key FROM devices WHERE id = value ->> 'deviceId'),
       value ->> 'ip', value ->> 'resolvedName', value ->> 'nameSource', value ->> 'vendorClue',
       value ->> 'responseMethod', value ->> 'rttMs', value ->> 'matchMethod',
       value ->> 'identityUnconfirmed', value ->> 'portStates', value ->> 'portDetails',
       value ->> 'checks'
     FROM json_each(?)`,
    [scanId, JSON.stringify(rows)],
  );
}
