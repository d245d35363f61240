import type { ZodType } from 'zod';

import { selectTableNames } from '@/db/selectTableNames';
import type { SqlExecutor } from '@/types/database';

import { COLUMN_FORMATS } from './columnFormats';
import { MAX_TIME } from './entitySchemas';

const MAX_TEXT_LENGTH = 2_000_000;
const BATCH_SIZE = 25;

interface Column {
  name: string;
  type: string;
}

function buildTypeCondition({ name, type }: Column): string {
  const condition =
    type === 'TEXT'
      ? `typeof("${name}") = 'text' AND length("${name}") <= ${MAX_TEXT_LENGTH}`
      : // Text and blobs sort after every number, so the range excludes them too.
        `"${name}" BETWEEN -${MAX_TIME} AND ${MAX_TIME}`;
  return `("${name}" IS NULL OR ${condition})`;
}

async function validateColumnTypes(sql: SqlExecutor, tableName: string): Promise<void> {
  const columns = await sql.queryRows<Column>('SELECT name, type FROM pragma_table_info(?)', [
    tableName,
  ]);
  const [invalidRow] = await sql.queryRows(
    `SELECT 1 FROM ${tableName} WHERE NOT (${columns.map(buildTypeCondition).join(' AND ')}) LIMIT 1`,
  );
  if (invalidRow) throw new Error(`${tableName} has a value of the wrong type or out of range`);
}

/** Scans repeat the same values, so only the distinct ones are read into JavaScript. */
async function validateColumnFormat(
  sql: SqlExecutor,
  tableName: string,
  expression: string,
  schema: ZodType,
): Promise<void> {
  await sql.executeScript(
    `DROP TABLE IF EXISTS temp.distinct_values;
     CREATE TEMP TABLE distinct_values AS
       SELECT DISTINCT ${expression} AS value FROM ${tableName}`,
  );
  for (let offset = 0; ; offset += BATCH_SIZE) {
    const rows = await sql.queryRows<{ value: unknown }>(
      'SELECT value FROM distinct_values WHERE rowid > ? ORDER BY rowid LIMIT ?',
      [offset, BATCH_SIZE],
    );
    for (const { value } of rows) schema.parse(value);
    if (rows.length < BATCH_SIZE) return;
  }
}

/** Rejects unless the repositories can read every value. The schema must be the current one. */
export async function validateValues(sql: SqlExecutor): Promise<void> {
  for (const tableName of await selectTableNames(sql)) {
    await validateColumnTypes(sql, tableName);
    for (const [expression, schema] of Object.entries(COLUMN_FORMATS[tableName] ?? {})) {
      await validateColumnFormat(sql, tableName, expression, schema);
    }
  }
}
