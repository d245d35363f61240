import { Platform } from 'react-native';

import { parseMacAddress } from '@/domain/network/macAddress';
import type { NearbyNetwork, WifiInfo, WifiSecurity } from '@/types/wifi';

import type { NativeNearbyNetwork, NativeWifiInfo } from '../../modules/local-network';

const ANDROID_UNKNOWN_SSID = '<unknown ssid>';
const ANDROID_INVALID_RSSI_DBM = -127;
const UNSPECIFIED_IP = '0.0.0.0';
const BASE_CHANNEL_WIDTH_MHZ = 20;

/** By `WifiInfo.SECURITY_TYPE_*`. */
const ANDROID_SECURITY: Record<number, WifiSecurity> = {
  0: 'open',
  1: 'wep',
  2: 'personal', // PSK
  3: 'enterprise', // EAP
  4: 'personal', // SAE
  5: 'enterprise', // EAP_WPA3_ENTERPRISE_192_BIT
  6: 'enhancedOpen', // OWE
  7: 'personal', // WAPI_PSK
  8: 'enterprise', // WAPI_CERT
  9: 'enterprise', // EAP_WPA3_ENTERPRISE
  11: 'enterprise', // PASSPOINT_R1_R2
  12: 'enterprise', // PASSPOINT_R3
};

/** By `NEHotspotNetworkSecurityType`. */
const IOS_SECURITY: Record<number, WifiSecurity> = {
  0: 'open',
  1: 'wep',
  2: 'personal',
  3: 'enterprise',
};

/** By `ScanResult.CHANNEL_WIDTH_*`. Index 4 is 80+80 MHz, reported as its primary segment. */
const CHANNEL_WIDTHS_MHZ = [20, 40, 80, 160, 80, 320];

function parseSsid({ ssid }: NativeWifiInfo): string | null {
  if (!ssid || ssid === ANDROID_UNKNOWN_SSID) return null;
  // Android encloses the name in double quotes.
  return Platform.OS === 'android' ? ssid.replace(/^"|"$/g, '') : ssid;
}

function parseBssid({ bssid }: NativeWifiInfo): string | null {
  if (!bssid) return null;
  // iOS omits the leading zero of each octet.
  const octets = bssid.split(':').map((octet) => octet.padStart(2, '0'));
  return parseMacAddress(octets.join(':'));
}

function parseSecurity({ securityType }: NativeWifiInfo): WifiSecurity | null {
  if (typeof securityType !== 'number') return null;
  const securityByType = Platform.OS === 'android' ? ANDROID_SECURITY : IOS_SECURITY;
  return securityByType[securityType] ?? null;
}

/** Android reports an unknown measurement as a value at or below `lowerBound`. */
function parseMeasurement(value: number | null | undefined, lowerBound: number): number | null {
  return typeof value === 'number' && value > lowerBound ? value : null;
}

export function convertWifiInfo(info: NativeWifiInfo): WifiInfo {
  return {
    ip: info.ip,
    prefixLength: info.prefixLength,
    gatewayIp: info.gatewayIp && info.gatewayIp !== UNSPECIFIED_IP ? info.gatewayIp : null,
    dnsServers: info.dnsServers,
    isVpnActive: info.isVpnActive,
    ssid: parseSsid(info),
    bssid: parseBssid(info),
    rssiDbm: parseMeasurement(info.rssiDbm, ANDROID_INVALID_RSSI_DBM),
    frequencyMhz: parseMeasurement(info.frequencyMhz, 0),
    linkSpeedMbps: parseMeasurement(info.linkSpeedMbps, 0),
    security: parseSecurity(info),
  };
}

export function convertNearbyNetwork(network: NativeNearbyNetwork): NearbyNetwork {
  const channelWidthMhz = CHANNEL_WIDTHS_MHZ[network.channelWidth] ?? BASE_CHANNEL_WIDTH_MHZ;
  // Android defines the center frequency only for bonded channels.
  const hasCenter = channelWidthMhz > BASE_CHANNEL_WIDTH_MHZ && network.centerFrequencyMhz > 0;
  return {
    ssid: network.ssid || null,
    bssid: network.bssid.toLowerCase(),
    rssiDbm: network.rssiDbm,
    frequencyMhz: network.frequencyMhz,
    centerFrequencyMhz: hasCenter ? network.centerFrequencyMhz : network.frequencyMhz,
    channelWidthMhz,
    ageMs: Math.max(0, Math.round(network.ageMs)),
  };
}
