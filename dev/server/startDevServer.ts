import cors from 'cors';
import express from 'express';
import pino from 'pino';

import { httpConfigSchema } from '../../server/src/config/httpConfig';
import {
  parseEnvironment,
  type EnvironmentVariables,
} from '../../server/src/config/parseEnvironment';
import { createApp } from '../../server/src/createApp';
import { startHttpServer, type RunningServer } from '../../server/src/http/startHttpServer';
import { fakeVerifiers } from './fakeVerifiers';

/** On loopback, a speed test transfers its 250 MB in about a second. */
const DEV_ENVIRONMENT = {
  LOG_LEVEL: 'silent',
  SPEED_REQUESTS_PER_HOUR: '1e6',
  SPEED_BYTES_PER_HOUR: '1e12',
  SPEED_DAILY_BYTE_BUDGET: '1e13',
  VERIFY_REQUESTS_PER_HOUR: '1e6',
};

/** Chromium's maximum. An uncached preflight adds a round trip to each measured upload. */
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

interface DevServerOptions {
  /** 0 selects a free port. */
  port?: number;
  host?: string;
  /** Overrides the limits and `LOG_LEVEL`, with the variable names of `server/.env.example`. */
  environment?: EnvironmentVariables;
}

/** Starts the API with fake stores and fake attestation, and with CORS for the browser preview. */
export async function startDevServer({
  port = 0,
  host = '127.0.0.1',
  environment,
}: DevServerOptions = {}): Promise<RunningServer> {
  const config = parseEnvironment(httpConfigSchema, { ...DEV_ENVIRONMENT, ...environment });
  const logger = pino({ level: config.LOG_LEVEL });
  const app = express()
    .disable('x-powered-by')
    .use(cors({ maxAge: PREFLIGHT_MAX_AGE_SECONDS, exposedHeaders: 'Retry-After' }))
    .use(createApp({ config, logger, verifiers: fakeVerifiers }));
  return startHttpServer(app, host, port);
}
