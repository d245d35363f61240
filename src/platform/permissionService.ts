import {
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationPermissionResponse,
} from 'expo-location';
import { Linking, Platform } from 'react-native';

import type { PermissionService, PermissionStatus } from '@/types/services';

import { convertPermission } from './convertPermission';
import { requestLocalNetwork } from './requestLocalNetwork';

const hasLocalNetworkPrompt = Platform.OS === 'ios';

function convertLocationPermission(response: LocationPermissionResponse): PermissionStatus {
  const isApproximate =
    response.android?.accuracy === 'coarse' ||
    (response.granted && response.ios?.accuracy === 'reduced');
  // iOS never prompts again for precise location, and `canAskAgain` does not cover it on Android.
  return isApproximate ? 'blocked' : convertPermission(response);
}

export const permissionService: PermissionService = {
  getLocationStatus: async () => convertLocationPermission(await getForegroundPermissionsAsync()),
  requestLocation: async () => convertLocationPermission(await requestForegroundPermissionsAsync()),
  isLocationEnabled: () => hasServicesEnabledAsync(),
  hasLocalNetworkPrompt,
  requestLocalNetwork: async () => !hasLocalNetworkPrompt || requestLocalNetwork(),
  openSystemSettings: () => Linking.openSettings(),
};
