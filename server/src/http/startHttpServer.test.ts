import assert from 'node:assert/strict';
import { it } from 'node:test';

import { startHttpServer } from './startHttpServer';

it('aborts a request that is still active after the grace period', async () => {
  const server = await startHttpServer((_request, response) => response.write('a'), '127.0.0.1', 0);
  const response = await fetch(server.url);

  await server.close(10);

  await assert.rejects(response.text());
});

it('rejects when the port is in use', async (context) => {
  const server = await startHttpServer(() => {}, '127.0.0.1', 0);
  context.after(() => server.close());
  const port = Number(new URL(server.url).port);

  await assert.rejects(
    startHttpServer(() => {}, '127.0.0.1', port),
    { code: 'EADDRINUSE' },
  );
});
