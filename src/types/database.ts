export type SqlValue = string | number | null;

/** Each call crosses to native code on a phone, so write many rows with one statement. */
export interface SqlExecutor {
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns the number of changed rows. */
  runStatement(sql: string, parameters?: SqlValue[]): Promise<number>;
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}

/** One connection, opened and migrated on first use. Operations run one at a time. */
export interface Database {
  /** Runs `operation` with exclusive use of the connection, outside a transaction. */
  withConnection<Result>(operation: (sql: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Commits when `operation` resolves and rolls back when it rejects. */
  withTransaction<Result>(operation: (sql: SqlExecutor) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}
