import { openDatabaseAsync } from 'expo-sqlite';

import { openExpoConnection } from './openExpoConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function openMockedConnection(database) {
  openDatabaseAsync.mockResolvedValue(database);
  return openExpoConnection();
}

it('binds parameters and returns the number of changed rows', async () => {
  const runAsync = jest.fn().mockResolvedValue({ changes: 2, lastInsertRowId: 9 });
  const connection = await openMockedConnection({ runAsync });

  const rowCount = await connection.runStatement('UPDATE devices SET note = ?', ["it's mine"]);

  expect(rowCount).toBe(2);
  expect(runAsync).toHaveBeenCalledWith('UPDATE devices SET note = ?', ["it's mine"]);
});

// expo-sqlite binds an undefined argument as one parameter.
it('passes an empty list for a query without parameters', async () => {
  const getAllAsync = jest.fn().mockResolvedValue([{ id: 'device-1' }]);
  const connection = await openMockedConnection({ getAllAsync });

  const rows = await connection.queryRows('SELECT id FROM devices');

  expect(rows).toEqual([{ id: 'device-1' }]);
  expect(getAllAsync).toHaveBeenCalledWith('SELECT id FROM devices', []);
});
