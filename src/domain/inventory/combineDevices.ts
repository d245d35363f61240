import { groupBy, orderBy, sortBy, uniqBy } from 'es-toolkit';

import type { Device, DeviceClue } from '@/types/device';
import type { PortProbeResult } from '@/types/probe';

import { getClueKey } from './clues';
import { deriveDeviceFields } from './deriveDeviceFields';

function combineClues(records: Device[]): DeviceClue[] {
  const clues = orderBy(
    records.flatMap((record) => record.clues),
    ['lastSeen'],
    ['desc'],
  );
  return Object.values(groupBy(clues, getClueKey)).map((equalClues) =>
    equalClues.reduce((latest, clue) => ({
      ...latest,
      firstSeen: Math.min(latest.firstSeen, clue.firstSeen),
      isConfirmed: latest.isConfirmed || clue.isConfirmed,
    })),
  );
}

/** Takes each port's latest conclusive result; within one scan, `open` on any address wins. */
function combinePorts(records: Device[]): PortProbeResult[] {
  const entries = records.flatMap(({ ports, lastSeen }) =>
    ports.map((result) => ({ result, lastSeen })),
  );
  const results = sortBy(entries, [
    ({ result }) => result.port,
    ({ result }) => Number(result.state === 'inconclusive'),
    ({ lastSeen }) => -lastSeen,
    ({ result }) => Number(result.state !== 'open'),
  ]).map(({ result }) => result);
  return uniqBy(results, ({ port }) => port);
}

function isReviewed(record: Device): boolean {
  return record.reviewStatus !== 'unreviewed';
}

/** Returns the one device that screens show for `primary` and the records merged into it. */
export function combineDevices(primary: Device, mergedRecords: Device[]): Device {
  if (mergedRecords.length === 0) return primary;

  const records = [primary, ...mergedRecords];
  const newestFirst = orderBy(records, ['lastSeen'], ['desc']);
  const [latest = primary] = newestFirst;
  const named = newestFirst.find((record) => record.lastKnownName !== null);
  const unconfirmedTimes = records.flatMap((record) => record.unconfirmedSince ?? []);
  const observed = {
    clues: combineClues(records),
    ports: combinePorts(records),
    isGateway: records.some((record) => record.isGateway),
    isThisPhone: records.some((record) => record.isThisPhone),
  };
  return {
    ...primary,
    ...observed,
    ...deriveDeviceFields(observed),
    customName: records.find((record) => record.customName !== null)?.customName ?? null,
    customType: records.find((record) => record.customType !== null)?.customType ?? null,
    note: records.find((record) => record.note !== '')?.note ?? '',
    reviewStatus: (records.find(isReviewed) ?? primary).reviewStatus,
    firstSeen: Math.min(...records.map((record) => record.firstSeen)),
    lastSeen: latest.lastSeen,
    lastKnownName: named?.lastKnownName ?? null,
    nameIsHistorical:
      named !== undefined && (named.nameIsHistorical || named.lastSeen < latest.lastSeen),
    ip: latest.ip,
    ipHistory: orderBy(
      records.flatMap((record) => record.ipHistory),
      ['lastSeen'],
      ['desc'],
    ),
    matchMethod: latest.matchMethod,
    unconfirmedSince: unconfirmedTimes.length > 0 ? Math.min(...unconfirmedTimes) : null,
    inLastCompletedScan: records.some((record) => record.inLastCompletedScan),
  };
}
