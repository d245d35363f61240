import { screen } from '@testing-library/react-native';

import { createDatabase } from '@/db/createDatabase';
import { migrateDatabase } from '@/db/migrateDatabase';
import { openNodeConnection } from '@dev/node/openNodeConnection';
import { createTestServices } from '@dev/testing/createTestServices';
import { pressButton, renderApp } from '@dev/testing/renderApp';

async function openNewerDatabase() {
  const connection = await openNodeConnection(':memory:');
  await migrateDatabase(connection);
  await connection.executeScript('PRAGMA user_version = 999');
  return connection;
}

it('asks for an update when the database is newer than the app', async () => {
  await renderApp({ ...createTestServices(), database: createDatabase(openNewerDatabase) });

  expect(screen.getByText('Update Netroster to continue')).toBeVisible();
});

it('starts on a retry after the database failed to open', async () => {
  const openConnection = jest.fn().mockRejectedValue(new Error('SQLITE_CANTOPEN'));
  await renderApp({ ...createTestServices(), database: createDatabase(openConnection) });
  openConnection.mockImplementation(() => openNodeConnection(':memory:'));

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Scan now' })).toBeVisible();
});
