import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import type { HttpConfig } from './config/httpConfig';
import { ApiError } from './http/ApiError';
import { handleError } from './http/handleError';
import { logRequests } from './http/logRequests';
import { createSpeedRouter } from './speed/createSpeedRouter';
import { createVerificationRouter } from './verification/createVerificationRouter';
import type { Verifiers } from './verification/types';

interface AppDependencies {
  config: HttpConfig;
  logger: Logger;
  verifiers: Verifiers;
}

export function createApp({ config, logger, verifiers }: AppDependencies): Express {
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY);
  app.disable('etag');

  app.use(logRequests(logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store, no-transform');
    next();
  });

  app.get('/health', (_request, response) => response.json({ status: 'ok' }));
  app.use('/speed', createSpeedRouter(config));
  app.use(createVerificationRouter(config, verifiers));

  app.use(() => {
    throw new ApiError('notFound', 'No route matches the method and path');
  });
  app.use(handleError);
  return app;
}
