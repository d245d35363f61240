import { z } from 'zod';

import { createApiClient } from './createApiClient';
import { serveResponses } from './testing/serveResponses';

const schema = z.object({ value: z.number() });

async function requestFrom(listener, request = {}) {
  const client = createApiClient(await serveResponses(listener), { adapter: 'fetch' });
  return client.requestJson(schema, { url: '/route', ...request });
}

it('returns a body that matches the schema', async () => {
  expect(await requestFrom((_, response) => response.end('{"value":1}'))).toEqual({ value: 1 });
});

it('reports a 200 page as foreignResponse', async () => {
  const request = requestFrom((_, response) => response.end('<h1>Sign in</h1>'));

  await expect(request).rejects.toMatchObject({ failure: 'foreignResponse' });
});

it.each([
  [403, 'refused'],
  [429, 'rateLimited'],
  [503, 'serverError'],
  [511, 'foreignResponse'],
])('reports status %i as %s after one request', async (status, failure) => {
  const listener = jest.fn((_, response) => response.writeHead(status).end());

  await expect(requestFrom(listener)).rejects.toMatchObject({ failure, apiCode: null });
  expect(listener).toHaveBeenCalledTimes(1);
});

it('sets apiCode from an error body of the API', async () => {
  const body = JSON.stringify({ code: 'invalidPurchase', message: 'Unknown purchaseToken' });

  const request = requestFrom((_, response) => response.writeHead(403).end(body));

  await expect(request).rejects.toMatchObject({ apiCode: 'invalidPurchase' });
});

it('reports a reset connection as unreachable', async () => {
  await expect(requestFrom(({ socket }) => socket.destroy())).rejects.toMatchObject({
    failure: 'unreachable',
  });
});

it('applies the timeout to a body that never ends', async () => {
  const request = requestFrom((_, response) => response.write('{'), { timeout: 50 });

  await expect(request).rejects.toMatchObject({ failure: 'timeout' });
});

it('reports an abort during the request as cancelled', async () => {
  const controller = new AbortController();

  const request = requestFrom(() => controller.abort(), { signal: controller.signal });

  await expect(request).rejects.toMatchObject({ failure: 'cancelled' });
});

it('sends nothing when signal is already aborted', async () => {
  const listener = jest.fn();

  await expect(requestFrom(listener, { signal: AbortSignal.abort() })).rejects.toMatchObject({
    failure: 'cancelled',
  });
  expect(listener).not.toHaveBeenCalled();
});
