import type { SqlExecutor } from '@/types/database';

export async function selectTableNames(sql: SqlExecutor): Promise<string[]> {
  const tables = await sql.queryRows<{ name: string }>(
    "SELECT name FROM main.sqlite_schema WHERE type = 'table'",
  );
  return tables.map(({ name }) => name);
}
