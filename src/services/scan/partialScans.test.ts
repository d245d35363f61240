import { listScans } from '@/services/history/listScans';
import { buildWifiInfo } from '@dev/fakes/buildHost';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { GATEWAY, PRINTER, TV, VISITOR } from '@dev/testing/testHosts';

import { cancelActiveScan } from './cancelActiveScan';
import { getScanResult } from './getScanResult';
import { runScan } from './runScan';
import { addLateResponders, recordCancelledScan, startPausedScan } from './testing/partialScans';
import { findDevice, listChanges } from './testing/queries';

let services;

beforeEach(async () => {
  services = createTestServices();
  await recordScan(services, [GATEWAY, PRINTER, TV]);
});

async function getOutcomeResult(outcome) {
  return getScanResult(services, (await outcome).scanId);
}

it('has saved a cancelled scan when cancelActiveScan resolves', async () => {
  await startPausedScan(services, [GATEWAY]);

  await cancelActiveScan(services);

  const { items } = await listScans(services, { offset: 0 });
  expect(items[0]).toMatchObject({ status: 'cancelled', deviceCount: 2, hostsProbed: 229 });
});

it('accepts another scan as soon as cancelActiveScan resolves', async () => {
  await startPausedScan(services, [GATEWAY]);

  await cancelActiveScan(services);

  expect(await runScan(services, { trigger: 'manual' })).toMatchObject({ status: 'completed' });
});

it('cancels through the signal', async () => {
  const controller = new AbortController();
  const { outcome } = await startPausedScan(services, [GATEWAY], { signal: controller.signal });

  controller.abort();

  expect(await outcome).toMatchObject({ status: 'cancelled' });
});

it('marks no device missing in a cancelled scan', async () => {
  const scanId = await recordCancelledScan(services, [GATEWAY]);

  expect(await listChanges(services, scanId)).toEqual([]);
  expect(await findDevice(services, 'lounge-tv')).toMatchObject({ inLastScan: true });
});

it.each([
  ['wifiLost', 'Wi-Fi is lost', null],
  ['subnetChanged', 'the subnet changes', buildWifiInfo({ ip: '198.51.100.9' })],
  ['subnetChanged', 'another SSID has the same subnet', buildWifiInfo({ ssid: 'Cafe' })],
])('fails with %s and keeps partial results when %s', async (failureReason, _, wifiInfo) => {
  const { outcome } = await startPausedScan(services, [GATEWAY]);

  services.wifi.setWifiInfo(wifiInfo);

  expect(await getOutcomeResult(outcome)).toMatchObject({
    scan: { status: 'failed', failureReason, deviceCount: 2 },
    changes: [],
  });
});

it('stores no host of another network when the change event never arrives', async () => {
  addLateResponders(services, [VISITOR]);
  const { outcome } = await startPausedScan(services, [GATEWAY]);

  services.wifi.wifiInfo = buildWifiInfo({ ssid: 'Cafe' });
  services.scanProbe.resumeScan();

  expect(await outcome).toMatchObject({ status: 'failed' });
  expect(await findDevice(services, 'visitor-pc')).toBeUndefined();
});

it('completes when the phone roams to another BSSID', async () => {
  const { outcome } = await startPausedScan(services, [GATEWAY]);

  services.wifi.setWifiInfo(buildWifiInfo({ bssid: '50:c7:bf:00:00:03' }));
  services.scanProbe.resumeScan();

  expect(await outcome).toMatchObject({ status: 'completed' });
});

it('fails a manual scan with appSuspended in the background', async () => {
  const { outcome } = await startPausedScan(services, [GATEWAY]);

  services.lifecycle.setState('background');

  const { scan } = await getOutcomeResult(outcome);
  expect(scan).toMatchObject({ status: 'failed', failureReason: 'appSuspended', deviceCount: 2 });
});

it('continues a background scan in the background', async () => {
  const { outcome } = await startPausedScan(services, [GATEWAY], { trigger: 'background' });

  services.lifecycle.setState('background');
  services.scanProbe.resumeScan();

  expect(await outcome).toMatchObject({ status: 'completed' });
});

it('fails with noResponse when only the phone itself is listed', async () => {
  const scanId = await recordScan(services, []);

  expect(await getScanResult(services, scanId)).toMatchObject({
    scan: { status: 'failed', failureReason: 'noResponse' },
    changes: [],
  });
});

it('accepts another scan after the probe rejects', async () => {
  jest.spyOn(services.scanProbe, 'scanNetwork').mockRejectedValueOnce(new Error('EMFILE'));

  await expect(runScan(services, { trigger: 'manual' })).rejects.toThrow('EMFILE');

  expect(services.system.isDisplayKeptAwake).toBe(false);
  expect(await runScan(services, { trigger: 'manual' })).toMatchObject({ status: 'completed' });
});
