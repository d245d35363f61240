import { screen } from '@testing-library/react-native';

import { buildHost, buildWifiInfo } from '@dev/fakes/buildHost';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import {
  enterText,
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '@dev/testing/renderApp';
import { GATEWAY, LAPTOP, PRINTER, TV } from '@dev/testing/testHosts';

const OFFICE_WIFI = buildWifiInfo({
  ip: '198.51.100.9',
  gatewayIp: '198.51.100.1',
  ssid: 'Office',
});

let services;

beforeEach(async () => {
  services = createTestServices();
  await recordScan(services, [GATEWAY, PRINTER, TV, LAPTOP]);
});

async function openInventory() {
  await renderApp(services);
  await openTab('Devices');
}

function listVisibleNames() {
  return screen
    .queryAllByText(/^(printer-1|lounge-tv|study-laptop)$/)
    .map((text) => text.props.children);
}

it('sorts by IP address numerically', async () => {
  await openInventory();

  expect(listVisibleNames()).toEqual(['printer-1', 'lounge-tv', 'study-laptop']);
});

it('sorts by name on request', async () => {
  await openInventory();

  await pressButton('Sort devices');
  await pressControl('radio', 'Name');

  expect(listVisibleNames()).toEqual(['lounge-tv', 'printer-1', 'study-laptop']);
});

it('finds a device by a MAC address typed with other separators', async () => {
  await openInventory();

  await enterText('Search devices', ' 00-1B-21 ');

  expect(listVisibleNames()).toEqual(['study-laptop']);
});

it('restores the list from the state without matches', async () => {
  await openInventory();
  await enterText('Search devices', 'toaster');

  await pressButton('Show all devices');

  expect(listVisibleNames()).toHaveLength(3);
});

it('filters by presence in the last scan', async () => {
  await recordScan(services, [GATEWAY, TV]);
  await openInventory();

  await pressControl('radio', 'In last scan 3');

  expect(listVisibleNames()).toEqual(['lounge-tv']);
});

it('marks the selected devices as trusted', async () => {
  await openInventory();
  await pressButton('Select');
  await pressControl('checkbox', 'printer-1');
  await pressControl('checkbox', 'lounge-tv');

  await pressButton('Mark as trusted');
  await pressControl('radio', 'Trusted 2');

  expect(listVisibleNames()).toEqual(['printer-1', 'lounge-tv']);
});

it('switches to the devices of another network', async () => {
  services.wifi.setWifiInfo(OFFICE_WIFI);
  await recordScan(services, [buildHost({ ip: '198.51.100.1' })]);
  await openInventory();

  await pressButton('Network: Office');
  await pressControl('radio', 'Maple Street');

  expect(listVisibleNames()).toHaveLength(3);
});

it('shows a newly scanned network in place of the selected one', async () => {
  await renderApp(services);
  await pressButton('to review');
  await flushUpdates(() => services.wifi.setWifiInfo(OFFICE_WIFI));
  services.scanProbe.hosts = [buildHost({ ip: '198.51.100.1' })];

  await openTab('Home');
  await pressButton('Scan now');
  await openTab('Devices');

  expect(screen.getByRole('button', { name: 'Network: Office' })).toBeVisible();
});
