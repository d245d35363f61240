import { screen } from '@testing-library/react-native';

import { createDatabase } from '@/db/createDatabase';
import { migrateDatabase } from '@/db/migrateDatabase';
import { updateSettings } from '@/services/settings/settings';
import { openNodeConnection } from '@dev/node/openNodeConnection';
import { createTestServices } from '@dev/testing/createTestServices';
import { flushUpdates, pressButton, renderApp } from '@dev/testing/renderApp';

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

describe('after maintenance', () => {
  /** Renders the app and returns a function that completes the pending maintenance. */
  async function renderWithPendingMaintenance(services) {
    let resolvePurchases;
    const purchases = new Promise((resolve) => (resolvePurchases = resolve));
    jest.spyOn(services.billing, 'currentPurchases').mockReturnValue(purchases);
    await renderApp(services);
    return () => flushUpdates(() => resolvePurchases([]));
  }

  it('reloads the saved data if the cleanup ran', async () => {
    const services = createTestServices();
    const completeMaintenance = await renderWithPendingMaintenance(services);
    const withConnection = jest.spyOn(services.database, 'withConnection');

    await completeMaintenance();

    expect(withConnection).toHaveBeenCalled();
  });

  it('does not reload the saved data if no cleanup was due', async () => {
    const services = createTestServices();
    await updateSettings(services, { lastCleanupAt: services.clock.getTime() });
    const completeMaintenance = await renderWithPendingMaintenance(services);
    const withConnection = jest.spyOn(services.database, 'withConnection');

    await completeMaintenance();

    expect(withConnection).not.toHaveBeenCalled();
  });
});
