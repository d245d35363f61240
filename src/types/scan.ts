import type { MatchMethod } from './device';
import type { PortProbeResult, ResponseMethod } from './probe';
import type { ScoreSummary } from './security';

export type ScanTrigger = 'manual' | 'background';

export type ScanStatus = 'running' | 'completed' | 'cancelled' | 'failed';

export type ScanFailureReason =
  | 'wifiLost'
  | 'subnetChanged'
  | 'appSuspended'
  | 'noResponse'
  /** The process ended while the scan was running. */
  | 'interrupted';

export type ScanHint =
  /** The subnet is larger than a /24, so only the phone's /24 and the gateway were scanned. */
  | 'rangeCapped'
  /** Only the gateway responded, where many devices did before. */
  | 'possibleIsolation'
  | 'portsIntercepted'
  | 'vpnActive';

export interface Scan extends ScoreSummary {
  id: string;
  networkId: string;
  /** The scanned subnet and its gateway. Those of the network change when it is merged. */
  subnetCidr: string;
  gatewayIp: string | null;
  startedAt: number;
  /**
   * The time of the scan's observations, which increases strictly from scan to scan. It equals
   * `startedAt` unless the clock has not passed the previous scan's `observedAt`.
   */
  observedAt: number;
  endedAt: number | null;
  trigger: ScanTrigger;
  status: ScanStatus;
  failureReason: ScanFailureReason | null;
  hints: ScanHint[];
  observationCount: number;
  hostsProbed: number;
  hostsTotal: number;
  /** The version of the rules that scored the scan. A saved scan is never scored again. */
  rulesVersion: number;
}

export type ScanOutcome =
  | { kind: 'saved'; scanId: string; status: ScanStatus }
  | {
      kind: 'notStarted';
      reason: 'noWifi' | 'scanInProgress' | 'localNetworkDenied' | 'accessLocked';
    };

/** One device in one scan; `scanId` and `deviceId` are its key. */
export interface Observation {
  scanId: string;
  deviceId: string;
  ip: string;
  resolvedName: string | null;
  /** Key of the clue source of `resolvedName`. A rename is a new value under an equal key. */
  nameSource: string | null;
  vendorClue: string | null;
  responseMethod: ResponseMethod;
  rttMs: number | null;
  matchMethod: MatchMethod;
  identityUnconfirmed: boolean;
  ports: PortProbeResult[];
}

export type ChangeKind =
  'added' | 'missing' | 'renamed' | 'ipChanged' | 'portOpened' | 'portClosed';

/** `returned` appears in comparisons only and is never stored. */
export interface Change {
  deviceId: string;
  kind: ChangeKind | 'returned';
  /** The earlier address or name; for `portClosed`, the port number. */
  before: string | null;
  /** The later address or name; for `portOpened`, the port number. */
  after: string | null;
}

export interface ChangeEvent extends Change {
  scanId: string;
  kind: ChangeKind;
}
