import type { Clue, ClueKind } from '@/types/clue';
import type { DeviceType, IdentificationInput } from '@/types/identification';

import { estimateType } from './estimateType';
import { matchRules } from './matchRules';

const SINGLE_VALUE_KINDS: ClueKind[] = [
  'hostname',
  'friendlyName',
  'model',
  'manufacturer',
  'vendor',
];

const PRINT_SERVICE = /^_(ipps?|pdl-datastream|printer|uscans?|scanner)\._tcp$/;
const PRINT_SERVER_TYPES: DeviceType[] = ['computer', 'storage', 'router'];
/** CUPS names a shared queue "printer @ host". */
const SHARED_QUEUE_SEPARATOR = ' @ ';

const APPLE_ONLY_SERVICE = /^_(companion-link|apple-mobdev2|rdlink)\._tcp$/;
const FILE_SERVICE = /^_(smb|afpovertcp|adisk)\._tcp$/;
const SMB_PORT = 445;

export function isSameSource(left: Clue, right: Clue): boolean {
  return left.source === right.source && left.serviceType === right.serviceType;
}

function hasService(clues: Clue[], pattern: RegExp): boolean {
  return clues.some((clue) => isFromService(clue, pattern));
}

function isFromService(clue: Clue, pattern: RegExp): boolean {
  const serviceType = clue.kind === 'service' ? clue.value : clue.serviceType;
  return serviceType !== null && pattern.test(serviceType);
}

function omitSupersededValues(clues: Clue[]): Clue[] {
  return clues.filter(
    (clue) =>
      !SINGLE_VALUE_KINDS.includes(clue.kind) ||
      clue === clues.find((other) => other.kind === clue.kind && isSameSource(other, clue)),
  );
}

function isMacModelClaim({ kind, serviceType, value }: Clue): boolean {
  return kind === 'model' && serviceType === '_device-info._tcp' && /^(i?mac|airport)/i.test(value);
}

/** Samba and Netatalk announce any Mac model that gives the icon their owner wants in Finder. */
function omitImitatedMacModel(clues: Clue[], openPorts: number[]): Clue[] {
  if (!clues.some(isMacModelClaim)) return clues;

  const isFileServer = openPorts.includes(SMB_PORT) || hasService(clues, FILE_SERVICE);
  const isApple =
    hasService(clues, APPLE_ONLY_SERVICE) ||
    clues.some(({ kind, value }) => kind === 'vendor' && value === 'Apple');
  return isFileServer && !isApple ? clues.filter((clue) => !isMacModelClaim(clue)) : clues;
}

function omitSharedPrinter(clues: Clue[], openPorts: number[]): Clue[] {
  const printClues = clues.filter((clue) => isFromService(clue, PRINT_SERVICE));
  if (printClues.length === 0) return clues;

  const hostClues = clues.filter((clue) => !printClues.includes(clue));
  const isShared =
    printClues.some((clue) => clue.value.includes(SHARED_QUEUE_SEPARATOR)) ||
    PRINT_SERVER_TYPES.includes(estimateType(matchRules(hostClues, openPorts)).deviceType);
  return isShared ? hostClues : clues;
}

/** Returns the clues that describe the host itself as it is now. `clues` come newest first. */
export function selectClues({ clues, openPorts }: IdentificationInput): Clue[] {
  const currentClues = omitSupersededValues(clues);
  return omitSharedPrinter(omitImitatedMacModel(currentClues, openPorts), openPorts);
}
