import { setImmediate as flushPromises } from 'node:timers/promises';

import { listScans } from '@/services/history/listScans';
import { deleteNetwork } from '@/services/networks/deleteNetwork';
import { listNetworks } from '@/services/networks/listNetworks';
import { runScan } from '@/services/scan/runScan';
import { startPausedScan } from '@/services/scan/testing/partialScans';
import { listChanges } from '@/services/scan/testing/queries';
import { getSettings } from '@/services/settings/settings';
import { cancelActiveTest } from '@/services/tools/runInternetTest';
import { runSpeedTest } from '@/services/tools/runSpeedTest';
import { buildHost, buildWifiInfo } from '@dev/fakes/buildHost';
import { endTrial } from '@dev/testing/endTrial';
import {
  createMonitoredServices,
  HOME_HOSTS,
  recordBackgroundRun,
  startPausedRun,
} from '@dev/testing/monitoring';
import { recordScan } from '@dev/testing/recordScan';
import { GATEWAY, PRINTER, VISITOR } from '@dev/testing/testHosts';

import { cancelBackgroundRuns } from './backgroundRuns';
import { setNetworkMonitored } from './setNetworkMonitored';
import { stopMonitoring } from './stopMonitoring';

let services;

beforeEach(async () => {
  services = await createMonitoredServices();
  services.scanProbe.scanCount = 0;
});

afterEach(cancelBackgroundRuns);

describe('without an SSID', () => {
  beforeEach(async () => {
    services.wifi.setWifiInfo(buildWifiInfo({ ssid: 'Office', bssid: '50:c7:bf:00:00:99' }));
    await recordScan(services, [buildHost({ ip: GATEWAY.ip, stableId: 'office-udn' })]);
    services.wifi.setWifiInfo(buildWifiInfo());
  });

  it('joins the monitored network and alerts', async () => {
    const { scan } = await recordBackgroundRun(services, [...HOME_HOSTS, VISITOR]);

    expect(scan).toMatchObject({
      networkName: 'Maple Street',
      trigger: 'background',
      status: 'completed',
    });
    expect(services.notifier.scheduledBatches).toMatchObject([
      { title: 'New device on Maple Street', body: 'visitor-pc (192.0.2.150)' },
    ]);
  });

  it('saves a scan that has no evidence of its own to the confirmed network', async () => {
    const abortController = new AbortController();
    services.scanProbe.pauseNextScan(0.01);
    const result = recordBackgroundRun(services, HOME_HOSTS, abortController.signal);
    await services.scanProbe.waitForPause();

    abortController.abort();

    expect((await result).scan).toMatchObject({ networkName: 'Maple Street', deviceCount: 1 });
  });
});

describe('a skipped run', () => {
  it('sweeps nothing on another network with the same subnet and router', async () => {
    const foreignHost = buildHost({ ip: PRINTER.ip, hostname: 'till' });

    const { outcome } = await recordBackgroundRun(services, [GATEWAY, foreignHost, VISITOR]);

    expect(outcome).toEqual({ kind: 'notStarted', reason: 'otherNetwork' });
    expect(services.scanProbe.scanCount).toBe(0);
    expect(services.scanProbe.identifiedAddresses.sort()).toEqual(HOME_HOSTS.map(({ ip }) => ip));
  });

  it('records that there was no Wi-Fi', async () => {
    services.wifi.setWifiInfo(null);

    const { outcome } = await recordBackgroundRun(services, HOME_HOSTS);

    expect(outcome).toEqual({ kind: 'notStarted', reason: 'noWifi' });
  });

  it('sends nothing while access is locked', async () => {
    await endTrial(services);

    const { outcome } = await recordBackgroundRun(services, HOME_HOSTS);

    expect(outcome).toEqual({ kind: 'notStarted', reason: 'accessLocked' });
    expect(services.scanProbe).toMatchObject({ scanCount: 0, identifiedAddresses: [] });
  });

  it('leaves a manual scan running', async () => {
    const manualScan = await startPausedScan(services, HOME_HOSTS);

    const { outcome } = await recordBackgroundRun(services, HOME_HOSTS);
    services.scanProbe.resumeScan();

    expect(outcome).toEqual({ kind: 'notStarted', reason: 'scanInProgress' });
    expect(await manualScan.outcome).toMatchObject({ status: 'completed' });
  });

  it('leaves the connection to a speed test that starts during the confirmation', async () => {
    let speedTest;
    jest.spyOn(services.scanProbe, 'identifyHosts').mockImplementation(async () => {
      speedTest = runSpeedTest(services, { isMobileDataAllowed: false });
      return HOME_HOSTS;
    });

    await recordBackgroundRun(services, HOME_HOSTS);
    cancelActiveTest(services);
    await speedTest;

    expect(services.scanProbe.scanCount).toBe(0);
  });

  it.each([
    ['deleted', (networkId) => deleteNetwork(services, networkId)],
    ['deselected', (networkId) => setNetworkMonitored(services, { networkId, isMonitored: false })],
  ])('sweeps no network that is %s during its confirmation', async (_description, editNetwork) => {
    const [network] = await listNetworks(services);
    jest.spyOn(services.scanProbe, 'identifyHosts').mockImplementation(async () => {
      await editNetwork(network.id);
      return HOME_HOSTS;
    });

    await recordBackgroundRun(services, HOME_HOSTS);

    expect(services.scanProbe.scanCount).toBe(0);
  });

  it('records nothing while monitoring is off', async () => {
    await stopMonitoring(services);

    expect((await recordBackgroundRun(services, HOME_HOSTS)).outcome).toBeUndefined();
    expect(services.scanProbe.scanCount).toBe(0);
  });
});

