import { listNetworks } from '@/services/networks/listNetworks';
import { buildHost, buildWifiInfo } from '@dev/fakes/buildHost';
import { createMonitoredServices } from '@dev/testing/monitoring';
import { recordScan } from '@dev/testing/recordScan';
import { GATEWAY, VISITOR } from '@dev/testing/testHosts';

import { confirmMonitoredNetwork } from './confirmMonitoredNetwork';
import { setNetworkMonitored } from './setNetworkMonitored';

const UNKNOWN_BSSID = '50:c7:bf:00:00:99';

let services;

beforeEach(async () => {
  services = await createMonitoredServices();
});

function confirmWifi(overrides = {}) {
  const wifi = buildWifiInfo(overrides);
  services.wifi.setWifiInfo(wifi);
  return confirmMonitoredNetwork(services, { wifi, signal: new AbortController().signal });
}

it('confirms a known BSSID without a request', async () => {
  expect(await confirmWifi()).toMatchObject({ ssid: 'Maple Street' });
  expect(services.scanProbe.identifiedAddresses).toEqual([]);
});

it('confirms a new mesh access point by the devices behind it', async () => {
  expect(await confirmWifi({ bssid: UNKNOWN_BSSID })).toMatchObject({ ssid: 'Maple Street' });
});

it('does not confirm by an equal SSID', async () => {
  services.scanProbe.hosts = [GATEWAY];

  expect(await confirmWifi({ bssid: UNKNOWN_BSSID })).toBeNull();
});

it.each([
  ['subnet', { ip: '198.51.100.7', gatewayIp: '198.51.100.1' }],
  ['gateway address', { gatewayIp: '192.0.2.254' }],
])('sends no request with another %s', async (_, overrides) => {
  expect(await confirmWifi({ ...overrides, bssid: null })).toBeNull();
  expect(services.scanProbe.identifiedAddresses).toEqual([]);
});

it('sends no request on the BSSID of an unmonitored network', async () => {
  const cafeWifi = { ssid: 'Café', bssid: UNKNOWN_BSSID };
  services.wifi.setWifiInfo(buildWifiInfo(cafeWifi));
  await recordScan(services, [buildHost({ ip: GATEWAY.ip }), VISITOR]);

  expect(await confirmWifi(cafeWifi)).toBeNull();
  expect(services.scanProbe.identifiedAddresses).toEqual([]);
});

it('sends no request after the network is deselected', async () => {
  const [network] = await listNetworks(services);
  await setNetworkMonitored(services, { networkId: network.id, isMonitored: false });

  expect(await confirmWifi({ bssid: null })).toBeNull();
  expect(services.scanProbe.identifiedAddresses).toEqual([]);
});

it('does not confirm when the phone changes network during the requests', async () => {
  services.scanProbe.identifyHosts = async () => {
    services.wifi.setWifiInfo(buildWifiInfo({ ip: '192.0.2.7' }));
    return services.scanProbe.hosts;
  };

  expect(await confirmWifi({ bssid: null })).toBeNull();
});
