/** A migration's version is its index plus 1. Append to this list; never edit a released entry. */
export const MIGRATIONS = [
  `CREATE TABLE attestation_challenges (
     challenge text PRIMARY KEY,
     expires_at timestamptz NOT NULL
   );
   CREATE INDEX ON attestation_challenges (expires_at);

   CREATE TABLE app_attest_keys (
     key_id text PRIMARY KEY,
     public_key_pem text NOT NULL,
     sign_count bigint NOT NULL DEFAULT 0,
     created_at timestamptz NOT NULL DEFAULT now()
   );`,
];
