import { SCAN_PORTS } from '@/config/scan';
import type { Clue, ClueKind, ClueSource } from '@/types/clue';
import type { DiscoveredHost, PortProbeResult, PortState } from '@/types/probe';
import type { WifiInfo } from '@/types/wifi';

type OpenPort = number | (Partial<PortProbeResult> & { port: number });

export interface HostOptions extends Partial<Omit<DiscoveredHost, 'ports'>> {
  ip: string;
  /** Adds an mDNS hostname clue. */
  hostname?: string | null;
  /** Adds a reverse DNS hostname clue. */
  reverseDnsName?: string;
  /** Adds a NetBIOS MAC address clue. */
  macAddress?: string;
  /** Adds a UPnP identifier clue. */
  stableId?: string;
  /** Adds a UPnP model clue. */
  model?: string;
  openPorts?: OpenPort[];
  otherPortState?: PortState;
}

export function buildClue(
  source: ClueSource,
  kind: ClueKind,
  value: string,
  serviceType: string | null = null,
): Clue {
  return { source, serviceType, kind, value };
}

export function buildPorts(
  openPorts: OpenPort[] = [],
  otherPortState: PortState = 'closed',
): PortProbeResult[] {
  const openResults = openPorts.map((open) => (typeof open === 'number' ? { port: open } : open));
  return SCAN_PORTS.map((port) => {
    const openResult = openResults.find((result) => result.port === port);
    const state = openResult ? 'open' : otherPortState;
    return { port, state, banner: null, http: null, ...openResult };
  });
}

export function buildHost(options: HostOptions): DiscoveredHost {
  const { ip, responseMethod = 'ping', rttMs = 4 } = options;
  const clues = [...(options.clues ?? [])];
  if (options.hostname) clues.push(buildClue('mdns', 'hostname', options.hostname));
  if (options.reverseDnsName)
    clues.push(buildClue('reverseDns', 'hostname', options.reverseDnsName));
  if (options.macAddress) clues.push(buildClue('netbios', 'macAddress', options.macAddress));
  if (options.stableId) clues.push(buildClue('upnp', 'stableId', options.stableId));
  if (options.model) clues.push(buildClue('upnp', 'model', options.model));
  const ports = buildPorts(options.openPorts, options.otherPortState);
  return { ip, responseMethod, rttMs, clues, ports };
}

export function buildWifiInfo(overrides: Partial<WifiInfo> = {}): WifiInfo {
  return {
    ip: '192.0.2.100',
    prefixLength: 24,
    gatewayIp: '192.0.2.1',
    dnsServers: ['192.0.2.1'],
    isVpnActive: false,
    ssid: 'Maple Street',
    bssid: '50:c7:bf:00:00:02',
    rssiDbm: -42,
    frequencyMhz: 2437,
    linkSpeedMbps: 144,
    security: 'personal',
    ...overrides,
  };
}
