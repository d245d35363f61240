import type { RequestHandler } from 'express';

import { getClientKey } from './getClientKey';
import { Quota } from './Quota';

export function limitRequests(requestsPerHour: number): RequestHandler {
  const quota = new Quota(requestsPerHour, 'requests', 'hour');
  return async (request, _response, next) => {
    await quota.reserveAmount(getClientKey(request), 1);
    next();
  };
}
