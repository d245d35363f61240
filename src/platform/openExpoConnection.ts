import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/types/database';

const DATABASE_NAME = 'netroster.db';

export async function openExpoConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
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
