import { Buffer } from 'buffer';

import { Platform } from 'react-native';

import { emitNativeEvent, LocalNetwork, resetLocalNetwork } from './testing/localNetworkMock';
import { udpClient } from './udpClient';

jest.mock('../../modules/local-network', () => jest.requireActual('./testing/localNetworkMock'));

const DATAGRAM = { ip: '192.0.2.10', port: 5353, payload: Buffer.from([0, 128, 255]) };

function emitDatagram(socketId: number) {
  const { ip, port } = DATAGRAM;
  emitNativeEvent('onDatagram', { socketId, ip, port, payloadBase64: 'AID/', receivedAtMs: 0 });
}

beforeEach(resetLocalNetwork);

it('supports multicast only on Android', () => {
  expect(udpClient.supportsMulticast).toBe(Platform.OS === 'android');
});

it('sends the payload as Base64', async () => {
  const socket = await udpClient.openSocket(jest.fn());

  socket.send(DATAGRAM);

  expect(LocalNetwork.sendDatagram).toHaveBeenCalledWith(1, '192.0.2.10', 5353, 'AID/');
});

it('delivers a datagram only to the socket that received it', async () => {
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];
  await udpClient.openSocket(firstListener);
  await udpClient.openSocket(secondListener);

  emitDatagram(2);

  expect(firstListener).not.toHaveBeenCalled();
  expect(secondListener.mock.lastCall[0]).toEqual(DATAGRAM);
});

it('keeps receiving after a send error', async () => {
  const listener = jest.fn();
  await udpClient.openSocket(listener);

  emitNativeEvent('onSocketError', { socketId: 1, errorName: 'EHOSTDOWN', ip: '192.0.2.11' });
  emitDatagram(1);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('releases the socket and its listener on close', async () => {
  const listener = jest.fn();
  const socket = await udpClient.openSocket(listener);

  await socket.close();
  emitDatagram(1);

  expect(LocalNetwork.closeSocket).toHaveBeenCalledWith(1);
  expect(listener).not.toHaveBeenCalled();
});
