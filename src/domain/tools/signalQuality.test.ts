import { classifySignal } from './signalQuality';

it.each([
  [-55, 'excellent'],
  [-56, 'good'],
  [-68, 'fair'],
  [-76, 'weak'],
])('classifies %i dBm as %s', (rssiDbm, expected) => {
  expect(classifySignal(rssiDbm)).toBe(expected);
});
