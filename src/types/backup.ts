import type { DatabaseSummary } from './storage';

export type BackupDefect = 'oversized' | 'foreign' | 'newer' | 'truncated' | 'corrupt';

/** A private copy of a picked file, validated and migrated to the current schema. */
export interface ValidatedBackup {
  path: string;
  summary: DatabaseSummary;
  /** True if it has scans that the current retention period would delete. */
  disablesRetention: boolean;
  /** True if monitoring is on, or the backup has a monitored network. */
  stopsMonitoring: boolean;
}

export type PickBackupOutcome =
  | { kind: 'validated'; backup: ValidatedBackup }
  | { kind: 'rejected'; defect: BackupDefect }
  | { kind: 'cancelled' };

export type ShareBackupOutcome = { kind: 'shared' } | { kind: 'oversized' };

/** A file that cannot be restored. `message` is technical and never displayed. */
export class BackupError extends Error {
  readonly defect: BackupDefect;

  constructor(defect: BackupDefect, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'BackupError';
    this.defect = defect;
  }
}
