import { isPrivateMacAddress } from '@/domain/network/macAddress';
import type { Clue } from '@/types/clue';

import { lookUpVendor, type VendorTable } from './vendorTable';

/** An inline `require` defers the table until the first lookup; the module system caches it. */
function loadVendorTable(): VendorTable {
  return require('../../../assets/data/vendorTable.json');
}

/** Returns the vendor of the first registered, globally administered MAC address in `clues`. */
export function findVendorClue(clues: Clue[]): Clue | null {
  for (const { kind, value } of clues) {
    if (kind !== 'macAddress' || isPrivateMacAddress(value)) continue;
    const vendor = lookUpVendor(loadVendorTable(), value);
    if (vendor) return { source: 'oui', serviceType: null, kind: 'vendor', value: vendor };
  }
  return null;
}
