// Import this first. The libraries' own JavaScript then runs over these and jest-expo's mocks.
import { NativeModules } from 'react-native';

import { expoModuleMocks } from './expoModuleMocks';
import { tcpModuleMock } from './socketModuleMocks';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// In development, expo-sqlite opens a WebSocket to Metro.
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener() {} }),
}));

const expoModulesCore = jest.requireMock('expo-modules-core');
jest.spyOn(expoModulesCore, 'requireNativeModule').mockImplementation((name) => {
  if (name === 'ExpoGo') throw new Error('Only Expo Go has the native module ExpoGo');
  // jest-expo's `addListener` returns no subscription, unlike that of NativeModule.
  const { addListener, ...defaultMembers } =
    expoModulesCore.requireOptionalNativeModule(name) ?? {};
  return Object.assign(new expoModulesCore.NativeModule(), defaultMembers, expoModuleMocks[name]);
});

const eventEmitterMethods = { addListener() {}, removeListeners() {} };
NativeModules.TcpSockets = { ...eventEmitterMethods, ...tcpModuleMock };
NativeModules.ServiceDiscovery = {
  ...eventEmitterMethods,
  startSearch: async () => {},
  stopSearch: async () => {},
};
