import { sumBy } from 'es-toolkit';

import type { AccessPoint, ChannelSurvey, WifiBand, WifiChannel } from '@/types/toolResult';

import { filterByBand, getFrequencyRange } from './accessPoints';
import { getFrequencyMhz } from './channels';

const HALF_CHANNEL_WIDTH_MHZ = 10;
const NOISE_FLOOR_DBM = -100;

/** Non-overlapping channels that need no radar detection and are permitted in most countries. */
export const COMMON_CHANNELS: Record<WifiBand, number[]> = {
  '2.4': [1, 6, 11],
  '5': [36, 40, 44, 48],
  '6': [5, 21, 37, 53, 69, 85],
};

/** Not permitted everywhere, so these are candidates only where an access point uses one. */
const REGIONAL_CHANNELS: Record<WifiBand, number[]> = {
  '2.4': [],
  '5': [149, 153, 157, 161],
  '6': [101, 117, 133, 149, 165, 181, 197, 213, 229],
};

/** Sums each access point's overlap with `channel`, weighted by its signal above the noise floor. */
function calculateLoad(channel: WifiChannel, accessPoints: AccessPoint[]): number {
  const frequencyMhz = getFrequencyMhz(channel);
  return sumBy(accessPoints, (accessPoint) => {
    const [lowMhz, highMhz] = getFrequencyRange(accessPoint);
    const overlapMhz =
      Math.min(highMhz, frequencyMhz + HALF_CHANNEL_WIDTH_MHZ) -
      Math.max(lowMhz, frequencyMhz - HALF_CHANNEL_WIDTH_MHZ);
    return Math.max(overlapMhz, 0) * Math.max(accessPoint.rssiDbm - NOISE_FLOOR_DBM, 1);
  });
}

/** Ignores the user's own access points. The current channel wins a tie. */
export function findLeastBusyChannel(survey: ChannelSurvey, band: WifiBand): number {
  const accessPoints = filterByBand(survey, band);
  const otherAccessPoints = accessPoints.filter(({ relation }) => relation === 'other');
  const hasRegionalChannels = accessPoints.some(({ channel }) =>
    REGIONAL_CHANNELS[band].includes(channel.number),
  );
  const candidates = [
    ...(survey.currentChannel?.band === band ? [survey.currentChannel.number] : []),
    ...COMMON_CHANNELS[band],
    ...(hasRegionalChannels ? REGIONAL_CHANNELS[band] : []),
  ];
  const getLoad = (number: number) => calculateLoad({ band, number }, otherAccessPoints);
  return candidates.reduce((best, number) => (getLoad(number) < getLoad(best) ? number : best));
}
