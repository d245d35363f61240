import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import {
  enterText,
  launchApp,
  openDevice,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from '@dev/testing/renderApp';
import { GATEWAY, PRINTER, TV } from '@dev/testing/testHosts';

function listVisibleAddresses() {
  return screen.getAllByText(/^192\.0\.2\.\d+/).map((text) => text.props.children.split(' ')[0]);
}

it('1. First scan: lists the gateway, fills the inventory and shows no alert', async () => {
  const services = createTestServices();
  services.permissions.hasLocalNetworkPrompt = Platform.OS === 'ios';
  services.scanProbe.hosts = [GATEWAY, PRINTER];
  await launchApp(services);
  while (screen.queryByRole('button', { name: 'Continue' })) await pressButton('Continue');

  await pressButton('Scan now');
  const resultAddresses = listVisibleAddresses();
  await openTab('Devices');

  expect(resultAddresses).toEqual(['192.0.2.1', '192.0.2.30', '192.0.2.100']);
  expect(listVisibleAddresses()).toEqual(resultAddresses);
  expect(services.notifier.scheduledBatches).toEqual([]);
});

it('2. Rename: lists the new name after a restart', async () => {
  const services = createTestServices();
  await recordScan(services, [GATEWAY, TV]);
  await renderApp(services);
  await openDevice('lounge-tv');

  await pressButton('Edit device');
  await enterText('Name', 'Living room TV');
  await pressButton('Save');
  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Living room TV' })).toBeVisible();

  await restartApp(services);
  await openTab('Devices');
  expect(screen.getByRole('button', { name: 'Living room TV' })).toBeVisible();
});

it('3. Name validation: blocks saving 41 characters and shows an error', async () => {
  const services = createTestServices();
  await recordScan(services, [GATEWAY, TV]);
  await renderApp(services);
  await openDevice('lounge-tv');
  await pressButton('Edit device');

  await enterText('Name', 'a'.repeat(41));
  await pressButton('Save');
  expect(screen.getByText('Use 40 characters or fewer.')).toBeVisible();

  await restartApp(services);
  await openTab('Devices');
  expect(screen.getByRole('button', { name: 'lounge-tv' })).toBeVisible();
});

it('4. Historical name: keeps "printer-1" with the "last seen name" label', async () => {
  const services = createTestServices();
  await recordScan(services, [GATEWAY, PRINTER]);
  services.scanProbe.hosts = [GATEWAY, { ...PRINTER, clues: [] }];
  await renderApp(services);

  await pressButton('Scan now');

  expect(screen.getByRole('button', { name: 'printer-1' })).toHaveTextContent(/last seen name/);
});

it('7. Diff: lists a device that the second scan lacks as missing', async () => {
  const services = createTestServices();
  await recordScan(services, [GATEWAY, PRINTER]);
  await recordScan(services, [GATEWAY]);
  await renderApp(services);

  await pressButton('Compare scans');

  expect(screen.getByRole('heading', { name: 'Missing' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'printer-1' })).toHaveTextContent(/asleep or away/);
});
