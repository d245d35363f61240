import type { ClueSource } from './clue';
import type {
  AddressInterval,
  DeviceClue,
  MatchMethod,
  ReviewStatus,
  SeenInterval,
} from './device';
import type { DeviceType, Estimate, Identification } from './identification';
import type { PortProbeResult } from './probe';
import type { Observation, ScanStatus, ScanTrigger } from './scan';
import type { CheckResult } from './security';

/** A device as lists show it, with its merged records combined and the user's type applied. */
export interface DeviceSummary extends Estimate, SeenInterval {
  id: string;
  networkId: string;
  customName: string | null;
  lastKnownName: string | null;
  nameIsHistorical: boolean;
  /** The latest address. */
  ip: string;
  /** `ip`, then the other addresses on which merged records responded in the same scan. */
  addresses: string[];
  macAddress: string | null;
  reviewStatus: ReviewStatus;
  note: string;
  identityUnconfirmed: boolean;
  /** Unreviewed, or with an open identity question. Never true for this phone. */
  needsReview: boolean;
  isThisPhone: boolean;
  /** First seen in the network's latest scan, after its first completed scan. */
  isNew: boolean;
  /** Seen in the latest completed scan or in a later partial one. */
  inLastScan: boolean;
  /** True only inside old scans, which keep their deleted devices. */
  deleted: boolean;
}

export interface InventoryEntry extends DeviceSummary {
  /** Every name that the device has reported, for search. */
  knownNames: string[];
  /** Every address that the device has used, for search. */
  knownAddresses: string[];
  /** Each record's own values, of which a merged device displays only one, for search. */
  recordValues: Pick<DeviceSummary, 'customName' | 'macAddress' | 'note'>[];
}

export interface NameRecord extends SeenInterval {
  name: string;
  source: ClueSource;
  /** True if the latest observation did not report it. */
  isHistorical: boolean;
}

export interface PresenceEntry {
  scanId: string;
  startedAt: number;
  isPresent: boolean;
}

export interface MergeSuggestion {
  device: DeviceSummary;
  reason: 'sameAddress' | 'sameName';
}

export interface DeviceDetail extends DeviceSummary {
  customType: DeviceType | null;
  /** The automatic estimate, regardless of `customType`. */
  identification: Identification;
  matchMethod: MatchMethod;
  /** Distinct names, current ones first. */
  names: NameRecord[];
  ipHistory: AddressInterval[];
  clues: DeviceClue[];
  ports: PortProbeResult[];
  /** Worst outcome first. Empty for this phone. */
  checks: CheckResult[];
  /** Up to 30 of the latest completed scans since `firstSeen`, oldest first. */
  presence: PresenceEntry[];
  observationCount: number;
  /** The records that the user merged into this device. */
  mergedRecords: DeviceSummary[];
  mergeSuggestions: MergeSuggestion[];
}

export interface ObservationEntry extends Observation {
  /** The scan's `startedAt`, which History shows too. */
  observedAt: number;
  scanStatus: ScanStatus;
  scanTrigger: ScanTrigger;
}
