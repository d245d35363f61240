import type { Clue } from './clue';
import type { DeviceType, Estimate } from './identification';
import type { PortProbeResult } from './probe';

export const REVIEW_STATUSES = ['unreviewed', 'trusted', 'unknown', 'suspicious'] as const;

export type ReviewStatus = (typeof REVIEW_STATUSES)[number];

/** `new` marks a device's first observation. */
export type MatchMethod =
  'new' | 'thisPhone' | 'mac' | 'stableId' | 'ipAndHostname' | 'hostname' | 'ip';

export interface SeenInterval {
  firstSeen: number;
  lastSeen: number;
}

export interface DeviceClue extends Clue, SeenInterval {
  /** False if only unconfirmed matches reported it: it is displayed, and never used for matching. */
  isConfirmed: boolean;
  /** True once its source has reported a new value in its place. */
  isSuperseded?: boolean;
}

export interface AddressInterval extends SeenInterval {
  ip: string;
}

/** The fields of a device that observations write. */
export const OBSERVED_FIELDS = [
  'lastSeen',
  'macAddress',
  'lastKnownName',
  'nameIsHistorical',
  'estimate',
  'isGateway',
  'ip',
  'ipHistory',
  'clues',
  'ports',
  'matchMethod',
] as const;

export type ObservedState = Pick<Device, (typeof OBSERVED_FIELDS)[number]>;

/** An inventory record. It holds everything that matching needs, so it outlives its scans. */
export interface Device extends SeenInterval {
  id: string;
  networkId: string;
  macAddress: string | null;
  customName: string | null;
  lastKnownName: string | null;
  nameIsHistorical: boolean;
  reviewStatus: ReviewStatus;
  note: string;
  deleted: boolean;
  customType: DeviceType | null;
  estimate: Estimate;
  isThisPhone: boolean;
  isGateway: boolean;
  mergedIntoDeviceId: string | null;
  /** Set on a device that the user split from another, so that no merge of the two is suggested. */
  splitFromDeviceId?: string;
  /** The latest address. */
  ip: string;
  /** Newest first. */
  ipHistory: AddressInterval[];
  clues: DeviceClue[];
  /** The latest conclusive result of each port. */
  ports: PortProbeResult[];
  /** The method of the latest observation. */
  matchMethod: MatchMethod;
  /** Time of the first observation that awaits the user's confirmation, or null. */
  unconfirmedSince: number | null;
  /** The state before `unconfirmedSince`, which matching reads and a split restores; else null. */
  confirmedState: ObservedState | null;
  /** True from a confirm or split until the device is missing or shows new evidence. */
  isIdentityAnswered: boolean;
  inLastCompletedScan: boolean;
}
