import { orderBy, sortBy, uniqBy } from 'es-toolkit';

import { DAY_MS } from '@/config/time';
import type { Clue } from '@/types/clue';
import type { Device, DeviceClue } from '@/types/device';
import type { NameRecord } from '@/types/deviceViews';

import { getSourceKey, isNameClue, isValidClue, listCurrentClues } from './clues';
import { isHexName } from './hostnames';

export interface SelectedName {
  name: string;
  sourceKey: string;
}

type NameClue = Clue & { firstSeen?: number };

/** How long the name of a silent source outranks the names of sources that still respond. */
const SILENT_SOURCE_TIMEOUT_MS = 7 * DAY_MS;

/** Prefixes of source keys, in display order. */
const SOURCE_ORDER = [
  'mdns:friendlyName:_googlecast',
  'upnp:friendlyName',
  'mdns:friendlyName:_airplay',
  'mdns:friendlyName:_companion-link',
  'mdns:friendlyName',
  'mdns:hostname',
  'reverseDns:hostname',
  'netbios:hostname',
];

function getSourceRank(clue: Clue): number {
  const sourceKey = getSourceKey(clue);
  const index = SOURCE_ORDER.findIndex((prefix) => sourceKey.startsWith(prefix));
  return index === -1 ? SOURCE_ORDER.length : index;
}

/** Returns null if `clues` have no name, or only hex names and a model to display instead. */
export function selectName(clues: NameClue[]): SelectedName | null {
  const [preferredClue] = sortBy(clues.filter(isNameClue).filter(isValidClue), [
    (clue) => Number(isHexName(clue.value)),
    getSourceRank,
    // A source's additional name must not displace the one that is already displayed.
    (clue) => clue.firstSeen ?? 0,
    getSourceKey,
    'value',
  ]);
  if (!preferredClue) return null;
  if (isHexName(preferredClue.value) && clues.some((clue) => clue.kind === 'model')) return null;
  return { name: preferredClue.value, sourceKey: getSourceKey(preferredClue) };
}

/**
 * Selects among a device's stored `clues`. The timeout is measured on `previousClues`, the clues
 * before this scan, so one silent scan never changes the name, however far apart scans are.
 */
export function selectStoredName(
  clues: DeviceClue[],
  previousClues: DeviceClue[],
): SelectedName | null {
  const lastNamedAt = Math.max(...previousClues.filter(isNameClue).map((clue) => clue.lastSeen));
  const isExpired = (clue: DeviceClue) =>
    isNameClue(clue) && lastNamedAt - clue.lastSeen > SILENT_SOURCE_TIMEOUT_MS;
  const currentClues = listCurrentClues(clues);
  const recentName = selectName(currentClues.filter((clue) => !isExpired(clue)));
  return recentName && !isHexName(recentName.name) ? recentName : selectName(currentClues);
}

/** Returns distinct names: current ones in display order, then historical ones, newest first. */
export function listNameRecords(device: Device): NameRecord[] {
  const nameClues = orderBy(
    device.clues.filter(isNameClue),
    ['lastSeen', (clue) => Number(isHexName(clue.value)), getSourceRank],
    ['desc', 'asc', 'asc'],
  );
  const getNameKey = (clue: Clue) => clue.value.toLowerCase();
  return uniqBy(nameClues, getNameKey).map((latest) => {
    const equalClues = nameClues.filter((clue) => getNameKey(clue) === getNameKey(latest));
    return {
      name: latest.value,
      source: latest.source,
      firstSeen: Math.min(...equalClues.map((clue) => clue.firstSeen)),
      lastSeen: latest.lastSeen,
      isHistorical: latest.lastSeen < device.lastSeen,
    };
  });
}
