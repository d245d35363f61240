import { screen } from '@testing-library/react-native';

import { WIFI_DETAILS_POLL_INTERVAL_MS } from '@/config/tools';
import { buildWifiInfo } from '@dev/fakes/buildHost';
import { createTestServices } from '@dev/testing/createTestServices';
import { openTab, pressButton } from '@dev/testing/renderApp';

import { advanceTimers, openTool } from './testing/toolActions';

let services;

beforeEach(() => {
  services = createTestServices();
});

it('shows the values of the connection', async () => {
  await openTool(services, /Wi-Fi details/);

  for (const text of [
    'Maple Street',
    '50:c7:bf:00:00:02',
    '−42 dBm',
    'Excellent',
    /2437 MHz/,
    '6',
    '144 Mbps',
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

it('gives the reason for each value that iOS withholds', async () => {
  services.wifi.hasIosLimits = true;

  await openTool(services, /Wi-Fi details/);

  expect(screen.getAllByText('Not available')).toHaveLength(4);
  expect(screen.getAllByText('Your phone doesn’t share this with apps.')).toHaveLength(4);
});

it('shows the SSID once location is granted', async () => {
  services.permissions.locationStatus = 'denied';
  await openTool(services, /Wi-Fi details/);
  expect(screen.getAllByText('Needs precise location access.')).toHaveLength(2);

  await pressButton('Allow location');

  expect(screen.getByText('Maple Street')).toBeVisible();
});

it('offers no snapshot without Wi-Fi', async () => {
  services.wifi.setWifiInfo(null);

  await openTool(services, /Wi-Fi details/);

  expect(screen.getByRole('heading', { name: 'Not connected to Wi-Fi' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Save to History' })).toBeNull();
});

it('saves a snapshot that History opens', async () => {
  await openTool(services, /Wi-Fi details/);

  await pressButton('Save to History');
  await openTab('History');
  await pressButton(/Wi-Fi details/);

  expect(screen.getByText('50:c7:bf:00:00:02')).toBeVisible();
});

it('does not save an unchanged reading twice', async () => {
  await openTool(services, /Wi-Fi details/);

  await pressButton('Save to History');
  await advanceTimers(WIFI_DETAILS_POLL_INTERVAL_MS);

  expect(screen.getByRole('button', { name: 'Saved to History' })).toBeDisabled();
});

it('offers to save a changed reading', async () => {
  await openTool(services, /Wi-Fi details/);
  await pressButton('Save to History');

  services.wifi.wifiInfo = buildWifiInfo({ rssiDbm: -70 });
  await advanceTimers(WIFI_DETAILS_POLL_INTERVAL_MS);

  expect(screen.getByRole('button', { name: 'Save to History' })).toBeEnabled();
});
