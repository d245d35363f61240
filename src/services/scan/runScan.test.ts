import { buildWifiInfo } from '@dev/fakes/buildHost';
import { createTestServices } from '@dev/testing/createTestServices';
import { endTrial } from '@dev/testing/endTrial';
import { recordScan } from '@dev/testing/recordScan';
import { GATEWAY, LAPTOP, PRINTER, TV } from '@dev/testing/testHosts';

import { getScanResult } from './getScanResult';
import { runScan } from './runScan';
import { startPausedScan } from './testing/partialScans';

let services;

beforeEach(() => {
  services = createTestServices();
});

it('saves a completed scan with its hosts', async () => {
  const scanId = await recordScan(services, [GATEWAY, PRINTER]);

  const { scan, entries } = await getScanResult(services, scanId);
  expect(scan).toMatchObject({
    status: 'completed',
    trigger: 'manual',
    startedAt: services.clock.getTime(),
    hostsProbed: 254,
    networkName: 'Maple Street',
    deviceCount: 3,
    newDeviceCount: 0,
    hints: [],
  });
  expect(entries.map(({ ip }) => ip)).toEqual([GATEWAY.ip, PRINTER.ip, '192.0.2.100']);
});

it('does not start without Wi-Fi', async () => {
  services.wifi.setWifiInfo(null);

  const outcome = await runScan(services, { trigger: 'manual' });

  expect(outcome).toEqual({ kind: 'notStarted', reason: 'noWifi' });
});

it('does not start a manual scan without local network permission', async () => {
  services.permissions.isLocalNetworkGranted = false;

  const outcome = await runScan(services, { trigger: 'manual' });

  expect(outcome).toEqual({ kind: 'notStarted', reason: 'localNetworkDenied' });
  expect(services.scanProbe.scanCount).toBe(0);
});

it.each(['manual', 'background'])('starts no %s scan after the trial', async (trigger) => {
  await endTrial(services);

  const outcome = await runScan(services, { trigger });

  expect(outcome).toEqual({ kind: 'notStarted', reason: 'accessLocked' });
  expect(services.scanProbe.scanCount).toBe(0);
});

it('requests no permission in the background', async () => {
  const requestLocalNetwork = jest.spyOn(services.permissions, 'requestLocalNetwork');

  await runScan(services, { trigger: 'background' });

  expect(requestLocalNetwork).not.toHaveBeenCalled();
});

it('starts only one of two simultaneous scans', async () => {
  const outcomes = await Promise.all([
    runScan(services, { trigger: 'manual' }),
    runScan(services, { trigger: 'background' }),
  ]);

  expect(outcomes).toMatchObject([{ kind: 'saved' }, { reason: 'scanInProgress' }]);
});

it('keeps the display awake only while a manual scan runs', async () => {
  const { outcome } = await startPausedScan(services, [GATEWAY]);
  expect(services.system.isDisplayKeptAwake).toBe(true);

  services.scanProbe.resumeScan();
  await outcome;

  expect(services.system.isDisplayKeptAwake).toBe(false);
});

it('probes inside the Wi-Fi route', async () => {
  const scanCounts = [];
  services.wifi.withWifiRoute = async (operation) => {
    scanCounts.push(services.scanProbe.scanCount);
    const result = await operation();
    scanCounts.push(services.scanProbe.scanCount);
    return result;
  };

  await recordScan(services, [GATEWAY]);

  expect(scanCounts).toEqual([0, 1]);
});

it('passes the addresses of known devices to the probe', async () => {
  await recordScan(services, [GATEWAY, PRINTER]);
  const scanNetwork = jest.spyOn(services.scanProbe, 'scanNetwork');

  await recordScan(services, [GATEWAY]);

  expect(scanNetwork.mock.calls[0][0].knownAddresses).toContain(PRINTER.ip);
});

describe('hints', () => {
  async function recordHints(hosts) {
    const { scan } = await getScanResult(services, await recordScan(services, hosts));
    return scan.hints;
  }

  it('completes with an isolation hint when only the gateway responds where many did', async () => {
    await recordScan(services, [GATEWAY, PRINTER, TV, LAPTOP]);

    const { scan } = await getScanResult(services, await recordScan(services, [GATEWAY]));

    expect(scan).toMatchObject({ status: 'completed', hints: ['possibleIsolation'] });
  });

  it('gives no isolation hint where few devices are known', async () => {
    await recordScan(services, [GATEWAY, PRINTER]);

    expect(await recordHints([GATEWAY])).toEqual([]);
  });

  it.each([
    ['rangeCapped', { prefixLength: 22 }],
    ['vpnActive', { isVpnActive: true }],
  ])('sets %s for %j', async (hint, overrides) => {
    services.wifi.setWifiInfo(buildWifiInfo(overrides));

    expect(await recordHints([GATEWAY])).toEqual([hint]);
  });

  it('sets portsIntercepted when the probe reports such ports', async () => {
    services.scanProbe.scanNetwork = async () => ({
      hosts: [GATEWAY],
      hostsProbed: 254,
      hostsTotal: 254,
      interceptedPorts: [53],
    });

    expect(await recordHints([GATEWAY])).toEqual(['portsIntercepted']);
  });
});
