import { randomUUID } from 'node:crypto';

import { localNetworkModuleMock } from './socketModuleMocks';
import { sqliteModuleMock } from './sqliteModuleMock';

const getGrantedPermission = async () => ({ status: 'granted', granted: true, canAskAgain: true });
const secureValues = new Map<string, string>();

/** By native module name: the members that jest-expo's mocks lack or leave without a result. */
export const expoModuleMocks = {
  LocalNetwork: localNetworkModuleMock,
  ExpoSQLite: sqliteModuleMock,
  ExpoCrypto: { randomUUID },
  ExpoNetwork: { getNetworkStateAsync: async () => ({ type: 'WIFI' }) },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => secureValues.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => secureValues.set(key, value),
  },
  ExpoLocation: {
    getForegroundPermissionsAsync: getGrantedPermission,
    requestForegroundPermissionsAsync: getGrantedPermission,
    hasServicesEnabledAsync: async () => true,
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: getGrantedPermission,
    requestPermissionsAsync: getGrantedPermission,
  },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => {} },
  ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
  ExpoNotificationScheduler: { scheduleNotificationAsync: jest.fn() },
  ExpoBackgroundTask: { registerTaskAsync: jest.fn() },
  ExpoTaskManager: {
    EVENT_NAME: 'TaskManager.executeTask',
    notifyTaskFinishedAsync: jest.fn(),
  },
};
