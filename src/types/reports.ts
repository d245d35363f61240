import type { ScanResult } from './scanViews';
import type { CheckEntry } from './securityViews';

export const REPORT_FORMATS = ['pdf', 'csv'] as const;

export type ReportFormat = (typeof REPORT_FORMATS)[number];

export interface ReportData extends ScanResult {
  checks: CheckEntry[];
  createdAt: number;
}

export type ReportFailureReason = 'scanDeleted' | 'writeFailed' | 'shareFailed';

export type ReportOutcome = { kind: 'shared' } | { kind: 'failed'; reason: ReportFailureReason };
