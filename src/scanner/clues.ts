import { groupBy, sortBy, uniqBy } from 'es-toolkit';

import { MAX_CLUES_PER_KIND, MAX_TEXT_LENGTH } from '@/config/scan';
import { parseMacAddress } from '@/domain/network/macAddress';
import type { Clue, ClueKind, ClueSource } from '@/types/clue';

const CONTROL_CHARACTERS = /[\u0000-\u0008\u000e-\u001f\u007f-\u009f]/g;
const BIDIRECTIONAL_AND_ZERO_WIDTH_CHARACTERS =
  /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const PLACEHOLDER_TEXT = /^(\*|-|unknown|none|null|\(null\)|n\/a)$/i;
const IPV4_ADDRESS_PREFIX = /^\d{1,3}(\.\d{1,3}){3}(\.|$)/;
const PLACEHOLDER_IDENTIFIER = /^([0:-]*|[f:-]*)$/;
const MIN_IDENTIFIER_LENGTH = 8;

type RawValue = string | null | undefined;

export type RawClueValues = Partial<Record<ClueKind, RawValue | RawValue[]>>;

/** A UTF-8 decoder substitutes U+FFFD for the bytes of another encoding. */
export function hasDecodingError(text: string): boolean {
  return text.includes('\ufffd');
}

/** Returns one line of at most `MAX_TEXT_LENGTH` code points, without control characters. */
function sanitizeText(text: string): string {
  const line = text
    .replace(CONTROL_CHARACTERS, '')
    .replace(BIDIRECTIONAL_AND_ZERO_WIDTH_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
  return [...line].slice(0, MAX_TEXT_LENGTH).join('').trim();
}

function normalizeIdentifier(text: string): string | null {
  const identifier = text.toLowerCase().replace(/^(urn:)?uuid:\s*/, '');
  const isUsable =
    identifier.length >= MIN_IDENTIFIER_LENGTH && !PLACEHOLDER_IDENTIFIER.test(identifier);
  return isUsable ? identifier : null;
}

function normalizeValue(kind: ClueKind, text: string): string | null {
  switch (kind) {
    case 'macAddress':
      return parseMacAddress(text);
    case 'stableId':
      return normalizeIdentifier(text);
    case 'hostname':
      return IPV4_ADDRESS_PREFIX.test(text) ? null : text.replace(/ ?\..*/, '');
    case 'friendlyName':
      return IPV4_ADDRESS_PREFIX.test(text) ? null : text;
    default:
      return text;
  }
}

/** Sanitizes and normalizes `values`, omitting empty, invalid and placeholder ones. */
export function createClues(
  source: ClueSource,
  values: RawClueValues,
  serviceType: string | null = null,
): Clue[] {
  return (Object.keys(values) as ClueKind[]).flatMap((kind) =>
    [values[kind]].flat().flatMap((rawValue) => {
      const value = normalizeValue(kind, sanitizeText(rawValue ?? ''));
      const isUsable = value && !PLACEHOLDER_TEXT.test(value) && !hasDecodingError(value);
      return isUsable ? [{ source, serviceType, kind, value }] : [];
    }),
  );
}

function getClueKey({ source, kind, serviceType, value }: Clue): string {
  return [source, kind, serviceType, value].join('\n');
}

/** Deduplicates, sorts and caps `clues`. The result does not depend on their order. */
export function canonicalizeClues(clues: Clue[]): Clue[] {
  const sortedClues = sortBy(uniqBy(clues, getClueKey), [getClueKey]);
  const groups = groupBy(sortedClues, ({ source, kind }) => `${source} ${kind}`);
  return Object.values(groups).flatMap((group) => group.slice(0, MAX_CLUES_PER_KIND));
}
