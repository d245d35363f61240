import { EventEmitter } from 'node:events';

import { jest } from '@jest/globals';

import type { NativeWifiInfo } from '../../../modules/local-network';

const emitter = new EventEmitter().setMaxListeners(0);

/** Replaces modules/local-network. */
export const LocalNetwork = {
  getWifiInfo: jest.fn(),
  getNearbyNetworks: jest.fn(),
  bindToWifi: jest.fn(),
  unbindFromWifi: jest.fn(),
  requestLocalNetworkPermission: jest.fn(),
  openSocket: jest.fn(),
  sendDatagram: jest.fn(),
  closeSocket: jest.fn(),
  addListener(eventName: string, listener: (event: unknown) => void) {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  },
};

export const SENT_AT_MS = 1000;

/** Socket ids start at 1, and every send happens at `SENT_AT_MS`. */
export function resetLocalNetwork(): void {
  jest.clearAllMocks();
  emitter.removeAllListeners();
  let lastSocketId = 0;
  LocalNetwork.openSocket.mockImplementation(async () => ++lastSocketId);
  LocalNetwork.sendDatagram.mockImplementation(async () => SENT_AT_MS);
}

export function emitNativeEvent(eventName: string, event?: object): void {
  emitter.emit(eventName, event);
}

export function buildNativeWifiInfo(overrides: Partial<NativeWifiInfo> = {}): NativeWifiInfo {
  return { ip: '192.0.2.100', prefixLength: 24, dnsServers: [], isVpnActive: false, ...overrides };
}
