import type { Clue } from './clue';
import type { WifiInfo } from './wifi';

export type ResponseMethod = 'ping' | 'mdns' | 'netbios' | 'ssdp' | 'tcp' | 'self';

export type PortState = 'open' | 'closed' | 'filtered' | 'inconclusive';

/** What `GET /` returned. */
export interface HttpSummary {
  statusCode: number;
  isHtml: boolean;
  redirectsToHttps: boolean;
}

export interface PortProbeResult {
  port: number;
  state: PortState;
  banner: string | null;
  /** Null unless the port sent an HTTP response. */
  http: HttpSummary | null;
}

/** A host that responded during a scan, or the phone itself (`responseMethod` is `self`). */
export interface DiscoveredHost {
  ip: string;
  responseMethod: ResponseMethod;
  rttMs: number | null;
  clues: Clue[];
  /** One entry for each of `SCAN_PORTS`, in that order. */
  ports: PortProbeResult[];
}

export interface ProbeProgress {
  hostsProbed: number;
  hostsTotal: number;
  /** In order of first response. A host keeps its object identity until its content changes. */
  hosts: DiscoveredHost[];
  /** True when `hosts` have all their ports and clues, and only silent addresses remain. */
  areRespondersComplete: boolean;
}

export interface ProbeRequest {
  wifi: WifiInfo;
  /** Addresses of known devices, which are probed first. */
  knownAddresses: string[];
  signal: AbortSignal;
  /** Called at most every `PROGRESS_INTERVAL_MS`, with an immutable snapshot. */
  onProgress: (progress: ProbeProgress) => void;
}

export interface ProbeResult {
  hostsProbed: number;
  hostsTotal: number;
  hosts: DiscoveredHost[];
  /** Ports that responded for most silent addresses. Their results are `inconclusive`. */
  interceptedPorts: number[];
}

export interface IdentityRequest {
  wifi: WifiInfo;
  addresses: string[];
  signal: AbortSignal;
}

export interface ScanProbe {
  /** Scans the range of `request.wifi`. After an abort it resolves with the partial result. */
  scanNetwork(request: ProbeRequest): Promise<ProbeResult>;
  /** Collects names and identifiers from `request.addresses` only: no sweep, multicast or port scan. */
  identifyHosts(request: IdentityRequest): Promise<DiscoveredHost[]>;
}
