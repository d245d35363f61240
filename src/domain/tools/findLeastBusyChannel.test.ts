import { buildWifiInfo } from '@dev/fakes/buildHost';
import { buildNearbyNetwork } from '@dev/sample/sampleNearbyNetworks';

import { listAccessPoints } from './accessPoints';
import { findChannel } from './channels';
import { findLeastBusyChannel } from './findLeastBusyChannel';

const WIFI = buildWifiInfo({ ssid: 'Home', bssid: '50:c7:bf:00:00:02', frequencyMhz: 2437 });
const WEAK_ON_1_AND_11 = [
  { frequencyMhz: 2412, rssiDbm: -85 },
  { frequencyMhz: 2462, rssiDbm: -88 },
];

function findChannelAmong(networkFields, band = '2.4') {
  const networks = networkFields.map((fields, index) =>
    buildNearbyNetwork({
      ssid: `Other ${index}`,
      bssid: `00:11:22:0${index}:00:00`,
      rssiDbm: -50,
      ...fields,
    }),
  );
  const survey = {
    accessPoints: listAccessPoints(networks, WIFI),
    currentChannel: findChannel(WIFI.frequencyMhz),
  };
  return findLeastBusyChannel(survey, band);
}

it('selects the channel with the weakest other networks', () => {
  expect(findChannelAmong([...WEAK_ON_1_AND_11, { frequencyMhz: 2437 }])).toBe(11);
});

it.each([
  ['connected access point', { ssid: null, bssid: WIFI.bssid }],
  ['mesh node', { ssid: 'Home' }],
  ['guest network', { ssid: 'Guests', bssid: '56:c7:bf:00:00:04' }],
])('does not count the user’s %s', (_name, fields) => {
  expect(findChannelAmong([...WEAK_ON_1_AND_11, { frequencyMhz: 2437, ...fields }])).toBe(6);
});

it('keeps the current channel in a tie', () => {
  expect(findChannelAmong([{ frequencyMhz: 2462 }])).toBe(6);
});

it('counts a network on channel 3 against channels 1 and 6', () => {
  expect(findChannelAmong([{ frequencyMhz: 2422 }])).toBe(11);
});

it('counts the whole width of a bonded channel', () => {
  expect(
    findChannelAmong([{ frequencyMhz: 5180, centerFrequencyMhz: 5190, channelWidthMhz: 40 }], '5'),
  ).toBe(44);
});

it('selects a regional channel only where an access point uses one', () => {
  const wideNetwork = { frequencyMhz: 5180, centerFrequencyMhz: 5210, channelWidthMhz: 80 };

  expect(findChannelAmong([wideNetwork], '5')).toBe(36);
  expect(findChannelAmong([wideNetwork, { frequencyMhz: 5745 }], '5')).toBe(153);
});
