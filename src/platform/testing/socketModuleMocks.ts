import { Buffer } from 'buffer';

import { DeviceEventEmitter, Platform } from 'react-native';

const ECHO_REPLY_TYPE = 0;

/** The hosts behind the mocked sockets. Each answers ping and refuses its other ports. */
export const openPortsByIp = new Map<string, number[]>();

const platformFunctions = Platform.select({
  android: { bindToWifi: async () => true, unbindFromWifi: async () => {} },
  ios: { requestLocalNetworkPermission: async () => true },
});

const socketProtocols: string[] = [];

/** Replaces the native module of modules/local-network, with only this platform's functions. */
export const localNetworkModuleMock = {
  ...platformFunctions,
  getWifiInfo: async () => ({
    ip: '192.0.2.10',
    prefixLength: 28,
    gatewayIp: '192.0.2.1',
    dnsServers: ['192.0.2.1'],
    isVpnActive: false,
    ...Platform.select({
      android: { ssid: '"Maple Street"', bssid: '00:00:5e:00:53:01' },
      ios: { ssid: 'Maple Street', bssid: '0:0:5e:0:53:1' },
    }),
  }),
  openSocket: async (protocol: string) => socketProtocols.push(protocol) - 1,
  closeSocket: async () => {},

  async sendDatagram(socketId: number, ip: string, port: number, requestBase64: string) {
    if (!openPortsByIp.has(ip)) {
      this.emit('onSocketError', { socketId, ip, errorName: 'EHOSTUNREACH' });
    } else if (socketProtocols[socketId] === 'icmp') {
      const reply = Buffer.from(requestBase64, 'base64');
      reply[0] = ECHO_REPLY_TYPE;
      const payloadBase64 = reply.toString('base64');
      this.emit('onDatagram', { socketId, ip, port, payloadBase64, receivedAtMs: Date.now() });
    }
    return Date.now();
  },
};

function emitTcpEvent(eventName: string, event: object): void {
  setTimeout(() => DeviceEventEmitter.emit(eventName, event));
}

/** Replaces the native module of react-native-tcp-socket. */
export const tcpModuleMock = {
  connect(id: number, ip: string, port: number) {
    const openPorts = openPortsByIp.get(ip);
    if (openPorts?.includes(port)) emitTcpEvent('connect', { id, connection: {} });
    else
      emitTcpEvent('error', { id, error: openPorts ? 'Connection refused' : 'No route to host' });
  },
  write: (id: number) => emitTcpEvent('close', { id }),
  destroy: (id: number) => emitTcpEvent('close', { id }),
};
