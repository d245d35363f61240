import { difference, sumBy, uniq } from 'es-toolkit';
import Papa from 'papaparse';

import { summarizeChecks } from '@/domain/security/summarizeChecks';
import { pickBackup } from '@/services/backup/pickBackup';

import { queryRows, writeBackup } from './fixtures';
import { UNIQUE_HOSTNAMES } from './scanOperations';
import { listUserTexts } from './userOperations';

/** Each query must return no row. */
const VIOLATION_QUERIES = {
  orphanRow: 'SELECT * FROM pragma_foreign_key_check',
  invalidMergeLink: `
    SELECT record.id FROM devices AS record JOIN devices AS target ON target.id = record.primary_id
    WHERE target.primary_id != target.id OR target.network_id != record.network_id
      OR target.deleted != record.deleted`,
  observationOnOtherNetwork: `
    SELECT ip FROM observations JOIN scans USING (scan_key) JOIN devices USING (device_key)
    WHERE scans.network_id != devices.network_id`,
  unreferencedDeletedDevice: `
    SELECT primary_id FROM devices WHERE deleted GROUP BY primary_id
    HAVING NOT max(device_key IN (
      SELECT device_key FROM observations UNION SELECT device_key FROM change_events))`,
  eventContradictingObservation: `
    SELECT kind FROM change_events LEFT JOIN observations USING (scan_key, device_key)
    WHERE (kind = 'missing') != (ip IS NULL)`,
  missingEventInPartialScan: `
    SELECT status FROM change_events JOIN scans USING (scan_key)
    WHERE kind = 'missing' AND status != 'completed'`,
  repeatedAddedEvent: `
    SELECT device_key FROM change_events WHERE kind = 'added' GROUP BY 1 HAVING count(*) > 1`,
  unflaggedWrongMatch: `
    SELECT group_concat(resolved_name) FROM observations
    WHERE NOT identity_unconfirmed AND resolved_name IN ('${UNIQUE_HOSTNAMES.join("', '")}')
    GROUP BY device_key HAVING count(DISTINCT resolved_name) > 1`,
};

function listDeviceIds(entries): string[] {
  return uniq(entries.map(({ device }) => device.id)).sort();
}

export async function expectConsistentRows(services) {
  for (const [violation, query] of Object.entries(VIOLATION_QUERIES)) {
    expect({ violation, rows: await queryRows(services, query) }).toEqual({ violation, rows: [] });
  }
}

export function expectEqualCounts({ networks, details, reports, history, storage }) {
  expect(storage).toMatchObject({
    networkCount: networks.length,
    deviceCount: details.length,
    scanCount: reports.length,
  });
  for (const { devices, overview, ...network } of networks) {
    expect(overview.network).toEqual(network);
    expect(network).toMatchObject({
      deviceCount: devices.length,
      reviewCount: sumBy(devices, ({ needsReview }) => Number(needsReview)),
    });
  }
  for (const device of details) expect(device.observations).toHaveLength(device.observationCount);
  for (const { scan, entries, checks, csv } of reports) {
    const observedEntries = entries.filter(({ observation }) => observation);
    expect(history.find(({ id }) => id === scan.id).scan).toEqual(scan);
    expect(Papa.parse(csv, { header: true }).data).toHaveLength(observedEntries.length);
    expect(scan).toMatchObject({
      ...summarizeChecks(checks),
      deviceCount: listDeviceIds(observedEntries).length,
      newDeviceCount: listDeviceIds(entries.filter(({ badge }) => badge === 'new')).length,
    });
  }
}

/** The "seen in the last scan" filter lists the devices of that scan's result. */
export function expectEqualPresence({ networks, reports }) {
  for (const { devices, lastSeen } of networks) {
    const report = reports.find(({ scan }) => scan.observedAt === lastSeen);
    if (report?.scan.status !== 'completed') continue;
    const presentIds = devices.filter(({ inLastScan }) => inLastScan).map(({ id }) => id);
    expect(presentIds.sort()).toEqual(
      listDeviceIds(report.entries.filter((entry) => entry.observation && !entry.device.deleted)),
    );
  }
}

/** No name or note other than `removedTexts` is lost, and none is on two devices. */
export function expectUserTextsKept(before, after, removedTexts: string[]) {
  const texts = after.details.flatMap((device) => uniq(listUserTexts([device])));
  expect(difference(listUserTexts(before.details), [...texts, ...removedTexts])).toEqual([]);
  expect(texts).toEqual(uniq(texts));
}

export async function expectRestorableBackup(services) {
  services.files.pickedPath = await writeBackup(services);
  expect(await pickBackup(services)).toMatchObject({ kind: 'validated' });
}
