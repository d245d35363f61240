import { buildWifiInfo } from '@dev/fakes/buildHost';

import { updateNetwork } from './updateNetwork';

const FIRST_BSSID = '50:c7:bf:00:00:02';
const SECOND_BSSID = '50:c7:bf:00:00:03';

function applyWifi(network, wifi, observedAt) {
  return updateNetwork({ network, wifi: buildWifiInfo(wifi), observedAt, createId: () => 'home' });
}

describe('updateNetwork', () => {
  const network = applyWifi(null, { ssid: 'Home', bssid: FIRST_BSSID }, 1);

  it('creates a network from the Wi-Fi values', () => {
    expect(network).toMatchObject({
      id: 'home',
      ssid: 'Home',
      subnetCidr: '192.0.2.0/24',
      gatewayIp: '192.0.2.1',
      firstSeen: 1,
      firstCompletedScanAt: null,
    });
  });

  it('keeps stored values that the system withholds', () => {
    const updated = applyWifi(network, { ssid: null, bssid: null, gatewayIp: null }, 2);

    expect(updated).toEqual({ ...network, lastSeen: 2 });
  });

  it('stores each BSSID once, the latest last', () => {
    const roamed = applyWifi(network, { bssid: SECOND_BSSID }, 2);

    const returned = applyWifi(roamed, { bssid: FIRST_BSSID }, 3);

    expect(returned.knownBssids).toEqual([SECOND_BSSID, FIRST_BSSID]);
  });
});
