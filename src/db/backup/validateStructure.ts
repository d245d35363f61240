import { isEqual } from 'es-toolkit';

import type { SqlExecutor } from '@/types/database';

/** Returns the definitions of all tables, indexes, views and triggers. */
export function selectSchema(sql: SqlExecutor): Promise<unknown[]> {
  return sql.queryRows('SELECT type, name, sql FROM sqlite_schema ORDER BY name');
}

/** Compares the schema first, so that no view, trigger or constraint from the file is evaluated. */
export async function validateStructure(
  sql: SqlExecutor,
  expectedSchema: unknown[],
): Promise<void> {
  await sql.executeScript('PRAGMA trusted_schema = OFF; PRAGMA cell_size_check = ON');
  if (!isEqual(await selectSchema(sql), expectedSchema)) {
    throw new Error('sqlite_schema differs from the schema of its user_version');
  }
  const [result] = await sql.queryRows<{ integrity_check: string }>('PRAGMA integrity_check(1)');
  if (result?.integrity_check !== 'ok') {
    throw new Error(`integrity_check failed: ${result?.integrity_check}`);
  }
  const [violation] = await sql.queryRows('SELECT * FROM pragma_foreign_key_check LIMIT 1');
  if (violation) throw new Error(`foreign_key_check failed: ${JSON.stringify(violation)}`);
}
