import { Router } from 'express';
import type { z } from 'zod';

import type { pingResponseSchema } from '@/types/api';

import type { HttpConfig } from '../config/httpConfig';
import { limitRequests } from '../limits/limitRequests';
import { TransferLimiter } from '../limits/TransferLimiter';
import { createDownloadHandler } from './createDownloadHandler';
import { createUploadHandler } from './createUploadHandler';

const PING_RESPONSE: z.infer<typeof pingResponseSchema> = { service: 'netroster' };

export function createSpeedRouter(config: HttpConfig): Router {
  const transferLimiter = new TransferLimiter(config);
  return Router()
    .use(limitRequests(config.SPEED_REQUESTS_PER_HOUR))
    .get('/ping', (_request, response) => response.json(PING_RESPONSE))
    .get('/down', createDownloadHandler(transferLimiter))
    .post('/up', createUploadHandler(transferLimiter));
}
