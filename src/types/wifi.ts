export type WifiSecurity = 'open' | 'enhancedOpen' | 'wep' | 'personal' | 'enterprise';

/** The Wi-Fi interface. A null value is one that the operating system withholds. */
export interface WifiInfo {
  ip: string;
  prefixLength: number;
  gatewayIp: string | null;
  dnsServers: string[];
  isVpnActive: boolean;
  ssid: string | null;
  /** Lowercase, in the form `aa:bb:cc:dd:ee:ff`. */
  bssid: string | null;
  rssiDbm: number | null;
  frequencyMhz: number | null;
  linkSpeedMbps: number | null;
  security: WifiSecurity | null;
}

export interface NearbyNetwork {
  /** Null for a hidden network. */
  ssid: string | null;
  bssid: string;
  rssiDbm: number;
  /** Frequency of the primary 20 MHz channel. */
  frequencyMhz: number;
  centerFrequencyMhz: number;
  channelWidthMhz: number;
  ageMs: number;
}

/** The transport of the default route. */
export type ConnectionType = 'wifi' | 'cellular' | 'other' | 'none';
