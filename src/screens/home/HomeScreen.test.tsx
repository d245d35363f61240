import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/config/time';
import { buildWifiInfo } from '@dev/fakes/buildHost';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { flushUpdates, pressButton, renderApp } from '@dev/testing/renderApp';
import { GATEWAY, PRINTER, VISITOR } from '@dev/testing/testHosts';

let services;

beforeEach(() => {
  services = createTestServices();
});

it('shows the network name, gateway and subnet', async () => {
  await renderApp(services);

  expect(screen.getByText('Maple Street')).toBeVisible();
  expect(screen.getByText('Router 192.0.2.1 · 192.0.2.0/24')).toBeVisible();
});

it('disables Scan when Wi-Fi disconnects', async () => {
  await renderApp(services);

  await flushUpdates(() => services.wifi.setWifiInfo(null));

  expect(screen.getByText('Connect to Wi-Fi to scan')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Scan now' })).toBeDisabled();
});

it('shows the age and device count of the last scan', async () => {
  await recordScan(services, [GATEWAY, PRINTER]);
  services.clock.advanceTime(2 * HOUR_MS);

  await renderApp(services);

  expect(screen.getByText('Last scan · 2 hours ago')).toBeVisible();
  expect(screen.getByRole('button', { name: 'devices' })).toHaveTextContent('3devices');
});

it('does not show the scans of another network', async () => {
  await recordScan(services, [GATEWAY, PRINTER]);
  services.wifi.setWifiInfo(buildWifiInfo({ ssid: 'Café', bssid: '24:a4:3c:00:00:02' }));

  await renderApp(services);

  expect(screen.getByText('Ready for the first scan')).toBeVisible();
});

it('shows a scan saved in the background when the app returns', async () => {
  await recordScan(services, [GATEWAY]);
  await renderApp(services);
  await recordScan(services, [GATEWAY, VISITOR]);

  await flushUpdates(() => services.lifecycle.setState('foreground'));

  expect(screen.getByRole('button', { name: 'visitor-pc' })).toHaveTextContent(/New/);
});

it('opens the unreviewed devices from the review count', async () => {
  await recordScan(services, [GATEWAY, PRINTER]);
  await renderApp(services);

  await pressButton('to review');

  expect(screen.getByRole('radio', { name: 'Unreviewed 2' })).toBeChecked();
});

it('shows the network name after location is allowed', async () => {
  services.permissions.locationStatus = 'denied';
  await renderApp(services);

  await pressButton('Allow location');

  expect(screen.getByText('Maple Street')).toBeVisible();
});
