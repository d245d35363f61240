import { Pool } from 'pg';
import type { Logger } from 'pino';

import { redactError } from '../http/redactError';

const TIMEOUT_MS = 5000;

export function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
  });
  // Without a listener, a database restart would terminate the process.
  pool.on('error', (error) => {
    logger.error({ cause: redactError(error) }, 'An idle database connection failed');
  });
  return pool;
}
