import { Buffer } from 'buffer';

import { Platform } from 'react-native';

import { icmpClient } from './icmpClient';
import {
  emitNativeEvent,
  LocalNetwork,
  resetLocalNetwork,
  SENT_AT_MS,
} from './testing/localNetworkMock';

jest.mock('../../modules/local-network', () => jest.requireActual('./testing/localNetworkMock'));

const IP = '192.0.2.10';
const OTHER_IP = '192.0.2.11';
const TIMEOUT_MS = 4000;
const IP_HEADER = Platform.OS === 'ios' ? [0x45, ...Array(19).fill(0)] : [];

let session;

/** Sends one ping and returns functions that answer it as the platform does. */
async function startPing(ip = IP) {
  const result = session.ping(ip, TIMEOUT_MS);
  await jest.advanceTimersByTimeAsync(0);
  const [socketId, , , requestBase64] = LocalNetwork.sendDatagram.mock.lastCall;
  const reply = Buffer.from(requestBase64, 'base64').fill(0, 0, 1);

  function emitReply({ senderIp = ip, rttMs = 3 } = {}) {
    const payloadBase64 = Buffer.from([...IP_HEADER, ...reply]).toString('base64');
    const receivedAtMs = SENT_AT_MS + rttMs;
    emitNativeEvent('onDatagram', { socketId, ip: senderIp, port: 0, payloadBase64, receivedAtMs });
  }

  function emitError(errorName) {
    emitNativeEvent('onSocketError', {
      socketId,
      errorName,
      ip: Platform.OS === 'ios' ? ip : null,
    });
  }

  return { result, reply, emitReply, emitError };
}

async function waitForTimeout(result) {
  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
  return result;
}

beforeEach(async () => {
  jest.useFakeTimers();
  resetLocalNetwork();
  session = await icmpClient.openSession();
});

it('measures the round trip with the native timestamps', async () => {
  const ping = await startPing();

  jest.advanceTimersByTime(200);
  ping.emitReply({ rttMs: 2.5 });

  expect(await ping.result).toEqual({ outcome: 'reply', rttMs: 2.5 });
});

it('opens a socket for each address on Android, and one socket on iOS', async () => {
  for (const ip of [IP, IP, OTHER_IP]) await startPing(ip);

  expect(LocalNetwork.openSocket).toHaveBeenCalledTimes(Platform.OS === 'android' ? 2 : 1);
});

it('matches overlapping pings of one address by sequence number', async () => {
  const firstPing = await startPing();
  const secondPing = await startPing();

  secondPing.emitReply();

  expect(await secondPing.result).toMatchObject({ outcome: 'reply' });
  expect(await waitForTimeout(firstPing.result)).toEqual({ outcome: 'timeout' });
});

it.each(['EHOSTUNREACH', 'EHOSTDOWN'])('reports %s for its address only', async (errorName) => {
  const ping = await startPing();
  const otherPing = await startPing(OTHER_IP);

  ping.emitError(errorName);

  expect(await ping.result).toEqual({ outcome: 'unreachable' });
  expect(await waitForTimeout(otherPing.result)).toEqual({ outcome: 'timeout' });
});

it('does not report a local send error as unreachable', async () => {
  const ping = await startPing();

  ping.emitError('ENOBUFS');

  expect(await waitForTimeout(ping.result)).toEqual({ outcome: 'timeout' });
});

it('ignores a reply from another address', async () => {
  const ping = await startPing();

  ping.emitReply({ senderIp: OTHER_IP });

  expect(await waitForTimeout(ping.result)).toEqual({ outcome: 'timeout' });
});

it("ignores a reply with another session's identifier", async () => {
  const ping = await startPing();
  const dataOffset = 8;
  ping.reply[dataOffset] ^= 0xff;

  ping.emitReply();

  expect(await waitForTimeout(ping.result)).toEqual({ outcome: 'timeout' });
});

it('logs the failure and times out when the socket cannot be opened', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  LocalNetwork.openSocket.mockRejectedValue(new Error('EACCES'));

  const result = await waitForTimeout(session.ping(IP, TIMEOUT_MS));

  expect(result).toEqual({ outcome: 'timeout' });
  expect(warn).toHaveBeenCalledTimes(1);
});

it('resolves a pending ping and closes its socket on close', async () => {
  const ping = await startPing();

  await session.close();

  expect(await ping.result).toEqual({ outcome: 'timeout' });
  expect(LocalNetwork.closeSocket.mock.calls).toEqual([[1]]);
});

it('closes a socket that was still opening, without sending', async () => {
  const result = session.ping(IP, TIMEOUT_MS);

  await session.close();

  expect(await result).toEqual({ outcome: 'timeout' });
  expect(LocalNetwork.closeSocket.mock.calls).toEqual([[1]]);
  expect(LocalNetwork.sendDatagram).not.toHaveBeenCalled();
});

it('opens no socket after close', async () => {
  await session.close();

  await session.ping(IP, TIMEOUT_MS);

  expect(LocalNetwork.openSocket).not.toHaveBeenCalled();
});
