import type { DeviceSummary } from './deviceViews';
import type { ScanSummary } from './scanViews';
import type { CheckResult } from './security';

export interface CheckEntry extends CheckResult {
  /** The device and its address in the scan. Null for a check of the network. */
  host: { device: DeviceSummary; ip: string } | null;
}

export interface SecurityChecks {
  scan: ScanSummary;
  /** Worst outcome first, then by weight, rule and address. */
  checks: CheckEntry[];
  /** The undeleted gateway, if it responded in the scan. */
  gatewayDeviceId: string | null;
}

export interface CheckGroup extends Pick<CheckResult, 'ruleId' | 'outcome'> {
  checks: CheckEntry[];
}
