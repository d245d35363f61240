import { difference, differenceBy, groupBy, intersectionBy, uniq } from 'es-toolkit';

import type { PortProbeResult } from '@/types/probe';
import type { Change } from '@/types/scan';

interface SnapshotEntry {
  deviceId: string;
  firstSeen: number;
  ip: string;
  resolvedName: string | null;
  nameSource: string | null;
  ports: PortProbeResult[];
}

export interface ScanSnapshot {
  startedAt: number;
  isCompleted: boolean;
  /** A merged device has an entry for each address on which it responded. */
  entries: SnapshotEntry[];
}

type DeviceChange = Omit<Change, 'deviceId'>;

/** A rename is a new value from the same source, so a silent source yields none. */
function diffNames(before: SnapshotEntry[], after: SnapshotEntry[]): DeviceChange[] {
  const getNameKey = (entry: SnapshotEntry) => entry.resolvedName?.toLowerCase();
  const removedEntries = differenceBy(before, after, getNameKey);
  for (const added of differenceBy(after, before, getNameKey)) {
    const removed = removedEntries.find((entry) => entry.nameSource === added.nameSource);
    if (removed?.resolvedName && added.resolvedName) {
      return [{ kind: 'renamed', before: removed.resolvedName, after: added.resolvedName }];
    }
  }
  return [];
}

function diffAddresses(before: SnapshotEntry[], after: SnapshotEntry[]): DeviceChange[] {
  const [removed] = differenceBy(before, after, ({ ip }) => ip);
  const [added] = differenceBy(after, before, ({ ip }) => ip);
  return removed && added ? [{ kind: 'ipChanged', before: removed.ip, after: added.ip }] : [];
}

function listPorts(entries: SnapshotEntry[], states: PortProbeResult['state'][]): number[] {
  const results = entries.flatMap((entry) => entry.ports);
  return uniq(results.filter(({ state }) => states.includes(state)).map(({ port }) => port));
}

/** Returns the ports that are open in `entries` and conclusively not open in `otherEntries`. */
function listExclusiveOpenPorts(entries: SnapshotEntry[], otherEntries: SnapshotEntry[]): string[] {
  const otherClosedPorts = difference(
    listPorts(otherEntries, ['closed', 'filtered']),
    listPorts(otherEntries, ['open', 'inconclusive']),
  );
  return listPorts(entries, ['open'])
    .filter((port) => otherClosedPorts.includes(port))
    .map(String);
}

function diffPorts(before: SnapshotEntry[], after: SnapshotEntry[]): DeviceChange[] {
  const openedPorts = listExclusiveOpenPorts(after, before);
  const closedPorts = listExclusiveOpenPorts(before, after);
  return [
    ...openedPorts.map((port): DeviceChange => ({ kind: 'portOpened', before: null, after: port })),
    ...closedPorts.map((port): DeviceChange => ({ kind: 'portClosed', before: port, after: null })),
  ];
}

/** An interface that only one scan saw says nothing about the ports of the other interfaces. */
function selectComparableEntries(entries: SnapshotEntry[], otherEntries: SnapshotEntry[]) {
  const commonEntries = intersectionBy(entries, otherEntries, ({ ip }) => ip);
  return commonEntries.length > 0 ? commonEntries : entries;
}

function diffDevice(before: SnapshotEntry[], after: SnapshotEntry[]): DeviceChange[] {
  return [
    ...diffNames(before, after),
    ...diffAddresses(before, after),
    ...diffPorts(selectComparableEntries(before, after), selectComparableEntries(after, before)),
  ];
}

function describeArrival(entries: SnapshotEntry[], before: ScanSnapshot | null): DeviceChange {
  const isKnown = before !== null && entries.some((entry) => entry.firstSeen <= before.startedAt);
  return { kind: isKnown ? 'returned' : 'added', before: null, after: entries[0]?.ip ?? null };
}

/** Returns the changes from `before` to `after`. Without `before`, every device is `added`. */
export function diffScans(before: ScanSnapshot | null, after: ScanSnapshot): Change[] {
  const earlierEntries = groupBy(before?.entries ?? [], (entry) => entry.deviceId);
  const laterEntries = groupBy(after.entries, (entry) => entry.deviceId);

  const listChanges = (deviceId: string): DeviceChange[] => {
    const earlier = earlierEntries[deviceId];
    const later = laterEntries[deviceId];
    if (later) return earlier ? diffDevice(earlier, later) : [describeArrival(later, before)];
    if (!after.isCompleted) return [];
    return [{ kind: 'missing', before: earlier?.[0]?.ip ?? null, after: null }];
  };
  return Object.keys({ ...laterEntries, ...earlierEntries }).flatMap((deviceId) =>
    listChanges(deviceId).map((change) => ({ deviceId, ...change })),
  );
}
