import Sqlite from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '@/types/database';

export async function openNodeConnection(path: string): Promise<SqlConnection> {
  const database = new Sqlite(path);
  // expo-sqlite is compiled with this default.
  database.exec('PRAGMA temp_store = MEMORY');
  return {
    executeScript: async (sql) => {
      database.exec(sql);
    },
    runStatement: async (sql, parameters = []) => database.prepare(sql).run(...parameters).changes,
    queryRows: async <Row>(sql: string, parameters: SqlValue[] = []) =>
      database.prepare<SqlValue[], Row>(sql).all(...parameters),
    close: async () => {
      database.close();
    },
  };
}
