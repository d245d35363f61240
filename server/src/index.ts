import pino from 'pino';

import { parseEnvironment } from './config/parseEnvironment';
import { productionConfigSchema } from './config/productionConfig';
import { createApp } from './createApp';
import { createVerifiers } from './createVerifiers';
import { createPool } from './db/createPool';
import { migrateDatabase } from './db/migrateDatabase';
import { startHttpServer } from './http/startHttpServer';

/** The app's request timeout: no client waits longer for a response. */
const SHUTDOWN_GRACE_PERIOD_MS = 8000;

/** The listeners stay registered, because a terminal and npm can each deliver the same signal. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function runServer(): Promise<void> {
  const config = parseEnvironment(productionConfigSchema, process.env);
  const logger = pino({ level: config.LOG_LEVEL });
  await migrateDatabase(config.DATABASE_URL).catch(({ message, code }: NodeJS.ErrnoException) => {
    // A failed connection to a host with several addresses has a code and an empty message.
    throw new Error(`Cannot migrate the database at DATABASE_URL: ${message || code}`);
  });

  const pool = createPool(config.DATABASE_URL, logger);
  const app = createApp({ config, logger, verifiers: createVerifiers(config, pool) });
  const shutdownSignal = waitForShutdownSignal();
  const server = await startHttpServer(app, config.HOST, config.PORT);
  logger.info({ url: server.url }, 'Listening');

  logger.info({ signal: await shutdownSignal }, 'Shutting down');
  await server.close(SHUTDOWN_GRACE_PERIOD_MS);
  await pool.end();
}

runServer().then(
  // Apple's client cannot abort a request, so a stalled one would keep the process running.
  () => process.exit(0),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
