import { getSubnetCidr } from '@/domain/network/ipAddress';
import type { Network } from '@/types/network';
import type { WifiInfo } from '@/types/wifi';

const MAX_KNOWN_BSSIDS = 64;

interface UpdateNetworkInput {
  /** Null creates a network. */
  network: Network | null;
  wifi: WifiInfo;
  observedAt: number;
  createId: () => string;
}

function appendBssid(knownBssids: string[], bssid: string | null): string[] {
  if (bssid === null) return knownBssids;
  return [...knownBssids.filter((known) => known !== bssid), bssid].slice(-MAX_KNOWN_BSSIDS);
}

/** A value that `wifi` withholds keeps its stored value. */
export function updateNetwork({
  network,
  wifi,
  observedAt,
  createId,
}: UpdateNetworkInput): Network {
  const stored: Network = network ?? {
    id: createId(),
    ssid: null,
    bssid: null,
    knownBssids: [],
    gatewayIp: null,
    subnetCidr: getSubnetCidr(wifi),
    customName: null,
    firstSeen: observedAt,
    lastSeen: observedAt,
    firstCompletedScanAt: null,
    lastCompletedScanAt: null,
    sharedValues: [],
    isMonitored: false,
  };
  return {
    ...stored,
    ssid: wifi.ssid ?? stored.ssid,
    bssid: wifi.bssid ?? stored.bssid,
    knownBssids: appendBssid(stored.knownBssids, wifi.bssid),
    gatewayIp: wifi.gatewayIp ?? stored.gatewayIp,
    lastSeen: observedAt,
  };
}
