import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { permissionService } from './permissionService';
import { buildNativeWifiInfo, LocalNetwork } from './testing/localNetworkMock';

jest.mock('../../modules/local-network', () => jest.requireActual('./testing/localNetworkMock'));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const isIos = Platform.OS === 'ios';
const PRECISE = isIos ? 'full' : 'fine';
const APPROXIMATE = isIos ? 'reduced' : 'coarse';
const UNAVAILABLE = isIos ? 'reduced' : 'none';

it.each([
  ['granted', PRECISE, true, 'granted'],
  ['granted', APPROXIMATE, true, 'blocked'],
  ['undetermined', UNAVAILABLE, true, 'denied'],
  ['denied', UNAVAILABLE, true, 'denied'],
  ['denied', UNAVAILABLE, false, 'blocked'],
])(
  'converts location status %s, accuracy %s and canAskAgain %s to %s',
  async (status, accuracy, canAskAgain, expected) => {
    const granted = status === 'granted';
    const response = { status, granted, canAskAgain, [Platform.OS]: { accuracy } };
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);
    Location.requestForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await permissionService.getLocationStatus()).toBe(expected);
    expect(await permissionService.requestLocation()).toBe(expected);
  },
);

it('requests local network access only on iOS', async () => {
  LocalNetwork.getWifiInfo.mockResolvedValue(buildNativeWifiInfo());
  LocalNetwork.requestLocalNetworkPermission.mockResolvedValue(true);

  const isGranted = await permissionService.requestLocalNetwork();

  expect(isGranted).toBe(true);
  expect(LocalNetwork.requestLocalNetworkPermission).toHaveBeenCalledTimes(isIos ? 1 : 0);
});
