import type { Clue, ClueKind } from '@/types/clue';

import { getSourceKey, isValidClue } from './clues';
import { isGenericName, normalizeHostname } from './hostnames';

export interface SourcedValue {
  sourceKey: string;
  value: string;
}

interface NameValue extends SourcedValue {
  isGeneric: boolean;
}

/** The normalized values by which a host or a device is matched. */
export interface Evidence {
  macAddresses: SourcedValue[];
  stableIds: SourcedValue[];
  models: SourcedValue[];
  friendlyNames: NameValue[];
  selfReportedHostnames: NameValue[];
  reverseDnsHostnames: NameValue[];
}

function normalizeClue(clue: Clue): SourcedValue {
  const value = clue.kind === 'hostname' ? normalizeHostname(clue.value) : clue.value.toLowerCase();
  return { sourceKey: getSourceKey(clue), value };
}

/** Superseded identifiers still count; superseded names do not. */
export function extractEvidence(
  clues: (Clue & { isSuperseded?: boolean })[],
  sharedValues: ReadonlySet<string> = new Set(),
): Evidence {
  const listClues = (kind: ClueKind) =>
    clues.filter((clue) => clue.kind === kind && isValidClue(clue));
  const listIdentifiers = (kind: ClueKind) =>
    listClues(kind)
      .map(normalizeClue)
      .filter(({ value }) => !sharedValues.has(value));

  const models = listClues('model').map(normalizeClue);
  const listNames = (nameClues: typeof clues) =>
    nameClues
      .filter((clue) => !clue.isSuperseded)
      .map(normalizeClue)
      .map(({ sourceKey, value }) => {
        const isGeneric = sharedValues.has(value) || isGenericName(value, listValues(models));
        return { sourceKey, value, isGeneric };
      });

  const hostnameClues = listClues('hostname');
  return {
    macAddresses: listIdentifiers('macAddress'),
    stableIds: listIdentifiers('stableId'),
    models,
    friendlyNames: listNames(listClues('friendlyName')),
    selfReportedHostnames: listNames(hostnameClues.filter((clue) => clue.source !== 'reverseDns')),
    reverseDnsHostnames: listNames(hostnameClues.filter((clue) => clue.source === 'reverseDns')),
  };
}

export function listValues(entries: SourcedValue[]): string[] {
  return entries.map((entry) => entry.value);
}

export function listNonGenericValues(names: NameValue[]): string[] {
  return listValues(names.filter((name) => !name.isGeneric));
}

export function listIdentifierValues(evidence: Evidence): string[] {
  return listValues([...evidence.macAddresses, ...evidence.stableIds]);
}

export function listHostnames(evidence: Evidence): NameValue[] {
  return [...evidence.selfReportedHostnames, ...evidence.reverseDnsHostnames];
}

/** Reverse DNS can be stale, so it is compared only when neither side reports its own hostname. */
export function selectHostnameField(
  left: Evidence,
  right: Evidence,
): 'selfReportedHostnames' | 'reverseDnsHostnames' {
  const isSelfReported = [left, right].some(
    (evidence) => evidence.selfReportedHostnames.length > 0,
  );
  return isSelfReported ? 'selfReportedHostnames' : 'reverseDnsHostnames';
}
