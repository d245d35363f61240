/** Times here and in the other entities are milliseconds since the Unix epoch. */
export interface Network {
  id: string;
  ssid: string | null;
  /** The latest of `knownBssids`. */
  bssid: string | null;
  knownBssids: string[];
  gatewayIp: string | null;
  subnetCidr: string;
  customName: string | null;
  firstSeen: number;
  lastSeen: number;
  /** `observedAt` of the first completed scan. Devices first seen up to then are not new. */
  firstCompletedScanAt: number | null;
  /** `observedAt` of the latest completed scan. Devices last seen before then are absent. */
  lastCompletedScanAt: number | null;
  /** MAC addresses, identifiers and hostnames that two hosts reported in one scan. */
  sharedValues: string[];
  isMonitored: boolean;
}
