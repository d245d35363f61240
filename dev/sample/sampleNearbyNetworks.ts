import type { NearbyNetwork } from '@/types/wifi';

export function buildNearbyNetwork(
  fields: Pick<NearbyNetwork, 'ssid' | 'bssid' | 'rssiDbm' | 'frequencyMhz'> &
    Partial<NearbyNetwork>,
): NearbyNetwork {
  return { centerFrequencyMhz: fields.frequencyMhz, channelWidthMhz: 20, ageMs: 4000, ...fields };
}

const CHANNEL_36 = { frequencyMhz: 5180, centerFrequencyMhz: 5210, channelWidthMhz: 80 };
const CHANNEL_44 = { frequencyMhz: 5220, centerFrequencyMhz: 5230, channelWidthMhz: 40 };
const CHANNEL_100 = { frequencyMhz: 5500, centerFrequencyMhz: 5530, channelWidthMhz: 80 };
const CHANNEL_149 = { frequencyMhz: 5745, centerFrequencyMhz: 5755, channelWidthMhz: 40 };
const CHANNEL_37_6GHZ = { frequencyMhz: 6135, centerFrequencyMhz: 6185, channelWidthMhz: 160 };

/** The first entry is the access point of `buildWifiInfo`. */
export const SAMPLE_NEARBY_NETWORKS = [
  { ssid: 'Maple Street', bssid: '50:c7:bf:00:00:02', rssiDbm: -42, frequencyMhz: 2437 },
  { ssid: 'Flat 2', bssid: '9c:3d:cf:41:7a:12', rssiDbm: -59, frequencyMhz: 2412 },
  { ssid: 'Café', bssid: '74:83:c2:9e:05:31', rssiDbm: -70, frequencyMhz: 2437 },
  {
    ssid: 'DIRECT-7D-HP OfficeJet Pro 9010e',
    bssid: 'fa:b4:6a:12:c8:7d',
    rssiDbm: -78,
    frequencyMhz: 2412,
  },
  { ssid: null, bssid: '3c:a6:2f:d0:66:05', rssiDbm: -86, frequencyMhz: 2462 },
  { ssid: 'Maple Street', bssid: '50:c7:bf:00:00:03', rssiDbm: -51, ...CHANNEL_36 },
  { ssid: 'Flat 2', bssid: '9c:3d:cf:41:7a:15', rssiDbm: -72, ...CHANNEL_44 },
  { ssid: 'Café', bssid: '74:83:c2:9e:05:32', rssiDbm: -80, ...CHANNEL_100 },
  { ssid: 'Number 14', bssid: 'c8:7d:54:2b:19:a4', rssiDbm: -68, ...CHANNEL_149 },
  { ssid: 'Number 14', bssid: 'c8:7d:54:2b:19:a8', rssiDbm: -77, ...CHANNEL_37_6GHZ },
].map(buildNearbyNetwork);
