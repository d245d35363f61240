import type { SqlExecutor } from '@/types/database';

export async function runTransaction<Result>(
  sql: SqlExecutor,
  operation: (sql: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await sql.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation(sql);
    await sql.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has rolled back already and ROLLBACK fails.
    await sql
      .executeScript('ROLLBACK')
      .catch((rollbackError: unknown) => console.warn('ROLLBACK failed', rollbackError));
    throw error;
  }
}
