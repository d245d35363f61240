import { recordCancelledScan } from '@/services/scan/testing/partialScans';
import { getLatestNetwork } from '@/services/scan/testing/queries';
import { buildHost, buildWifiInfo } from '@dev/fakes/buildHost';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { LAPTOP, NAMED_GATEWAY, PRINTER, TV, VISITOR } from '@dev/testing/testHosts';

import { findCurrentNetwork } from './findCurrentNetwork';
import { listNetworks } from './listNetworks';
import { recordScanOnNewSubnet } from './testing/recordScanOnNewSubnet';

let services;

beforeEach(() => {
  services = createTestServices();
});

const HOME_5G = buildWifiInfo({ ssid: 'Maple Street 5G', bssid: '50:c7:bf:00:00:05' });
const OFFICE_HOSTS = [
  buildHost({ ip: '192.0.2.1', hostname: 'gateway-1' }),
  buildHost({ ip: '192.0.2.10', hostname: 'reception-pc' }),
  buildHost({ ip: '192.0.2.11', hostname: 'accounts-nas' }),
];

it('joins the same network from another SSID and BSSID', async () => {
  await recordScan(services, [NAMED_GATEWAY, TV]);
  services.wifi.setWifiInfo(HOME_5G);

  await recordScan(services, [NAMED_GATEWAY, TV]);

  expect(await listNetworks(services)).toHaveLength(1);
});

it('keeps the network and its SSID when location is denied later', async () => {
  await recordScan(services, [NAMED_GATEWAY, TV]);
  services.permissions.locationStatus = 'denied';

  await recordScan(services, [NAMED_GATEWAY, TV]);

  expect(await listNetworks(services)).toMatchObject([{ ssid: 'Maple Street' }]);
});

it('separates two networks with an equal subnet, no SSID and one laptop in common', async () => {
  services.permissions.locationStatus = 'denied';
  await recordScan(services, [NAMED_GATEWAY, TV, PRINTER, LAPTOP]);

  await recordScan(services, [...OFFICE_HOSTS, LAPTOP]);

  expect(await listNetworks(services)).toHaveLength(2);
});

it('returns to the known network after an empty scan on another SSID created a duplicate', async () => {
  await recordScan(services, [NAMED_GATEWAY, TV]);
  const home = await getLatestNetwork(services);
  services.wifi.setWifiInfo(HOME_5G);
  await recordCancelledScan(services, []);

  await recordScan(services, [NAMED_GATEWAY, TV]);

  expect(await getLatestNetwork(services)).toMatchObject({ id: home.id });
});

it("does not learn another network's BSSID from an empty scan", async () => {
  services.permissions.locationStatus = 'denied';
  await recordScan(services, [NAMED_GATEWAY, TV, PRINTER]);
  services.permissions.locationStatus = 'granted';
  services.wifi.setWifiInfo(buildWifiInfo({ ssid: 'Office' }));
  await recordCancelledScan(services, []);

  await recordScan(services, OFFICE_HOSTS);

  expect(await listNetworks(services)).toMatchObject([{ ssid: 'Office' }, { ssid: null }]);
});

describe('findCurrentNetwork', () => {
  beforeEach(() => recordScan(services, [NAMED_GATEWAY, TV]));

  it('returns the network of the present Wi-Fi, not the latest one', async () => {
    await recordScanOnNewSubnet(services, [VISITOR]);

    services.wifi.setWifiInfo(buildWifiInfo());

    expect(await findCurrentNetwork(services)).toMatchObject({ ssid: 'Maple Street' });
  });

  it.each([
    ['without Wi-Fi', null],
    ['on an unknown Wi-Fi', buildWifiInfo({ ssid: 'Cafe', bssid: '3c:a6:2f:00:00:09' })],
  ])('returns null %s', async (_, wifiInfo) => {
    services.wifi.setWifiInfo(wifiInfo);

    expect(await findCurrentNetwork(services)).toBeNull();
  });
});
