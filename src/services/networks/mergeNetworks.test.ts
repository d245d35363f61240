import { getDeviceDetail } from '@/services/devices/getDeviceDetail';
import { listDevices } from '@/services/devices/listDevices';
import { trustDevices } from '@/services/devices/trustDevices';
import { updateDevice } from '@/services/devices/updateDevice';
import { listScans } from '@/services/history/listScans';
import { buildHtmlReport } from '@/services/reports/buildHtmlReport';
import { loadReportData } from '@/services/reports/loadReportData';
import { findDevice, listChanges } from '@/services/scan/testing/queries';
import { getSecurityChecks } from '@/services/security/getSecurityChecks';
import { getToolResult } from '@/services/tools/toolResults';
import { buildHost, buildWifiInfo } from '@dev/fakes/buildHost';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { recordToolResult } from '@dev/testing/recordToolResult';
import { NAMED_GATEWAY, PRINTER, TV } from '@dev/testing/testHosts';

import { listNetworks } from './listNetworks';
import { mergeNetworks } from './mergeNetworks';
import { renameNetwork } from './renameNetwork';
import { recordScanOnNewSubnet } from './testing/recordScanOnNewSubnet';

const NEW_GATEWAY = buildHost({ ip: NAMED_GATEWAY.ip, stableId: 'new-gateway-udn' });

let services;
let networkIds;

beforeEach(async () => {
  services = createTestServices();
  await recordScan(services, [NAMED_GATEWAY, TV, PRINTER]);
  const deviceId = (await findDevice(services, 'lounge-tv')).id;
  await updateDevice(services, { deviceId, edits: { customName: 'TV', note: 'Bought in May' } });
  await recordScanOnNewSubnet(services, [NEW_GATEWAY, TV]);
  const [network, known] = await listNetworks(services);
  networkIds = { networkId: network.id, knownNetworkId: known.id };
});

it('leaves the known network, with its name and the new subnet', async () => {
  await renameNetwork(services, { networkId: networkIds.knownNetworkId, customName: 'Home' });

  const id = await mergeNetworks(services, networkIds);

  expect(await listNetworks(services)).toMatchObject([
    { id, customName: 'Home', ssid: 'Fibre', subnetCidr: '198.51.100.0/24' },
  ]);
});

it('carries names, notes and history over to recognized devices', async () => {
  const { id } = await findDevice(services, 'lounge-tv');

  await mergeNetworks(services, networkIds);

  expect(await getDeviceDetail(services, id)).toMatchObject({
    customName: 'TV',
    note: 'Bought in May',
    observationCount: 2,
    ipHistory: [{ ip: '198.51.100.41' }, { ip: TV.ip }],
  });
});

it('keeps a review status that was set on the new network', async () => {
  await trustDevices(services, [(await findDevice(services, 'lounge-tv')).id]);

  await mergeNetworks(services, networkIds);

  expect(await findDevice(services, 'lounge-tv')).toMatchObject({ reviewStatus: 'trusted' });
});

it('lists this phone once', async () => {
  const devices = await listDevices(services, await mergeNetworks(services, networkIds));

  expect(devices.filter(({ isThisPhone }) => isThisPhone)).toHaveLength(1);
});

it('does not count a device of the old subnet as seen in the last scan', async () => {
  await mergeNetworks(services, networkIds);

  expect(await findDevice(services, 'printer-1')).toMatchObject({ inLastScan: false });
});

it('joins later scans on the new subnet and recognizes a device that was away', async () => {
  const id = await mergeNetworks(services, networkIds);

  const scanId = await recordScanOnNewSubnet(services, [NEW_GATEWAY, TV, PRINTER]);

  expect(await listNetworks(services)).toMatchObject([{ id }]);
  expect(await listChanges(services, scanId)).toEqual(['ipChanged printer-1']);
});

it('joins later scans on the old subnet', async () => {
  const id = await mergeNetworks(services, networkIds);
  services.wifi.setWifiInfo(buildWifiInfo());

  await recordScan(services, [NAMED_GATEWAY, TV, PRINTER]);

  expect(await listNetworks(services)).toMatchObject([{ id, subnetCidr: '192.0.2.0/24' }]);
  expect(services.notifier.scheduledBatches).toEqual([]);
});

it('rejects merging a network into itself', async () => {
  const { networkId } = networkIds;

  await expect(mergeNetworks(services, { networkId, knownNetworkId: networkId })).rejects.toThrow(
    'must differ',
  );
});

it('moves tool results to the known network', async () => {
  const { id, networkId } = await recordToolResult(services);
  expect(networkId).toBe(networkIds.networkId);

  await mergeNetworks(services, networkIds);

  expect(await getToolResult(services, id)).toMatchObject({ networkId: networkIds.knownNetworkId });
});

it('counts only the latest scan as the last one when the networks alternated', async () => {
  services.wifi.setWifiInfo(buildWifiInfo());
  await recordScan(services, [NAMED_GATEWAY, TV, PRINTER]);
  await recordScanOnNewSubnet(services, [NEW_GATEWAY, TV]);

  await mergeNetworks(services, networkIds);

  expect(await findDevice(services, 'printer-1')).toMatchObject({ inLastScan: false });
});

it('links no devices by an identifier that one network found to be shared', async () => {
  const hostsWithSharedId = ['192.0.2.60', '192.0.2.61'].map((ip) =>
    buildHost({ ip, stableId: 'shared-udn' }),
  );
  await recordScanOnNewSubnet(services, [NEW_GATEWAY, TV, hostsWithSharedId[1]]);
  services.wifi.setWifiInfo(buildWifiInfo());
  const speaker = buildHost({ ip: '192.0.2.62', hostname: 'den', stableId: 'shared-udn' });
  await recordScan(services, [NAMED_GATEWAY, speaker]);
  await recordScan(services, [NAMED_GATEWAY, ...hostsWithSharedId]);
  const { id } = await findDevice(services, 'den');

  await mergeNetworks(services, networkIds);

  expect(await getDeviceDetail(services, id)).toMatchObject({ mergedRecords: [] });
});

describe('a scan of the old subnet', () => {
  let scanId;

  beforeEach(async () => {
    await mergeNetworks(services, networkIds);
    scanId = (await listScans(services, { offset: 0 })).items.at(-1).id;
  });

  it('keeps its subnet in the report', async () => {
    expect(buildHtmlReport(await loadReportData(services, scanId))).toContain('192.0.2.0/24');
  });

  it('keeps its gateway in the security checks', async () => {
    const { id } = await findDevice(services, 'gateway-1');

    expect(await getSecurityChecks(services, scanId)).toMatchObject({ gatewayDeviceId: id });
  });
});
