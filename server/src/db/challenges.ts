import { randomBytes } from 'node:crypto';

import type { Pool } from 'pg';

export async function issueChallenge(pool: Pool): Promise<string> {
  const challenge = randomBytes(32).toString('base64url');
  await pool.query('DELETE FROM attestation_challenges WHERE expires_at <= now()');
  await pool.query(
    `INSERT INTO attestation_challenges (challenge, expires_at)
     VALUES ($1, now() + interval '5 minutes')`,
    [challenge],
  );
  return challenge;
}

/** Returns true at most once for an issued, unexpired challenge, also for concurrent calls. */
export async function consumeChallenge(pool: Pool, challenge: string): Promise<boolean> {
  const { rowCount } = await pool.query(
    'DELETE FROM attestation_challenges WHERE challenge = $1 AND expires_at > now()',
    [challenge],
  );
  return rowCount === 1;
}
