import { uniq } from 'es-toolkit';

import { formatDeviceName } from '@/i18n/deviceText';
import type { InventoryEntry } from '@/types/deviceViews';

import { normalizeSearchText } from './normalizeSearchText';
import { parseMacFragment } from './parseMacFragment';

// Entries are immutable, so each one is normalized once and not on every keystroke.
const searchTextCache = new WeakMap<InventoryEntry, string>();

function buildSearchText(entry: InventoryEntry): string {
  const values = [
    formatDeviceName(entry),
    entry.lastKnownName,
    ...entry.knownNames,
    entry.ip,
    ...entry.addresses,
    ...entry.knownAddresses,
    entry.maker,
    entry.model,
    entry.note,
    ...entry.recordValues.flatMap(({ customName, note }) => [customName, note]),
  ];
  return normalizeSearchText(uniq(values).join('\n'));
}

function getSearchText(entry: InventoryEntry): string {
  const searchText = searchTextCache.get(entry) ?? buildSearchText(entry);
  searchTextCache.set(entry, searchText);
  return searchText;
}

function hasMacFragment(entry: InventoryEntry, macFragment: string | null): boolean {
  if (macFragment === null) return false;
  return [entry, ...entry.recordValues].some(({ macAddress }) => macAddress?.includes(macFragment));
}

/** Returns the entries that match every word of `query`, in their given order. */
export function searchDevices(entries: InventoryEntry[], query: string): InventoryEntry[] {
  const words = query.split(/\s+/).filter(Boolean);
  if (words.length === 0) return entries;

  const terms = words.map((word) => ({
    text: normalizeSearchText(word).trim(),
    macFragment: parseMacFragment(word),
  }));
  const spaceSeparatedMacFragment = parseMacFragment(words.join(':'));

  return entries.filter((entry) => {
    const searchText = getSearchText(entry);
    return (
      hasMacFragment(entry, spaceSeparatedMacFragment) ||
      terms.every(
        (term) => searchText.includes(term.text) || hasMacFragment(entry, term.macFragment),
      )
    );
  });
}
