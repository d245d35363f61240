import { screen } from '@testing-library/react-native';

import { buildWifiInfo } from '@dev/fakes/buildHost';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { flushUpdates, openDevice, pressButton, renderApp } from '@dev/testing/renderApp';
import { GATEWAY, LAPTOP } from '@dev/testing/testHosts';

let services;

beforeEach(async () => {
  services = createTestServices();
  await recordScan(services, [GATEWAY, LAPTOP]);
  await renderApp(services);
  await openDevice('study-laptop');
  await pressButton('Router guidance');
});

it('states that blocking depends on the router', () => {
  expect(screen.getByText('Blocking depends on your router')).toBeVisible();
});

it('opens the admin page of the gateway', async () => {
  await pressButton('Open 192.0.2.1');

  expect(services.system.openedUrls).toEqual(['http://192.0.2.1/']);
});

it('copies the IP address of the device', async () => {
  await pressButton('Copy IP address');

  expect(services.system.clipboardText).toBe('192.0.2.112');
});

it('does not link to the gateway of another network with the same address', async () => {
  const otherWifi = buildWifiInfo({ ssid: 'Café', bssid: '24:a4:3c:00:00:02' });

  await flushUpdates(() => services.wifi.setWifiInfo(otherWifi));

  expect(screen.queryByRole('button', { name: 'Open 192.0.2.1' })).toBeNull();
  expect(screen.getByText(/Join “Maple Street” first/)).toBeVisible();
});
