import type { Settings } from './settings';

/** Null keeps scans forever. */
export type RetentionDays = Settings['retentionDays'];

export interface DatabaseSummary {
  sizeBytes: number;
  networkCount: number;
  monitoredNetworkCount: number;
  /** Merged records count once, and deleted ones do not count. */
  deviceCount: number;
  scanCount: number;
  toolResultCount: number;
  oldestScanAt: number | null;
  newestScanAt: number | null;
}

export interface StorageUsage {
  database: DatabaseSummary;
  exportBytes: number;
}
