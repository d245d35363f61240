import { truncateSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DAY_MS } from '@/config/time';
import { hasAccess } from '@/services/entitlement/access';
import { updateSettings } from '@/services/settings/settings';
import { recordSampleData, writeBackup } from '@/services/storage/testing/fixtures';
import { createTestServices } from '@dev/testing/createTestServices';
import { openTab, pressButton, pressControl, renderApp } from '@dev/testing/renderApp';

const SAMPLE_CONTENTS = '1 network · 4 devices · 2 scans · 1 tool result';

let services;

async function openStorage() {
  await renderApp(services);
  await openTab('Settings');
  await pressButton('Storage & backup');
}

it('states the 25 MB backup quota only on Android', async () => {
  services = createTestServices();

  await openStorage();

  expect(screen.queryByText(/25 MB/) !== null).toBe(Platform.OS === 'android');
});

describe('with scans that are 60 days old, after the trial', () => {
  beforeEach(async () => {
    services = await recordSampleData(createTestServices());
    // The first read starts the trial.
    await hasAccess(services);
    services.clock.advanceTime(60 * DAY_MS);
    await openStorage();
  });

  it('shows the size and the contents', () => {
    expect(screen.getByText(/^\d+ KB$/)).toBeVisible();
    expect(screen.getByText(SAMPLE_CONTENTS)).toBeVisible();
  });

  it('deletes the announced scans when the period is shortened', async () => {
    await pressControl('radio', '30 days');
    await pressButton('Delete 2 scans');

    expect(screen.getByText('1 network · 4 devices · 1 tool result')).toBeVisible();
    expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
  });

  it('keeps the period and the scans when the confirmation is cancelled', async () => {
    await pressControl('radio', '30 days');
    await pressButton('Cancel');

    expect(screen.getByText(SAMPLE_CONTENTS)).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Forever' })).toBeChecked();
  });

  it('lengthens the period without a confirmation', async () => {
    await pressControl('radio', '90 days');
    await pressButton('Keep 90 days');

    await pressControl('radio', '365 days');

    expect(screen.getByRole('radio', { name: '365 days' })).toBeChecked();
  });

  it('shares a backup', async () => {
    await pressButton('Save a backup');

    expect(await hasAccess(services)).toBe(false);
    expect(services.files.sharedFiles).toMatchObject([{ format: 'backup' }]);
  });
});

describe('with a picked backup', () => {
  beforeEach(async () => {
    services = createTestServices();
    services.files.pickedPath = await writeBackup(await recordSampleData(createTestServices()));
  });

  it('shows its contents, then lists its devices', async () => {
    await openStorage();

    await pressButton('Restore a backup');
    expect(screen.getByText(SAMPLE_CONTENTS, { exact: false })).toBeOnTheScreen();
    await pressButton('Replace my data');
    await openTab('Devices');

    expect(screen.getByRole('button', { name: 'Study printer' })).toBeVisible();
  });

  it('keeps no copy when the confirmation is cancelled', async () => {
    await openStorage();

    await pressButton('Restore a backup');
    await pressButton('Cancel');

    expect(screen.getByText('No devices or scans')).toBeVisible();
    expect(await services.files.listExports()).toEqual([]);
  });

  it('announces that the retention period will change', async () => {
    await updateSettings(services, { retentionDays: 30 });
    services.clock.advanceTime(60 * DAY_MS);
    await openStorage();

    await pressButton('Restore a backup');

    expect(screen.getByText(/will change to Forever/)).toBeOnTheScreen();
  });

  it('names the cause of a rejection', async () => {
    truncateSync(services.files.pickedPath, 5000);
    await openStorage();

    await pressButton('Restore a backup');

    expect(screen.getByRole('heading', { name: 'That file is incomplete' })).toBeVisible();
  });
});
