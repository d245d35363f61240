import { findChannel, getFrequencyMhz } from './channels';

it.each([
  [2412, '2.4', 1],
  [2472, '2.4', 13],
  [2484, '2.4', 14],
  [5180, '5', 36],
  [5745, '5', 149],
  [5885, '5', 177],
  [5935, '6', 2],
  [5955, '6', 1],
  [7115, '6', 233],
])('converts between %i MHz and %s GHz channel %i', (frequencyMhz, band, number) => {
  expect(findChannel(frequencyMhz)).toEqual({ band, number });
  expect(getFrequencyMhz({ band, number })).toBe(frequencyMhz);
});

it.each([null, 0, 2413, 2477, 58_320])('finds no channel at %s MHz', (frequencyMhz) => {
  expect(findChannel(frequencyMhz)).toBeNull();
});
