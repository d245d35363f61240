import { deburr, sortBy } from 'es-toolkit';

import { convertIpToNumber } from '@/domain/network/ipAddress';
import { formatDeviceName } from '@/i18n/deviceText';
import type { InventoryEntry } from '@/types/deviceViews';

export const DEVICE_SORT_ORDERS = ['ip', 'name', 'lastSeen'] as const;

export type DeviceSortOrder = (typeof DEVICE_SORT_ORDERS)[number];

const PADDED_NUMBER_LENGTH = 10;

/**
 * Ignores case and accents, and puts "Plug 2" before "Plug 10". `Intl.Collator` would do the same,
 * but Hermes calls into the platform for each comparison.
 */
function getNameSortKey(entry: InventoryEntry): string {
  return deburr(formatDeviceName(entry).toLowerCase()).replace(/\d+/g, (digits) =>
    digits.padStart(PADDED_NUMBER_LENGTH, '0'),
  );
}

const SORT_KEYS: Record<DeviceSortOrder, (entry: InventoryEntry) => string | number> = {
  ip: (entry) => convertIpToNumber(entry.ip),
  name: getNameSortKey,
  lastSeen: (entry) => -entry.lastSeen,
};

/** Returns a sorted copy. `lastSeen` puts the most recent first; ties are in address order. */
export function sortDevices(entries: InventoryEntry[], order: DeviceSortOrder): InventoryEntry[] {
  const keyedEntries = entries.map((entry) => ({
    entry,
    key: SORT_KEYS[order](entry),
    address: convertIpToNumber(entry.ip),
  }));
  return sortBy(keyedEntries, ['key', 'address']).map(({ entry }) => entry);
}
