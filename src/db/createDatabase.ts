import pLimit from 'p-limit';

import type { Database, SqlConnection, SqlExecutor } from '@/types/database';
import { AppError } from '@/types/errors';

import { migrateDatabase } from './migrateDatabase';
import { runTransaction } from './runTransaction';

// The default rollback journal keeps all data in one file, which system backups copy whole.
const CONNECTION_PRAGMAS = 'PRAGMA foreign_keys = ON; PRAGMA busy_timeout = 5000';

type ConnectionFactory = () => Promise<SqlConnection>;

async function openMigratedConnection(openConnection: ConnectionFactory): Promise<SqlConnection> {
  let connection: SqlConnection | undefined;
  try {
    connection = await openConnection();
    await connection.executeScript(CONNECTION_PRAGMAS);
    await migrateDatabase(connection);
    return connection;
  } catch (error) {
    await connection?.close();
    if (error instanceof AppError) throw error;
    throw new AppError('databaseUnreadable', `Opening the database failed: ${String(error)}`, {
      cause: error,
    });
  }
}

/** Opens the connection on first use. After a failure to open, the next operation retries. */
export function createDatabase(openConnection: ConnectionFactory): Database {
  const runExclusively = pLimit(1);
  let connection: SqlConnection | null = null;

  function withConnection<Result>(operation: (sql: SqlExecutor) => Promise<Result>) {
    return runExclusively(async () => {
      connection ??= await openMigratedConnection(openConnection);
      return operation(connection);
    });
  }

  return {
    withConnection,
    withTransaction: (operation) => withConnection((sql) => runTransaction(sql, operation)),
    close: () =>
      runExclusively(async () => {
        await connection?.close();
        connection = null;
      }),
  };
}
