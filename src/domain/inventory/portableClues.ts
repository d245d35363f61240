import { groupBy } from 'es-toolkit';

import type { Clue } from '@/types/clue';
import type { Device } from '@/types/device';

import { isIdentifierClue, listConfirmedClues } from './clues';

/** Keeps the clues that can be compared across networks. Unrelated routers share a hostname. */
export function filterPortableClues(clues: Clue[], isGateway: boolean): Clue[] {
  return isGateway ? clues.filter(isIdentifierClue) : clues;
}

export function listPortableClues(device: Device): Clue[] {
  return filterPortableClues(listConfirmedClues(device), device.isGateway);
}

/** Returns one list for each device other than this phone; merged records count as one device. */
export function groupPortableClues(devices: Device[]): Clue[][] {
  const records = devices.filter((device) => !device.deleted && !device.isThisPhone);
  const recordsByDevice = groupBy(records, (device) => device.mergedIntoDeviceId ?? device.id);
  return Object.values(recordsByDevice).map((group) => group.flatMap(listPortableClues));
}
