import { screen } from '@testing-library/react-native';

import { recordSampleData } from '@/services/storage/testing/fixtures';
import { createTestServices } from '@dev/testing/createTestServices';
import { openTab, pressButton, renderApp } from '@dev/testing/renderApp';

it('11. Delete all data: shows the empty states of Inventory and History', async () => {
  await renderApp(await recordSampleData(createTestServices()));
  await openTab('History');
  await openTab('Devices');
  expect(screen.getByRole('button', { name: 'Study printer' })).toBeVisible();

  await openTab('Settings');
  await pressButton('Delete all data');
  await pressButton('Delete everything');

  await openTab('Devices');
  expect(screen.getByText('No devices yet — run a scan')).toBeVisible();
  await openTab('History');
  expect(screen.getByText('No history yet')).toBeVisible();
});
