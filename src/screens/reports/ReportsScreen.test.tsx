import { basename } from 'node:path';

import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/config/time';
import { getEntitlement } from '@/services/entitlement/access';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { openTab, pressButton, pressControl, renderApp } from '@dev/testing/renderApp';
import { GATEWAY, PRINTER } from '@dev/testing/testHosts';

let services;

beforeEach(() => {
  services = createTestServices();
});

async function openFromSettings() {
  await renderApp(services);
  await openTab('Settings');
  await pressButton('Reports');
}

function listSharedFileNames() {
  return services.files.sharedFiles.map(({ path }) => basename(path));
}

it('offers a scan when there is none to export', async () => {
  await openFromSettings();

  expect(screen.getByText('No scans to report on')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Scan now' })).toBeVisible();
});

it('shares a PDF of the latest scan by default', async () => {
  await recordScan(services, [GATEWAY]);
  await recordScan(services, [GATEWAY, PRINTER]);
  await openFromSettings();

  await pressButton('Share PDF');

  expect(listSharedFileNames()).toEqual(['Netroster-Maple-Street-2027-01-08-1114.pdf']);
});

it('shares the scan that the user picks', async () => {
  await recordScan(services, [GATEWAY]);
  await recordScan(services, [GATEWAY, PRINTER]);
  await openFromSettings();

  await pressButton('Choose a scan');
  await pressControl('radio', /2 devices/);
  await pressButton('Share PDF');

  expect(listSharedFileNames()).toEqual(['Netroster-Maple-Street-2027-01-08-1014.pdf']);
});

it('opens with the scan of a History row', async () => {
  await recordScan(services, [GATEWAY]);
  await recordScan(services, [GATEWAY, PRINTER]);
  await renderApp(services);
  await openTab('History');

  await pressButton(/^Actions for the scan at 10:14/);
  await pressButton('Export a report');
  await pressButton('Share PDF');

  expect(listSharedFileNames()).toEqual(['Netroster-Maple-Street-2027-01-08-1014.pdf']);
});

it('explains a failed export until a retry succeeds', async () => {
  await recordScan(services, [GATEWAY]);
  jest.spyOn(services.files, 'writePdf').mockRejectedValueOnce(new Error('ENOSPC'));
  await openFromSettings();

  await pressButton('Share PDF');
  expect(screen.getByText('The file couldn’t be created')).toBeVisible();

  await pressButton('Share PDF');
  expect(screen.queryByText('The file couldn’t be created')).toBeNull();
});

it('opens the paywall and shares nothing after the trial', async () => {
  await recordScan(services, [GATEWAY]);
  // The first read starts the trial.
  await getEntitlement(services);
  services.clock.advanceTime(15 * DAY_MS);
  await openFromSettings();

  await pressButton('Share PDF');

  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeVisible();
  expect(listSharedFileNames()).toEqual([]);
});
