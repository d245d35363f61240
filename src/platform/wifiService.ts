import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { Platform } from 'react-native';

import type { Unsubscribe, WifiService } from '@/types/services';
import type { ConnectionType, NearbyNetwork, WifiInfo } from '@/types/wifi';

import { LocalNetwork } from '../../modules/local-network';
import { convertNearbyNetwork, convertWifiInfo } from './wifiConversion';

/** The binding applies to the whole process, so the last operation to end releases it. */
let boundOperationCount = 0;

async function getWifiInfo(): Promise<WifiInfo | null> {
  const info = await LocalNetwork.getWifiInfo();
  return info ? convertWifiInfo(info) : null;
}

async function getNearbyNetworks(): Promise<NearbyNetwork[] | null> {
  if (Platform.OS !== 'android') return null;
  const networks = await LocalNetwork.getNearbyNetworks();
  return networks.map(convertNearbyNetwork);
}

async function getConnectionType(): Promise<ConnectionType> {
  const { type } = await getNetworkStateAsync();
  switch (type) {
    case NetworkStateType.WIFI:
      return 'wifi';
    case NetworkStateType.CELLULAR:
      return 'cellular';
    case NetworkStateType.NONE:
      return 'none';
    default:
      return 'other';
  }
}

function addChangeListener(listener: () => void): Unsubscribe {
  // expo-network follows only the default route, which misses Wi-Fi that has no internet.
  const subscriptions = [
    addNetworkStateListener(() => listener()),
    LocalNetwork.addListener('onWifiChange', () => listener()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

async function withWifiRoute<Result>(operation: () => Promise<Result>): Promise<Result> {
  // iOS routes the local subnet over Wi-Fi whatever the default route is.
  if (Platform.OS !== 'android') return operation();

  boundOperationCount += 1;
  try {
    // A VPN can refuse the binding and still pass local traffic, so the operation runs either way.
    await LocalNetwork.bindToWifi();
    return await operation();
  } finally {
    boundOperationCount -= 1;
    if (boundOperationCount === 0) await LocalNetwork.unbindFromWifi();
  }
}

export const wifiService: WifiService = {
  getWifiInfo,
  getNearbyNetworks,
  getConnectionType,
  addChangeListener,
  withWifiRoute,
};
