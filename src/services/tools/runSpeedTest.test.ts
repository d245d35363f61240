import { sum } from 'es-toolkit';

import { DAY_MS } from '@/config/time';
import { requireAccess } from '@/services/entitlement/access';
import { listNetworks } from '@/services/networks/listNetworks';
import { buildWifiInfo } from '@dev/fakes/buildHost';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { GATEWAY } from '@dev/testing/testHosts';

import { cancelActiveTest } from './runInternetTest';
import { runSpeedTest } from './runSpeedTest';
import { runStabilityTest } from './runStabilityTest';
import { runTimersUntilSettled } from './testing/runTimersUntilSettled';
import { listRecentToolResults } from './toolResults';

let services;

/** Calls `duringDownload` two seconds into the test. */
function runTest({ duringDownload = () => {}, ...options } = {}) {
  setTimeout(duringDownload, 2000);
  return runTimersUntilSettled(runSpeedTest(services, { isMobileDataAllowed: false, ...options }));
}

async function expectFailure(outcome, reason) {
  expect(outcome).toEqual({ kind: 'failed', reason });
  expect(await listRecentToolResults(services, 'speed')).toEqual([]);
}

beforeEach(() => {
  jest.useFakeTimers();
  services = createTestServices();
});

afterEach(() => jest.useRealTimers());

it.each([0.25, 20, 900])('measures a link of %d Mbps within 10%%', async (mbps) => {
  services.speedApi.mbps = { download: mbps, upload: mbps / 2 };

  const { payload } = (await runTest()).result;

  expect(Math.abs(payload.downMbps / mbps - 1)).toBeLessThan(0.1);
  expect(Math.abs(payload.upMbps / (mbps / 2) - 1)).toBeLessThan(0.1);
});

it.each([300, 650])('measures a link with %d ms of latency within 10%%', async (latencyMs) => {
  services.speedApi.getRttMs = () => latencyMs;
  services.speedApi.transferLatencyMs = latencyMs;
  services.speedApi.mbps.download = 25;

  const { payload } = (await runTest()).result;

  expect(Math.abs(payload.downMbps / 25 - 1)).toBeLessThan(0.1);
});

it('takes the median latency without the ping that opens the connection', async () => {
  services.speedApi.getRttMs = (index) => [900, 10, 11, 12, 13, 14, 15, 16, 17, 400][index];

  expect((await runTest()).result.payload.latencyMs).toBe(14);
});

it('stops at 200 MB down and 50 MB up', async () => {
  services.speedApi.mbps = { download: 900, upload: 900 };

  await runTest();

  const { download, upload } = services.speedApi.requestedSizes;
  expect([sum(download), sum(upload)]).toEqual([200_000_000, 50_000_000]);
});

it('charts a constant link as constant up to the byte limit', async () => {
  services.speedApi.mbps.download = 250;

  const { downSamples } = (await runTest()).result.payload;

  const deviations = downSamples.slice(-12).map(({ mbps }) => Math.abs(mbps - 250));
  expect(Math.max(...deviations)).toBeLessThan(10);
});

it('saves the result with the scanned network', async () => {
  await runTimersUntilSettled(recordScan(services, [GATEWAY]));
  const [network] = await listNetworks(services);

  await runTest();

  expect(await listRecentToolResults(services, 'speed')).toMatchObject([
    { networkId: network.id, connectionType: 'wifi' },
  ]);
});

it('saves no network when mobile data is used beside a joined Wi-Fi', async () => {
  await runTimersUntilSettled(recordScan(services, [GATEWAY]));
  services.wifi.getConnectionType = async () => 'cellular';

  const { result } = await runTest({ isMobileDataAllowed: true });

  expect(result).toMatchObject({ networkId: null, networkName: null, connectionType: 'cellular' });
});

it('sends nothing on mobile data without isMobileDataAllowed', async () => {
  services.wifi.setWifiInfo(null);

  await expectFailure(await runTest(), 'connectionChanged');
  expect(services.speedApi.pingCount).toBe(0);
});

it.each(['refused', 'rateLimited', 'foreignResponse', 'unreachable'])(
  'saves nothing after a request fails with %s',
  async (failure) => {
    const outcome = await runTest({ duringDownload: () => (services.speedApi.failure = failure) });

    await expectFailure(outcome, failure);
    expect(services.speedApi.pendingTransferCount).toBe(0);
  },
);

it('does not retry a ping that times out', async () => {
  services.speedApi.getRttMs = () => null;

  await expectFailure(await runTest(), 'timeout');
  expect(services.speedApi.pingCount).toBe(1);
});

it.each([
  ['the download stalls', 'timeout', () => (services.speedApi.mbps.download = 0)],
  ['Wi-Fi drops to mobile data', 'connectionChanged', () => services.wifi.setWifiInfo(null)],
  [
    'the SSID changes without an event',
    'connectionChanged',
    () => (services.wifi.wifiInfo = buildWifiInfo({ ssid: 'Café' })),
  ],
  [
    'the app enters the background',
    'backgrounded',
    () => services.lifecycle.setState('background'),
  ],
])('saves nothing when %s', async (_name, reason, duringDownload) => {
  await expectFailure(await runTest({ duringDownload }), reason);
});

it('sends no upload after a cancellation', async () => {
  const outcome = await runTest({ duringDownload: () => cancelActiveTest(services) });

  expect(outcome).toEqual({ kind: 'cancelled' });
  expect(services.speedApi.requestedSizes.upload).toEqual([]);
});

it('keeps the display awake only during the test', async () => {
  const states = new Set();

  await runTest({ onProgress: () => states.add(services.system.isDisplayKeptAwake) });

  expect([...states, services.system.isDisplayKeptAwake]).toEqual([true, false]);
});

it('refuses a concurrent stability test', async () => {
  let stabilityOutcome;

  await runTest({ duringDownload: () => (stabilityOutcome = runStabilityTest(services)) });

  expect(await stabilityOutcome).toEqual({ kind: 'failed', reason: 'busy' });
});

it('rejects after the trial', async () => {
  await requireAccess(services);
  services.clock.advanceTime(15 * DAY_MS);

  await expect(runTest()).rejects.toMatchObject({ code: 'accessLocked' });
});
