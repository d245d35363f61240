import { once } from 'node:events';
import { createServer } from 'node:net';
import { text } from 'node:stream/consumers';

import { noop } from 'es-toolkit';

import { createNodeTcpClient } from './createNodeTcpClient';

const LOOPBACK_IP = '127.0.0.1';
/** Longer than the test timeout, so a test that reaches it fails. */
const LONG_TIMEOUT_MS = 600_000;

let server;
let port;

beforeEach(async () => {
  // A client that closes with unread data resets the connection.
  server = createServer((socket) => socket.on('error', noop));
  await once(server.listen(0, LOOPBACK_IP), 'listening');
  port = server.address().port;
});

afterEach(() => {
  server.close();
});

function buildReadOptions(overrides = {}) {
  return { maxBytes: 1024, timeoutMs: LONG_TIMEOUT_MS, isComplete: () => false, ...overrides };
}

async function probePort({ localIp = LOOPBACK_IP, ...overrides } = {}) {
  const result = await createNodeTcpClient(localIp).probePort({
    ip: LOOPBACK_IP,
    port,
    connectTimeoutMs: LONG_TIMEOUT_MS,
    signal: new AbortController().signal,
    ...overrides,
  });
  return { ...result, received: Buffer.from(result.received).toString() };
}

/** Resolves with what the client wrote, once the client has closed its connection. */
async function readClientRequest() {
  const [socket] = await once(server, 'connection');
  return text(socket);
}

describe('connecting', () => {
  it('reports a listening port as accepted', async () => {
    expect(await probePort()).toMatchObject({ outcome: 'accepted', rttMs: expect.any(Number) });
  });

  it('reports a closed port as refused', async () => {
    await once(server.close(), 'close');

    expect(await probePort()).toMatchObject({ outcome: 'refused', rttMs: expect.any(Number) });
  });

  it('reports a failure to bind as a local error', async () => {
    expect(await probePort({ localIp: '::1' })).toMatchObject({ outcome: 'error', rttMs: null });
  });

  it('closes without writing when read is omitted', async () => {
    const clientRequest = readClientRequest();

    await probePort();

    expect(await clientRequest).toBe('');
  });

  it('writes nothing when the signal aborts during the connect', async () => {
    const clientRequest = readClientRequest();
    const controller = new AbortController();
    const read = buildReadOptions({ request: Buffer.from('GET /') });

    const result = probePort({ read, signal: controller.signal });
    controller.abort();
    await result;

    expect(await clientRequest).toBe('');
  });
});

describe('reading', () => {
  it('returns the response to the request when the host closes', async () => {
    server.on('connection', (socket) => socket.on('data', (data) => socket.end(`echo ${data}`)));

    const result = await probePort({ read: buildReadOptions({ request: Buffer.from('GET /') }) });

    expect(result.received).toBe('echo GET /');
  });

  it('ends when isComplete returns true', async () => {
    server.on('connection', (socket) => socket.write('SSH-2.0-OpenSSH\n'));
    const isComplete = (received) => Buffer.from(received).includes('\n');

    const result = await probePort({ read: buildReadOptions({ isComplete }) });

    expect(result.received).toBe('SSH-2.0-OpenSSH\n');
  });

  it('truncates at maxBytes', async () => {
    server.on('connection', (socket) => socket.write('0123456789'));

    const result = await probePort({ read: buildReadOptions({ maxBytes: 4 }) });

    expect(result.received).toBe('0123');
  });

  it('ends at timeoutMs when the host sends nothing', async () => {
    const result = await probePort({ read: buildReadOptions({ timeoutMs: 10 }) });

    expect(result).toMatchObject({ outcome: 'accepted', received: '' });
  });

  it('ends when the signal aborts', async () => {
    const controller = new AbortController();
    server.on('connection', (socket) => socket.on('data', () => controller.abort()));
    const read = buildReadOptions({ request: Buffer.from('GET /') });

    const result = await probePort({ read, signal: controller.signal });

    expect(result).toMatchObject({ outcome: 'accepted', received: '' });
  });

  it('keeps the outcome accepted when the host resets the connection', async () => {
    server.on('connection', (socket) => socket.resetAndDestroy());

    const result = await probePort({ read: buildReadOptions() });

    expect(result.outcome).toBe('accepted');
  });
});
