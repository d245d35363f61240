import { createApiClient } from '@/api/createApiClient';
import { createSpeedApi } from '@/api/createSpeedApi';
import { startDevServer } from '@dev/server/startDevServer';

import { measureSpeed } from './measureSpeed';
import { openServerPinger } from './openServerPinger';

const { signal } = new AbortController();
let server;

async function connectToServer(environment = {}) {
  server = await startDevServer({ environment });
  return createSpeedApi(createApiClient(server.url, { adapter: 'fetch' }));
}

afterEach(() => server.close());

it('measures latency and both directions against the server', async () => {
  const result = await measureSpeed(await connectToServer(), signal);

  expect(Math.min(result.downMbps, result.upMbps, result.latencyMs)).toBeGreaterThan(0);
  expect(result.server).toBe(new URL(server.url).host);
});

it('rejects when the server’s byte limit is reached during the download', async () => {
  const speedApi = await connectToServer({ SPEED_BYTES_PER_HOUR: '30000000' });

  await expect(measureSpeed(speedApi, signal)).rejects.toMatchObject({ failure: 'rateLimited' });
});

it('counts the server’s ping response as a reply', async () => {
  const pinger = await openServerPinger(await connectToServer(), signal);

  await pinger.sendPing();

  expect(pinger.getSummary()).toMatchObject({ samples: 1, lossPct: 0 });
});
