import { DEVICE_RULES } from '@/domain/security/rules';
import { RULES_VERSION } from '@/domain/security/rulesVersion';
import { summarizeChecks } from '@/domain/security/summarizeChecks';
import { deleteDevice } from '@/services/devices/deleteDevice';
import { mergeDevices } from '@/services/devices/mergeDevices';
import { splitDeviceIdentity } from '@/services/devices/splitDeviceIdentity';
import { unmergeDevice } from '@/services/devices/unmergeDevice';
import { deleteNetwork } from '@/services/networks/deleteNetwork';
import { mergeNetworks } from '@/services/networks/mergeNetworks';
import { saveEarlyResults } from '@/services/scan/saveEarlyResults';
import { addLateResponders, startPausedScan } from '@/services/scan/testing/partialScans';
import { dumpTables, findDevice, getLatestNetwork } from '@/services/scan/testing/queries';
import { buildHost, buildWifiInfo } from '@dev/fakes/buildHost';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { GATEWAY, LAPTOP, NAMELESS_PRINTER, PRINTER } from '@dev/testing/testHosts';

import { getSecurityChecks } from './getSecurityChecks';

const TELNET_HOST = buildHost({ ip: '192.0.2.66', hostname: 'old-switch', openPorts: [23] });

let services;

beforeEach(() => {
  services = createTestServices();
});

afterEach(() => jest.restoreAllMocks());

async function getFirstFindingDevice(scanId) {
  const { checks } = await getSecurityChecks(services, scanId);
  return checks[0].host.device;
}

it('stores the score, its counts and the rules version with the scan', async () => {
  const scanId = await recordScan(services, [PRINTER, TELNET_HOST]);

  expect((await getSecurityChecks(services, scanId)).scan).toMatchObject({
    score: 89,
    checksRun: 18,
    checksFailed: 1,
    checksWarned: 1,
    checksInconclusive: 1,
    rulesVersion: RULES_VERSION,
  });
});

it('lists failures, then warnings, then the other checks', async () => {
  const scanId = await recordScan(services, [PRINTER, TELNET_HOST]);

  const { checks } = await getSecurityChecks(services, scanId);

  expect(checks.slice(0, 3)).toMatchObject([
    { ruleId: 'telnet', outcome: 'fail', host: { ip: TELNET_HOST.ip } },
    { ruleId: 'rawPrinting', outcome: 'warn', host: { ip: PRINTER.ip } },
    { outcome: 'pass' },
  ]);
});

it('does not score a saved scan again after a rule changes', async () => {
  const scanId = await recordScan(services, [TELNET_HOST]);
  const expected = await getSecurityChecks(services, scanId);

  jest.replaceProperty(DEVICE_RULES[0], 'weight', 99);

  expect(await getSecurityChecks(services, scanId)).toEqual(expected);
});

it('counts each host once when a scan continues after early results', async () => {
  addLateResponders(services, [TELNET_HOST]);
  const { outcome } = await startPausedScan(services, [PRINTER]);
  const scanId = await saveEarlyResults(services);

  services.scanProbe.resumeScan();
  await outcome;

  const { scan, checks } = await getSecurityChecks(services, scanId);
  expect(checks).toHaveLength(18);
  expect(scan).toMatchObject(summarizeChecks(checks));
});

it('attributes the checks of a merged record to its primary device', async () => {
  const scanId = await recordScan(services, [PRINTER, LAPTOP]);
  const printer = await findDevice(services, 'printer-1');
  const laptop = await findDevice(services, 'study-laptop');

  await mergeDevices(services, { deviceId: printer.id, intoDeviceId: laptop.id });

  expect((await getFirstFindingDevice(scanId)).id).toBe(laptop.id);
});

it('returns the checks to an unmerged record', async () => {
  const scanId = await recordScan(services, [PRINTER, LAPTOP]);
  const printer = await findDevice(services, 'printer-1');
  const laptop = await findDevice(services, 'study-laptop');
  await mergeDevices(services, { deviceId: printer.id, intoDeviceId: laptop.id });

  await unmergeDevice(services, printer.id);

  expect((await getFirstFindingDevice(scanId)).id).toBe(printer.id);
});

it('moves only the unconfirmed checks to a split device', async () => {
  const firstScanId = await recordScan(services, [GATEWAY, PRINTER]);
  const secondScanId = await recordScan(services, [GATEWAY, NAMELESS_PRINTER]);
  const printer = await findDevice(services, 'printer-1');

  const createdId = await splitDeviceIdentity(services, printer.id);

  expect((await getFirstFindingDevice(firstScanId)).id).toBe(printer.id);
  expect((await getFirstFindingDevice(secondScanId)).id).toBe(createdId);
});

it('keeps the checks of a deleted device in its scans', async () => {
  const scanId = await recordScan(services, [PRINTER]);

  await deleteDevice(services, (await findDevice(services, 'printer-1')).id);

  expect(await getFirstFindingDevice(scanId)).toMatchObject({ ip: PRINTER.ip, deleted: true });
});

it('keeps every check of a scan whose network is merged', async () => {
  await recordScan(services, [GATEWAY]);
  const knownNetworkId = (await getLatestNetwork(services)).id;
  services.wifi.setWifiInfo(buildWifiInfo({ ip: '198.51.100.9', gatewayIp: '198.51.100.1' }));
  const scanId = await recordScan(services, [{ ...TELNET_HOST, ip: '198.51.100.66' }]);
  const networkId = (await getLatestNetwork(services)).id;

  await mergeNetworks(services, { networkId, knownNetworkId });

  expect((await getSecurityChecks(services, scanId)).checks).toHaveLength(10);
});

it('leaves no row after the network is deleted', async () => {
  await recordScan(services, [GATEWAY, TELNET_HOST]);

  await deleteNetwork(services, (await getLatestNetwork(services)).id);

  expect(Object.values(await dumpTables(services)).flat()).toEqual([]);
});
