import { screen } from '@testing-library/react-native';

import { createTestServices } from '@dev/testing/createTestServices';
import { pressButton } from '@dev/testing/renderApp';

import { advanceTimers, layOutChart, openTool } from './testing/toolActions';

let services;

async function runTest() {
  await openTool(services, /Connection stability/);
  await pressButton('Run test');
  await advanceTimers(45_000);
}

beforeEach(() => {
  services = createTestServices();
});

it('locates loss beyond the Wi-Fi and charts both targets', async () => {
  services.speedApi.getRttMs = (index) => (index % 10 === 5 ? null : 20);

  await runTest();

  expect(screen.getByText('The trouble is beyond your Wi‑Fi')).toBeVisible();
  expect(layOutChart(/Your router: 0% loss.*Internet: 10% loss/)).toHaveLength(2);
});

it('shows no loss figure for a gateway that ignores ICMP', async () => {
  services.icmp.getRttMs = () => null;

  await runTest();

  expect(screen.getByText('Doesn’t answer')).toBeVisible();
  expect(screen.queryByText('100%')).toBeNull();
});

it('offers the system settings without the local network permission', async () => {
  services.permissions.isLocalNetworkGranted = false;
  await runTest();

  await pressButton('Open phone settings');

  expect(services.permissions.systemSettingsOpenCount).toBe(1);
});

it('is disabled offline', async () => {
  services.wifi.setMobileData(false);
  services.wifi.setWifiInfo(null);

  await openTool(services, /Connection stability/);

  expect(screen.getByRole('button', { name: 'Run test' })).toBeDisabled();
  expect(screen.getByText('You’re offline')).toBeVisible();
});
