// Each function needs a connection outside a transaction, and covers every table of the schema.
import type { SqlExecutor } from '@/types/database';

import { runTransaction } from './runTransaction';
import { selectTableNames } from './selectTableNames';

/** Without foreign key enforcement, SQLite clears and copies whole tables, in any order. */
async function runScriptForEachTable(
  sql: SqlExecutor,
  buildScript: (tableName: string) => string,
): Promise<void> {
  const tableNames = await selectTableNames(sql);
  await sql.executeScript('PRAGMA foreign_keys = OFF');
  try {
    await runTransaction(sql, async () => {
      for (const tableName of tableNames) await sql.executeScript(buildScript(tableName));
    });
  } finally {
    await sql.executeScript('PRAGMA foreign_keys = ON');
  }
}

export async function eraseAllRows(sql: SqlExecutor): Promise<void> {
  await runScriptForEachTable(sql, (tableName) => `DELETE FROM ${tableName}`);
  // The remaining pages hold the bytes of deleted rows until the file is rebuilt.
  await sql.executeScript('VACUUM');
}

export async function copyDatabase(sql: SqlExecutor, outputPath: string): Promise<void> {
  await sql.runStatement('VACUUM INTO ?', [outputPath]);
}

/** The database at `sourcePath` must have the current schema and no foreign key violation. */
export async function replaceAllRows(sql: SqlExecutor, sourcePath: string): Promise<void> {
  await sql.runStatement('ATTACH ? AS source', [sourcePath]);
  try {
    // OR FAIL needs no statement journal, which expo-sqlite would keep in memory.
    await runScriptForEachTable(
      sql,
      (tableName) =>
        `DELETE FROM main.${tableName};
         INSERT OR FAIL INTO main.${tableName} SELECT * FROM source.${tableName}`,
    );
  } finally {
    await sql.executeScript('DETACH source');
  }
}
