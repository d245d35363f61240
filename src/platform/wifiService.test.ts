import * as Network from 'expo-network';
import { Platform } from 'react-native';

import { emitNativeEvent, LocalNetwork, resetLocalNetwork } from './testing/localNetworkMock';
import { wifiService } from './wifiService';

jest.mock('../../modules/local-network', () => jest.requireActual('./testing/localNetworkMock'));
jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';

beforeEach(() => {
  resetLocalNetwork();
  Network.addNetworkStateListener.mockImplementation((listener) =>
    LocalNetwork.addListener('onNetworkStateChanged', listener),
  );
});

it('returns null information without Wi-Fi', async () => {
  LocalNetwork.getWifiInfo.mockResolvedValue(null);

  expect(await wifiService.getWifiInfo()).toBeNull();
});

it('lists nearby networks only on Android', async () => {
  LocalNetwork.getNearbyNetworks.mockResolvedValue([]);

  expect(await wifiService.getNearbyNetworks()).toEqual(isAndroid ? [] : null);
});

it.each([
  ['WIFI', 'wifi'],
  ['CELLULAR', 'cellular'],
  ['NONE', 'none'],
  ['VPN', 'other'],
])('converts the connection type %s to %s', async (type, expected) => {
  Network.getNetworkStateAsync.mockResolvedValue({ type });

  expect(await wifiService.getConnectionType()).toBe(expected);
});

it.each(['onWifiChange', 'onNetworkStateChanged'])('reports %s until unsubscribed', (eventName) => {
  const listener = jest.fn();
  const unsubscribe = wifiService.addChangeListener(listener);

  emitNativeEvent(eventName);
  unsubscribe();
  emitNativeEvent(eventName);

  expect(listener).toHaveBeenCalledTimes(1);
});

describe('withWifiRoute', () => {
  const expectedCallCount = isAndroid ? 1 : 0;

  it('binds before the operation, on Android only', async () => {
    const bindCount = await wifiService.withWifiRoute(
      async () => LocalNetwork.bindToWifi.mock.calls.length,
    );

    expect(bindCount).toBe(expectedCallCount);
  });

  it('runs the operation when the binding is refused', async () => {
    LocalNetwork.bindToWifi.mockResolvedValue(false);

    expect(await wifiService.withWifiRoute(async () => 'result')).toBe('result');
  });

  it('releases the binding when the operation rejects', async () => {
    const result = wifiService.withWifiRoute(() => Promise.reject(new Error('scan failed')));

    await expect(result).rejects.toThrow('scan failed');
    expect(LocalNetwork.unbindFromWifi).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('keeps the binding until the last overlapping operation ends', async () => {
    const earlyUnbindCount = await wifiService.withWifiRoute(async () => {
      await wifiService.withWifiRoute(async () => {});
      return LocalNetwork.unbindFromWifi.mock.calls.length;
    });

    expect(earlyUnbindCount).toBe(0);
    expect(LocalNetwork.unbindFromWifi).toHaveBeenCalledTimes(expectedCallCount);
  });
});
