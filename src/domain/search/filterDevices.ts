import type { InventoryEntry } from '@/types/deviceViews';

export const DEVICE_FILTERS = ['all', 'unreviewed', 'trusted', 'inLastScan'] as const;

export type DeviceFilter = (typeof DEVICE_FILTERS)[number];

const PREDICATES: Record<DeviceFilter, (entry: InventoryEntry) => boolean> = {
  all: () => true,
  unreviewed: (entry) => entry.needsReview,
  // With an open identity question, another device may be using the trusted one's address.
  trusted: (entry) => entry.reviewStatus === 'trusted' && !entry.identityUnconfirmed,
  inLastScan: (entry) => entry.inLastScan,
};

export function filterDevices(entries: InventoryEntry[], filter: DeviceFilter): InventoryEntry[] {
  return entries.filter(PREDICATES[filter]);
}
