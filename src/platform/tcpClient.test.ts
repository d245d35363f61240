import { Buffer } from 'buffer';

import { DeviceEventEmitter, NativeModules } from 'react-native';

import { tcpClient } from './tcpClient';

// The library's JavaScript runs unchanged over a mock of its native module.
jest.mock('react-native-tcp-socket', () => {
  const methodNames = ['connect', 'write', 'end', 'destroy', 'addListener', 'removeListeners'];
  jest.requireActual('react-native').NativeModules.TcpSockets = Object.fromEntries(
    methodNames.map((name) => [name, jest.fn()]),
  );
  return jest.requireActual('react-native-tcp-socket');
});

const { TcpSockets } = NativeModules;

function buildRead(overrides = {}) {
  const request = Buffer.from('GET /');
  return { request, maxBytes: 64, timeoutMs: 1000, isComplete: () => false, ...overrides };
}

function startProbe(read?) {
  const controller = new AbortController();
  const { signal } = controller;
  const result = tcpClient
    .probePort({ ip: '192.0.2.10', port: 80, connectTimeoutMs: 500, read, signal })
    .then(({ received, ...rest }) => ({ ...rest, text: Buffer.from(received).toString() }));
  const [id] = TcpSockets.connect.mock.lastCall;
  const emitEvent = (name, body = {}) => DeviceEventEmitter.emit(name, { id, ...body });
  return {
    result,
    controller,
    emitEvent,
    emitConnect: () => emitEvent('connect', { connection: {} }),
    emitData: (text) => emitEvent('data', { data: btoa(text) }),
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

it('connects with connectTimeout and without an interface', () => {
  startProbe();

  const [, , , options] = TcpSockets.connect.mock.lastCall;
  expect(options).toEqual({ host: '192.0.2.10', port: 80, connectTimeout: 500 });
});

it('closes an accepted connection without writing when read is omitted', async () => {
  const probe = startProbe();

  jest.advanceTimersByTime(12);
  probe.emitConnect();

  expect(await probe.result).toEqual({ outcome: 'accepted', rttMs: 12, text: '' });
  expect(TcpSockets.write).not.toHaveBeenCalled();
  expect(TcpSockets.destroy).toHaveBeenCalledTimes(1);
});

it.each([
  ['Connection refused', { outcome: 'refused', rttMs: 5 }],
  ['Attempt to connect to host timed out', { outcome: 'timeout', rttMs: null }],
])('reports the error "%s" and ignores the close that follows', async (error, expected) => {
  const probe = startProbe();

  jest.advanceTimersByTime(5);
  probe.emitEvent('error', { error });
  probe.emitEvent('close');

  expect(await probe.result).toMatchObject(expected);
  expect(TcpSockets.destroy).toHaveBeenCalledTimes(1);
});

it('writes the request synchronously in the connect event', () => {
  const probe = startProbe(buildRead());

  probe.emitConnect();

  expect(TcpSockets.write.mock.calls).toEqual([[expect.any(Number), btoa('GET /'), 0]]);
});

it('reads until isComplete returns true', async () => {
  const probe = startProbe(buildRead({ isComplete: (received) => received.length >= 8 }));

  probe.emitConnect();
  ['HTTP', '/1.1', ' 200'].forEach(probe.emitData);

  expect(await probe.result).toMatchObject({ outcome: 'accepted', text: 'HTTP/1.1' });
});

it('truncates the response at maxBytes', async () => {
  const probe = startProbe(buildRead({ maxBytes: 4 }));

  probe.emitConnect();
  probe.emitData('HTTP/1.1');

  expect(await probe.result).toMatchObject({ text: 'HTTP' });
});

it('keeps data that precedes connect, and does not write to the destroyed socket', async () => {
  const probe = startProbe(buildRead({ isComplete: () => true }));

  probe.emitData('SSH-2.0');
  probe.emitConnect();

  expect(await probe.result).toMatchObject({ outcome: 'accepted', text: 'SSH-2.0' });
  expect(TcpSockets.write).not.toHaveBeenCalled();
});

it('reports accepted when end precedes connect', async () => {
  const probe = startProbe(buildRead());

  probe.emitEvent('end');
  probe.emitConnect();

  expect(await probe.result).toMatchObject({ outcome: 'accepted' });
});

it.each([
  ['the read deadline', () => jest.advanceTimersByTime(1000)],
  ['an abort', (probe) => probe.controller.abort()],
  ['end', (probe) => probe.emitEvent('end')],
  ['close', (probe) => probe.emitEvent('close')],
  ['a read error', (probe) => probe.emitEvent('error', { error: 'Connection reset by peer' })],
])('returns the partial response after %s', async (_cause, endRead) => {
  const probe = startProbe(buildRead());
  probe.emitConnect();
  probe.emitData('HTTP');

  endRead(probe);

  expect(await probe.result).toMatchObject({ outcome: 'accepted', text: 'HTTP' });
  expect(TcpSockets.destroy).toHaveBeenCalledTimes(1);
});

it('does not destroy a pending connect on abort', () => {
  const probe = startProbe(buildRead());

  probe.controller.abort();

  expect(TcpSockets.destroy).not.toHaveBeenCalled();
});

it('writes nothing to a connection that is accepted after an abort', async () => {
  const probe = startProbe(buildRead());

  probe.controller.abort();
  probe.emitConnect();

  expect(await probe.result).toMatchObject({ outcome: 'accepted' });
  expect(TcpSockets.write).not.toHaveBeenCalled();
});
