import assert from 'node:assert/strict';
import { it } from 'node:test';

import { range } from 'es-toolkit';

import { createTestDatabase } from '../testing/createTestDatabase';
import { insertKey } from './appAttestKeys';
import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';

it('applies each migration once when instances start concurrently', async (context) => {
  const { url, pool } = await createTestDatabase(context);

  await Promise.all(range(5).map(() => migrateDatabase(url)));

  assert.equal((await pool.query('TABLE schema_migrations')).rowCount, MIGRATIONS.length);
});

it('keeps existing rows when it applies a new migration', async (context) => {
  const { url, pool } = await createTestDatabase(context);
  await migrateDatabase(url);
  await insertKey(pool, 'key', 'pem');

  await migrateDatabase(url, [...MIGRATIONS, 'ALTER TABLE app_attest_keys ADD label text']);

  const { rows } = await pool.query('SELECT key_id, label FROM app_attest_keys');
  assert.deepEqual(rows, [{ key_id: 'key', label: null }]);
});

it('rolls back every pending migration when one fails', async (context) => {
  const { url, pool } = await createTestDatabase(context);

  await assert.rejects(migrateDatabase(url, [...MIGRATIONS, 'INVALID SQL']), /syntax error/);

  await assert.rejects(pool.query('TABLE app_attest_keys'), /does not exist/);
});
