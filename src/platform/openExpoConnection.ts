import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/types/database';

const DATABASE_NAME = 'netroster.db';

/** Without arguments, opens the app's own database. */
export async function openExpoConnection(
  fileName = DATABASE_NAME,
  directory?: string,
): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName, {}, directory);
  return {
    executeScript: (sql) => database.execAsync(sql),
    runStatement: async (sql, parameters = []) => {
      const { changes } = await database.runAsync(sql, parameters);
      return changes;
    },
    queryRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
