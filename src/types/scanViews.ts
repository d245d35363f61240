import type { DeviceSummary } from './deviceViews';
import type { Network } from './network';
import type { Change, Observation, Scan } from './scan';

export interface DeviceCounts {
  deviceCount: number;
  reviewCount: number;
}

export interface NetworkSummary extends Network, DeviceCounts {}

export interface ScanSummary extends Scan {
  /** `customName`, else `ssid`, else null. */
  networkName: string | null;
  deviceCount: number;
  /** Zero up to and including the network's first completed scan. */
  newDeviceCount: number;
}

/** `deviceId` is the id of `device`, also for a change of one of its merged records. */
export interface ChangeEntry extends Change {
  device: DeviceSummary;
}

export type ScanBadge = 'new' | 'changed' | 'missing';

export interface ScanResultEntry {
  device: DeviceSummary;
  /** The observed address; for a missing device, its previous one. */
  ip: string;
  /** Null for a missing device. */
  observation: Observation | null;
  badge: ScanBadge | null;
}

export interface ScanResult {
  scan: ScanSummary;
  network: Network;
  /** One for each observation and missing device: new, changed, unchanged, missing, each by address. */
  entries: ScanResultEntry[];
  /** The stored events. Empty up to and including the network's first completed scan. */
  changes: ChangeEntry[];
  /** The previous completed scan that still exists. */
  previousScan: ScanSummary | null;
}

export interface ScanComparison {
  before: ScanSummary;
  after: ScanSummary;
  changes: ChangeEntry[];
}

export interface RecentChange extends ChangeEntry {
  scanId: string;
  occurredAt: number;
}

export interface NetworkOverview {
  network: NetworkSummary;
  lastScan: ScanSummary | null;
  /** The newest event of each of up to 5 devices. */
  recentChanges: RecentChange[];
}
