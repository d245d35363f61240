import { Platform } from 'react-native';

import { buildNativeWifiInfo } from './testing/localNetworkMock';
import { convertNearbyNetwork, convertWifiInfo } from './wifiConversion';

describe('convertWifiInfo', () => {
  const convertFields = (fields) => convertWifiInfo(buildNativeWifiInfo(fields));

  it('returns null for each omitted value', () => {
    expect(convertFields({})).toEqual({
      ...buildNativeWifiInfo(),
      gatewayIp: null,
      ssid: null,
      bssid: null,
      rssiDbm: null,
      frequencyMhz: null,
      linkSpeedMbps: null,
      security: null,
    });
  });

  it('keeps reported values', () => {
    const fields = { gatewayIp: '192.0.2.1', rssiDbm: -42, frequencyMhz: 2437, linkSpeedMbps: 144 };

    expect(convertFields(fields)).toMatchObject(fields);
  });

  it.each([
    ['ssid', '<unknown ssid>'],
    ['bssid', '02:00:00:00:00:00'],
    ['gatewayIp', '0.0.0.0'],
    ['rssiDbm', -127],
    ['frequencyMhz', -1],
    ['linkSpeedMbps', -1],
  ])('returns null for the %s placeholder %s', (fieldName, placeholder) => {
    expect(convertFields({ [fieldName]: placeholder })[fieldName]).toBeNull();
  });

  it('removes only the quotes that Android adds to the SSID', () => {
    const ssid = Platform.OS === 'android' ? '""Home""' : '"Home"';

    expect(convertFields({ ssid }).ssid).toBe('"Home"');
  });

  it('restores the leading zeros of a BSSID', () => {
    expect(convertFields({ bssid: '0:1A:2b:3:4d:e' }).bssid).toBe('00:1a:2b:03:4d:0e');
  });

  it.each([
    [-1, null],
    [0, 'open'],
    [1, 'wep'],
    [2, 'personal'],
    [3, 'enterprise'],
    [4, Platform.OS === 'android' ? 'personal' : null],
  ])('converts securityType %d to %s', (securityType, expected) => {
    expect(convertFields({ securityType }).security).toBe(expected);
  });
});

describe('convertNearbyNetwork', () => {
  const network = {
    ssid: 'Home',
    bssid: '00:1a:2b:03:4d:0e',
    rssiDbm: -60,
    frequencyMhz: 5180,
    centerFrequencyMhz: 5210,
    channelWidth: 2,
    ageMs: 1500,
  };

  it('converts the width of a bonded channel to MHz', () => {
    const converted = convertNearbyNetwork(network);

    expect(converted).toMatchObject({ channelWidthMhz: 80, centerFrequencyMhz: 5210 });
  });

  it('centers a 20 MHz channel on its primary frequency', () => {
    const converted = convertNearbyNetwork({ ...network, channelWidth: 0, centerFrequencyMhz: 0 });

    expect(converted).toMatchObject({ channelWidthMhz: 20, centerFrequencyMhz: 5180 });
  });

  it('returns a null ssid for a hidden network', () => {
    expect(convertNearbyNetwork({ ...network, ssid: '' }).ssid).toBeNull();
  });
});
