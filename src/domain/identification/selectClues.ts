import type { Clue, ClueKind, ClueSource } from '@/types/clue';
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

const APPLE_ONLY_SERVICE = /^_(companion-link|apple-mobdev2|rdlink)\._tcp$/;
const FILE_SERVICE = /^_(smb|afpovertcp|adisk)\._tcp$/;
const SMB_PORT = 445;
const ANDROID_TV_SERVICE = /^_(googlecast|androidtvremote2|amzn-wplay)\._tcp$/;
const NON_APPLE_TV_SOURCES: ClueSource[] = ['upnp', 'netbios', 'ssh'];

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

export function isAppleHost(clues: Clue[]): boolean {
  return (
    hasService(clues, APPLE_ONLY_SERVICE) ||
    clues.some(({ kind, value }) => kind === 'vendor' && value === 'Apple')
  );
}

function isImitatedAppleModel(model: Clue, { clues, openPorts }: IdentificationInput): boolean {
  // Samba and Netatalk announce a Mac model to select an icon in Finder.
  if (model.serviceType === '_device-info._tcp' && /^(i?mac|airport)/i.test(model.value)) {
    const isFileServer = openPorts.includes(SMB_PORT) || hasService(clues, FILE_SERVICE);
    return isFileServer && !isAppleHost(clues);
  }
  // AirPlay receiver programs announce an Apple TV, which uses no UPnP, NetBIOS, SSH or Cast.
  return (
    model.value.startsWith('AppleTV') &&
    (clues.some((clue) => NON_APPLE_TV_SOURCES.includes(clue.source)) ||
      hasService(clues, ANDROID_TV_SERVICE)) &&
    !isAppleHost(clues)
  );
}

function omitSharedPrinter({ clues, openPorts, isGateway }: IdentificationInput): Clue[] {
  const printClues = clues.filter((clue) => isFromService(clue, PRINT_SERVICE));
  if (printClues.length === 0) return clues;

  const hostClues = clues.filter((clue) => !printClues.includes(clue));
  const isShared =
    isGateway ||
    PRINT_SERVER_TYPES.includes(estimateType(matchRules(hostClues, openPorts)).deviceType);
  return isShared ? hostClues : clues;
}

/** Returns the clues that describe the host itself as it is now. `input.clues` come newest first. */
export function selectClues(input: IdentificationInput): Clue[] {
  const clues = omitSupersededValues(input.clues).filter(
    (clue) => clue.kind !== 'model' || !isImitatedAppleModel(clue, input),
  );
  return omitSharedPrinter({ ...input, clues });
}
