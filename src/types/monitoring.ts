import { z } from 'zod';

import type { Network } from './network';
import type { ScanSummary } from './scanViews';
import type { WifiInfo } from './wifi';

export const INTERVAL_HOUR_COUNTS = [1, 3, 6, 12, 24] as const;

export type IntervalHours = (typeof INTERVAL_HOUR_COUNTS)[number];

export interface BackgroundScheduler {
  /** Null while the task is not registered. */
  getIntervalHours(): Promise<number | null>;
  /** Replaces any earlier registration, which restarts the system's timer. */
  registerTask(intervalHours: number): Promise<void>;
  unregisterTask(): Promise<void>;
}

const backgroundOutcomeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('saved'), scanId: z.string() }),
  z.object({
    kind: z.literal('notStarted'),
    reason: z.enum([
      'noWifi',
      'otherNetwork',
      'accessLocked',
      'scanInProgress',
      'localNetworkDenied',
      'aborted',
    ]),
  }),
  z.object({ kind: z.literal('error') }),
]);

export type BackgroundOutcome = z.infer<typeof backgroundOutcomeSchema>;

export const backgroundRunSchema = z.object({
  startedAt: z.number(),
  outcome: backgroundOutcomeSchema,
});

export type BackgroundRun = z.infer<typeof backgroundRunSchema>;

/** A Wi-Fi connection that is known to be the stored network `networkId`. */
export interface ConfirmedWifi extends WifiInfo {
  networkId: string;
}

/** Why there is no network that turning monitoring on could choose. */
export type StartBlocker = 'noWifi' | 'notScanned';

export interface MonitoringNetwork extends Network {
  /** False if a background run, which has no BSSID, can never confirm the network. */
  isRecognizable: boolean;
}

export interface MonitoringStatus {
  isEnabled: boolean;
  intervalHours: IntervalHours;
  isAccessLocked: boolean;
  startBlocker: StartBlocker | null;
  /** Every stored network, most recently seen first. */
  networks: MonitoringNetwork[];
  lastRun: BackgroundRun | null;
  /** The scan that `lastRun` saved, unless it has been deleted. */
  lastRunScan: ScanSummary | null;
}
