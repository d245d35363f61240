import path from 'node:path';

import { createNodeIcmpClient } from './createNodeIcmpClient';

// The LAN tests run the system ping, which `npm test` does not require.
const FAKE_PING_PATH = path.join(__dirname, 'testing/fakePing.sh');
const REPLYING_IP = '127.0.0.1';
const UNREACHABLE_IP = '127.0.0.2';
const TIMEOUT_IP = '127.0.0.3';
const PENDING_IP = '127.0.0.4';
const TIMEOUT_MS = 1000;

let session;

afterEach(async () => {
  await session.close();
  jest.restoreAllMocks();
});

describe('with a working ping command', () => {
  beforeEach(async () => {
    session = await createNodeIcmpClient('127.0.0.1', FAKE_PING_PATH).openSession();
  });

  it('gives each overlapping request its own outcome', async () => {
    const addresses = [TIMEOUT_IP, REPLYING_IP, UNREACHABLE_IP, REPLYING_IP];

    const results = await Promise.all(addresses.map((ip) => session.ping(ip, TIMEOUT_MS)));

    expect(results).toEqual([
      { outcome: 'timeout' },
      { outcome: 'reply', rttMs: 1.25 },
      { outcome: 'unreachable' },
      { outcome: 'reply', rttMs: 1.25 },
    ]);
  });

  it('resolves a pending request as a timeout on close', async () => {
    const result = session.ping(PENDING_IP, TIMEOUT_MS);

    await session.close();

    expect(await result).toEqual({ outcome: 'timeout' });
  });

  it('resolves a request after close as a timeout', async () => {
    await session.close();

    expect(await session.ping(REPLYING_IP, TIMEOUT_MS)).toEqual({ outcome: 'timeout' });
  });
});

describe('with a missing ping command', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation();
    session = await createNodeIcmpClient('127.0.0.1', 'missing-ping').openSession();
  });

  it('resolves a request as a timeout', async () => {
    expect(await session.ping(REPLYING_IP, TIMEOUT_MS)).toEqual({ outcome: 'timeout' });
  });

  it('reports the failure once', async () => {
    await session.ping(REPLYING_IP, TIMEOUT_MS);
    await session.ping(REPLYING_IP, TIMEOUT_MS);

    expect(console.error.mock.calls).toEqual([
      [expect.stringContaining('missing-ping exited with status 127')],
    ]);
  });
});
