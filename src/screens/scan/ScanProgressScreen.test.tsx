import { screen } from '@testing-library/react-native';

import { TRIAL_MS } from '@/config/plan';
import { ENTITLEMENT_KEY } from '@/services/entitlement/recordStorage';
import { createTestServices } from '@dev/testing/createTestServices';
import { flushUpdates, pressButton, renderApp } from '@dev/testing/renderApp';
import { GATEWAY, LAPTOP, PRINTER, TV } from '@dev/testing/testHosts';

let services;

beforeEach(async () => {
  services = createTestServices();
  services.scanProbe.hosts = [GATEWAY, PRINTER, TV, LAPTOP];
  await renderApp(services);
});

async function startPausedScan(fraction = 0.5) {
  services.scanProbe.pauseNextScan(fraction);
  await pressButton('Scan now');
}

it('shows the probed address count', async () => {
  await startPausedScan();

  expect(screen.getByText('127 of 254 addresses checked')).toBeVisible();
});

it('lists the devices found so far', async () => {
  await startPausedScan();

  expect(screen.getByText('4 devices found')).toBeVisible();
  expect(screen.getByText('printer-1')).toBeVisible();
  expect(screen.getByText('Looking for a name…')).toBeVisible();
});

it('opens the partial result after Cancel', async () => {
  await startPausedScan();

  await pressButton('Cancel');

  expect(screen.getByText('Scan stopped early')).toBeVisible();
  expect(screen.getByRole('button', { name: 'printer-1' })).toBeVisible();
});

it('names the cause when Wi-Fi is lost', async () => {
  await startPausedScan();

  await flushUpdates(() => services.wifi.setWifiInfo(null));

  expect(screen.getByText('Wi-Fi dropped during the scan')).toBeVisible();
});

it('opens the results while silent addresses are still probed', async () => {
  await startPausedScan(0.9);

  await pressButton('View results');

  expect(screen.getByText('Still checking quiet addresses')).toBeVisible();
  expect(screen.getByRole('button', { name: 'study-laptop' })).toBeVisible();
});

it('removes the progress line from early results when the scan ends', async () => {
  await startPausedScan(0.9);
  await pressButton('View results');

  await flushUpdates(() => services.scanProbe.resumeScan());

  expect(screen.queryByText('Still checking quiet addresses')).toBeNull();
  expect(screen.getByText('5 devices')).toBeVisible();
});

it('offers the system settings when local network access is denied', async () => {
  services.permissions.isLocalNetworkGranted = false;
  await pressButton('Scan now');

  await pressButton('Open phone settings');

  expect(services.permissions.systemSettingsOpenCount).toBe(1);
});

it('scans again after an unexpected error', async () => {
  jest.spyOn(services.scanProbe, 'scanNetwork').mockRejectedValueOnce(new Error('EMFILE'));
  await pressButton('Scan now');

  await pressButton('Try again');

  expect(screen.getByText('5 devices')).toBeVisible();
});

it('opens the paywall when the trial ends between the tap and the start of the scan', async () => {
  const json = await services.entitlementStorage.getItem(ENTITLEMENT_KEY);
  jest
    .spyOn(services.entitlementStorage, 'getItem')
    .mockResolvedValueOnce(json)
    .mockImplementationOnce(async () => {
      services.clock.advanceTime(TRIAL_MS);
      return json;
    });

  await pressButton('Scan now');
  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeVisible();

  await pressButton('Close');
  expect(screen.getByRole('button', { name: 'Scan now' })).toBeVisible();
});
