import { randomBytes } from 'node:crypto';
import type { TestContext } from 'node:test';

import { Pool } from 'pg';

/** Creates an empty schema and drops it when the test ends. `url` and `pool` see only that schema. */
export async function createTestDatabase(context: TestContext) {
  if (!process.env.DATABASE_URL) {
    throw new Error(
      'DATABASE_URL is not set. The server tests need PostgreSQL, for example DATABASE_URL=postgres://localhost/postgres',
    );
  }
  const schemaName = `netroster_test_${randomBytes(8).toString('hex')}`;
  const url = new URL(process.env.DATABASE_URL);
  url.searchParams.set('options', `--search_path=${schemaName}`);
  url.searchParams.set('application_name', schemaName);

  const pool = new Pool({ connectionString: url.href });
  await pool.query(`CREATE SCHEMA ${schemaName}`);
  context.after(async () => {
    await pool.query(`DROP SCHEMA ${schemaName} CASCADE`);
    await pool.end();
  });
  return { url: url.href, pool };
}
