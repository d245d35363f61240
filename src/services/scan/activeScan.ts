import type { Database } from '@/types/database';
import type { ScanOutcome, ScanTrigger } from '@/types/scan';
import type { Services } from '@/types/services';

export interface ActiveScan {
  scanId: string;
  trigger: ScanTrigger;
  /** Settles after the scan is saved. */
  outcome: Promise<ScanOutcome>;
  cancel(): void;
  saveEarlyResults(): Promise<void>;
}

const activeScans = new WeakMap<Database, ActiveScan>();

export function getActiveScan({ database }: Pick<Services, 'database'>): ActiveScan | undefined {
  return activeScans.get(database);
}

/** Makes `scan` the database's active scan until its outcome settles. */
export function trackActiveScan(
  { database }: Pick<Services, 'database'>,
  scan: ActiveScan,
): Promise<ScanOutcome> {
  activeScans.set(database, scan);
  return scan.outcome.finally(() => activeScans.delete(database));
}
