import type { Pool } from 'pg';

/** A key that is already stored keeps its `sign_count`. */
export async function insertKey(pool: Pool, keyId: string, publicKeyPem: string): Promise<void> {
  await pool.query(
    'INSERT INTO app_attest_keys (key_id, public_key_pem) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [keyId, publicKeyPem],
  );
}

export async function findPublicKeyPem(pool: Pool, keyId: string): Promise<string | undefined> {
  const { rows } = await pool.query<{ public_key_pem: string }>(
    'SELECT public_key_pem FROM app_attest_keys WHERE key_id = $1',
    [keyId],
  );
  return rows[0]?.public_key_pem;
}

/** Returns false when `signCount` does not exceed the stored count. */
export async function advanceSignCount(
  pool: Pool,
  keyId: string,
  signCount: number,
): Promise<boolean> {
  const { rowCount } = await pool.query(
    'UPDATE app_attest_keys SET sign_count = $2 WHERE key_id = $1 AND sign_count < $2',
    [keyId, signCount],
  );
  return rowCount === 1;
}
