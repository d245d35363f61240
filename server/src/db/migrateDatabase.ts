import { Client } from 'pg';

import { MIGRATIONS } from './migrations';

const CONNECTION_TIMEOUT_MS = 10_000;

/** Applies the pending migrations in one transaction. */
export async function migrateDatabase(databaseUrl: string, migrations = MIGRATIONS): Promise<void> {
  // A separate connection, because the pool's query timeout is too short for a migration.
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query('BEGIN');
    // Serializes instances that start at the same time.
    await client.query("SELECT pg_advisory_xact_lock(hashtext('netroster_migrations'))");
    await client.query(
      'CREATE TABLE IF NOT EXISTS schema_migrations (version integer PRIMARY KEY)',
    );
    for (const [index, sql] of migrations.entries()) {
      const { rowCount } = await client.query(
        'INSERT INTO schema_migrations (version) VALUES ($1) ON CONFLICT DO NOTHING',
        [index + 1],
      );
      if (rowCount === 1) await client.query(sql);
    }
    await client.query('COMMIT');
  } finally {
    // Disconnecting rolls back an uncommitted transaction.
    await client.end();
  }
}