describe('an interrupted run', () => {
  const HOSTS_WITHOUT_TV = [GATEWAY, PRINTER, VISITOR];

  it('keeps partial results and marks nothing missing when the system stops it', async () => {
    const abortController = new AbortController();
    const { result } = await startPausedRun(services, HOSTS_WITHOUT_TV, abortController.signal);

    abortController.abort();

    const { scan } = await result;
    expect(scan.status).toBe('cancelled');
    expect(await listChanges(services, scan.id)).toEqual(['added visitor-pc']);
  });

  it('is marked failed and alerts once in the runs after a killed process', async () => {
    await startPausedRun(services, HOSTS_WITHOUT_TV);
    await flushPromises();
    // Active scans are tracked for each Database object, so a copy stands for a new process.
    const restarted = { ...services, database: { ...services.database } };

    await recordBackgroundRun(restarted, HOME_HOSTS);
    await recordBackgroundRun(restarted, HOME_HOSTS);

    const { items: scans } = await listScans(restarted, { offset: 0 });
    expect(scans[2]).toMatchObject({ status: 'failed', failureReason: 'interrupted' });
    expect(await listChanges(restarted, scans[2].id)).toEqual(['added visitor-pc']);
    expect(services.notifier.scheduledBatches).toMatchObject([{ scanId: scans[2].id }]);
  });

  it('is replaced by a manual scan, with one alert for both', async () => {
    const { result } = await startPausedRun(services, HOSTS_WITHOUT_TV);

    const outcome = await runScan(services, { trigger: 'manual' });

    expect(outcome).toMatchObject({ status: 'completed' });
    expect((await result).scan.status).toBe('cancelled');
    expect(services.notifier.scheduledBatches).toHaveLength(1);
  });

  it('leaves no last run after stopMonitoring', async () => {
    const { result } = await startPausedRun(services, HOME_HOSTS);

    await stopMonitoring(services);
    await result;

    expect((await getSettings(services)).lastBackgroundRun).toBeNull();
  });

  it('does not store a deleted network again', async () => {
    const [network] = await listNetworks(services);
    const { result } = await startPausedRun(services, HOME_HOSTS);
    await flushPromises();

    await deleteNetwork(services, network.id);
    await result;

    expect(await listNetworks(services)).toEqual([]);
  });

  it('records an error and rejects when the probe throws', async () => {
    jest.spyOn(services.scanProbe, 'scanNetwork').mockRejectedValue(new Error('EMFILE'));

    await expect(recordBackgroundRun(services, HOME_HOSTS)).rejects.toThrow('EMFILE');

    expect((await getSettings(services)).lastBackgroundRun.outcome).toEqual({ kind: 'error' });
  });
});
