import { orderBy, sortBy, uniqBy } from 'es-toolkit';

import { getInnerOctetDigits } from '@/domain/network/macAddress';
import type { AccessPoint, ChannelSurvey, WifiBand } from '@/types/toolResult';
import type { NearbyNetwork, WifiInfo } from '@/types/wifi';

import { findChannel } from './channels';

function classifyRelation(
  { ssid, bssid }: NearbyNetwork,
  wifi: WifiInfo | null,
): AccessPoint['relation'] {
  if (bssid === wifi?.bssid) return 'connected';
  if (ssid !== null && ssid === wifi?.ssid) return 'own';
  return wifi?.bssid && getInnerOctetDigits(wifi.bssid) === getInnerOctetDigits(bssid)
    ? 'own'
    : 'other';
}

/** Strongest first. */
export function listAccessPoints(networks: NearbyNetwork[], wifi: WifiInfo | null): AccessPoint[] {
  // The system's cache can still list an access point on the channel that it left.
  const latestNetworks = uniqBy(sortBy(networks, ['ageMs']), ({ bssid }) => bssid);
  const accessPoints = latestNetworks.flatMap((network) => {
    const { frequencyMhz, ageMs, ...fields } = network;
    const channel = findChannel(frequencyMhz);
    return channel ? [{ ...fields, channel, relation: classifyRelation(network, wifi) }] : [];
  });
  return orderBy(accessPoints, ['rssiDbm'], ['desc']);
}

export function filterByBand({ accessPoints }: ChannelSurvey, band: WifiBand): AccessPoint[] {
  return accessPoints.filter(({ channel }) => channel.band === band);
}

export function getDefaultBand({ currentChannel, accessPoints }: ChannelSurvey): WifiBand {
  return (currentChannel ?? accessPoints[0]?.channel)?.band ?? '2.4';
}

export function getFrequencyRange({
  centerFrequencyMhz,
  channelWidthMhz,
}: AccessPoint): [number, number] {
  return [centerFrequencyMhz - channelWidthMhz / 2, centerFrequencyMhz + channelWidthMhz / 2];
}
