import type { InventoryEntry } from '@/types/deviceViews';

export function buildEntry(overrides: Partial<InventoryEntry> = {}): InventoryEntry {
  const ip = overrides.ip ?? '192.0.2.9';
  return {
    id: ip,
    networkId: 'network',
    customName: null,
    lastKnownName: null,
    nameIsHistorical: false,
    ip,
    addresses: [ip],
    macAddress: null,
    reviewStatus: 'unreviewed',
    note: '',
    identityUnconfirmed: false,
    needsReview: false,
    isThisPhone: false,
    isNew: false,
    inLastScan: true,
    deleted: false,
    deviceType: 'unknown',
    confidence: 'none',
    maker: null,
    model: null,
    firstSeen: 0,
    lastSeen: 0,
    knownNames: [],
    knownAddresses: [ip],
    recordValues: [],
    ...overrides,
  };
}
