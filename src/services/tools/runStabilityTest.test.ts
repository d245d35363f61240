import { createTestServices } from '@dev/testing/createTestServices';

import { cancelActiveTest } from './runInternetTest';
import { runStabilityTest } from './runStabilityTest';
import { runTimersUntilSettled } from './testing/runTimersUntilSettled';
import { listRecentToolResults } from './toolResults';

let services;

const runTest = () => runTimersUntilSettled(runStabilityTest(services));
const measurePayload = async () => (await runTest()).result.payload;

beforeEach(() => {
  jest.useFakeTimers();
  services = createTestServices();
});

afterEach(() => jest.useRealTimers());

it('calculates the gateway’s figures from scripted delay and loss', async () => {
  // 12 repetitions of 2, 4, 8, 3 and a loss: differences of 2, 4 and 5 in each, and 1 between them.
  services.icmp.getRttMs = (index) => [2, 4, 8, 3, null][index % 5];

  expect((await measurePayload()).gateway).toMatchObject({
    samples: 60,
    lossPct: 20,
    jitterMs: (12 * 11 + 11) / 47,
    latencyMs: 3.5,
  });
});

it('calculates the server’s figures without the times of connection set-up', async () => {
  // 15 repetitions of 20, 30, a loss and a reconnection. Index 0 opens the first connection.
  services.speedApi.getRttMs = (index) => [700, 20, 30, null][index % 4];

  expect(await measurePayload()).toMatchObject({
    samples: 60,
    lossPct: 25,
    jitterMs: 10,
    latencyMs: 25,
  });
});

it('reports a gateway that ignores ICMP as noReply', async () => {
  services.icmp.getRttMs = () => null;

  expect(await measurePayload()).toMatchObject({ gateway: 'noReply', lossPct: 0 });
});

it.each([
  ['noGateway', () => services.wifi.setWifiInfo(null)],
  ['permissionDenied', () => (services.permissions.isLocalNetworkGranted = false)],
])('measures only the server with %s', async (gateway, arrange) => {
  arrange();

  expect(await measurePayload()).toMatchObject({ gateway, samples: 60 });
  expect(services.icmp.pingedAddresses).toEqual([]);
});

it.each(['foreignResponse', 'rateLimited', 'refused', 'timeout', 'unreachable'])(
  'saves nothing when pings start to fail with %s',
  async (reason) => {
    setTimeout(() => (services.speedApi.failure = reason), 5000);

    expect(await runTest()).toEqual({ kind: 'failed', reason });
    expect(await listRecentToolResults(services, 'stability')).toEqual([]);
  },
);

it('closes the ICMP session after a cancellation', async () => {
  setTimeout(() => cancelActiveTest(services), 5200);

  expect(await runTest()).toEqual({ kind: 'cancelled' });
  expect(services.icmp.openSessionCount).toBe(0);
});
