import { groupBy, orderBy, sortBy, uniqBy } from 'es-toolkit';

import { parseMacAddress } from '@/domain/network/macAddress';
import type { Clue, ClueKind } from '@/types/clue';
import type { Device, DeviceClue } from '@/types/device';

import { isPlaceholderHostname, isPlaceholderName } from './hostnames';

const MAX_STORED_CLUES = 160;
const MAX_SUPERSEDED_CLUES_PER_SOURCE = 8;

/** A new value of these kinds adds to the earlier ones. */
const CUMULATIVE_KINDS: ClueKind[] = ['service', 'category'];
/** Superseded values of these kinds are kept. */
const HISTORY_KINDS: ClueKind[] = ['friendlyName', 'hostname', 'stableId', 'macAddress'];

export function isNameClue(clue: Clue): boolean {
  return clue.kind === 'friendlyName' || clue.kind === 'hostname';
}

export function isIdentifierClue(clue: Clue): boolean {
  return clue.kind === 'macAddress' || clue.kind === 'stableId';
}

export function isValidClue({ kind, value }: Clue): boolean {
  if (kind === 'macAddress') return parseMacAddress(value) !== null;
  if (kind === 'hostname') return !isPlaceholderHostname(value);
  return kind !== 'friendlyName' || !isPlaceholderName(value);
}

/** A hostname belongs to the host, whichever mDNS service carried it. */
export function getSourceKey({ source, kind, serviceType }: Clue): string {
  const key = `${source}:${kind}`;
  return serviceType === null || kind === 'hostname' ? key : `${key}:${serviceType}`;
}

export function getClueKey(clue: Clue): string {
  return `${getSourceKey(clue)}=${clue.value.toLowerCase()}`;
}

/** Returns each source's latest values. */
export function listCurrentClues(clues: DeviceClue[]): DeviceClue[] {
  return clues.filter((clue) => !clue.isSuperseded);
}

/** Returns the clues as they were after the device's latest confirmed match. */
export function listConfirmedClues(device: Device): DeviceClue[] {
  return (device.confirmedState ?? device).clues;
}

function limitClues(clues: DeviceClue[]): DeviceClue[] {
  const newestFirst = orderBy(clues, ['lastSeen'], ['desc']);
  const superseded = newestFirst.filter(
    (clue) => clue.isSuperseded && HISTORY_KINDS.includes(clue.kind),
  );
  const history = Object.values(groupBy(superseded, getSourceKey)).flatMap((sourceClues) =>
    sourceClues.slice(0, MAX_SUPERSEDED_CLUES_PER_SOURCE),
  );
  return [...listCurrentClues(newestFirst), ...history].slice(0, MAX_STORED_CLUES);
}

/** Only a new value supersedes a stored one, because an absent value can be a lost packet. */
export function mergeClues(
  storedClues: DeviceClue[],
  reportedClues: Clue[],
  { observedAt, isConfirmed }: { observedAt: number; isConfirmed: boolean },
): DeviceClue[] {
  const unreportedClues = new Map(storedClues.map((clue) => [getClueKey(clue), clue]));
  const changedSourceKeys = new Set<string>();
  const clues: DeviceClue[] = [];

  const sortedClues = sortBy(reportedClues, ['kind', 'source', 'value', getSourceKey]);
  for (const clue of uniqBy(sortedClues, getClueKey)) {
    const stored = unreportedClues.get(getClueKey(clue));
    unreportedClues.delete(getClueKey(clue));
    if (!stored || stored.isSuperseded) changedSourceKeys.add(getSourceKey(clue));
    clues.push({
      ...clue,
      firstSeen: stored?.firstSeen ?? observedAt,
      lastSeen: observedAt,
      isConfirmed: isConfirmed || (stored?.isConfirmed ?? false),
    });
  }
  for (const clue of unreportedClues.values()) {
    const isSuperseded =
      changedSourceKeys.has(getSourceKey(clue)) && !CUMULATIVE_KINDS.includes(clue.kind);
    clues.push(isSuperseded ? { ...clue, isSuperseded } : clue);
  }
  return limitClues(clues);
}
