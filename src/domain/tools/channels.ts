import { WIFI_BANDS, type WifiBand, type WifiChannel } from '@/types/toolResult';

const CHANNEL_SPACING_MHZ = 5;

const BAND_PLANS: Record<WifiBand, { baseMhz: number; firstNumber: number; lastNumber: number }> = {
  '2.4': { baseMhz: 2407, firstNumber: 1, lastNumber: 13 },
  '5': { baseMhz: 5000, firstNumber: 32, lastNumber: 177 },
  '6': { baseMhz: 5950, firstNumber: 1, lastNumber: 233 },
};

/** The two channels that are outside their band's numbering formula. */
const IRREGULAR_CHANNELS: { frequencyMhz: number; channel: WifiChannel }[] = [
  { frequencyMhz: 2484, channel: { band: '2.4', number: 14 } },
  { frequencyMhz: 5935, channel: { band: '6', number: 2 } },
];

/** Returns null for a frequency that is no channel of the 2.4, 5 or 6 GHz band. */
export function findChannel(frequencyMhz: number | null): WifiChannel | null {
  if (frequencyMhz === null) return null;
  const irregularEntry = IRREGULAR_CHANNELS.find((entry) => entry.frequencyMhz === frequencyMhz);
  if (irregularEntry) return irregularEntry.channel;

  for (const band of WIFI_BANDS) {
    const { baseMhz, firstNumber, lastNumber } = BAND_PLANS[band];
    const number = (frequencyMhz - baseMhz) / CHANNEL_SPACING_MHZ;
    if (Number.isInteger(number) && number >= firstNumber && number <= lastNumber) {
      return { band, number };
    }
  }
  return null;
}

export function getFrequencyMhz({ band, number }: WifiChannel): number {
  const irregularEntry = IRREGULAR_CHANNELS.find(
    ({ channel }) => channel.band === band && channel.number === number,
  );
  return irregularEntry?.frequencyMhz ?? BAND_PLANS[band].baseMhz + number * CHANNEL_SPACING_MHZ;
}
