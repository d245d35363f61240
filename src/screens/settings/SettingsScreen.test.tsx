import { screen } from '@testing-library/react-native';

import { RULES_VERSION } from '@/domain/security/rulesVersion';
import { dumpTables } from '@/services/scan/testing/queries';
import { recordSampleData } from '@/services/storage/testing/fixtures';
import { createTestServices } from '@dev/testing/createTestServices';
import { openTab, pressButton, pressControl, renderApp, restartApp } from '@dev/testing/renderApp';

let services;

beforeEach(async () => {
  services = await recordSampleData(createTestServices());
  await renderApp(services);
  await openTab('Settings');
});

it('shows the versions of the app and the rules', () => {
  expect(screen.getByText('Netroster 1.0.0')).toBeVisible();
  expect(screen.getByText(`Advisor rules version ${RULES_VERSION}`)).toBeVisible();
});

it('keeps the appearance after a restart', async () => {
  await pressControl('radio', 'Dark');

  await restartApp(services);
  await openTab('Settings');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

it('deletes nothing when the confirmation is cancelled', async () => {
  const expected = await dumpTables(services);

  await pressButton('Delete all data');
  await pressButton('Cancel');

  expect(await dumpTables(services)).toEqual(expected);
});

it('reports a failed deletion', async () => {
  jest.spyOn(services.files, 'listExports').mockRejectedValueOnce(new Error('EIO'));

  await pressButton('Delete all data');
  await pressButton('Delete everything');

  expect(screen.getByText(/^Not everything could be deleted/)).toBeOnTheScreen();
});

it('lists what a plan check sends', async () => {
  await pressButton('Privacy');

  expect(screen.getByText(/purchase token, the product ID/)).toBeVisible();
});

it.each([
  ['Device maker names', 'Copyright (c) silverwind'],
  ['Inter typeface', /^Copyright 2020 The Inter Project Authors/],
  ['Material Design Icons', /fonts are distributed under the Apache 2.0 license/],
])('shows the licence of %s', async (name, notice) => {
  await pressButton('Credits');

  await pressButton(name);

  expect(screen.getByText(notice)).toBeVisible();
});
