import { buffer } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';

import { createApiClient } from './createApiClient';
import { createSpeedApi } from './createSpeedApi';
import { serveResponses } from './testing/serveResponses';

const options = { signal: new AbortController().signal };

async function connectToServer(listener) {
  return createSpeedApi(createApiClient(await serveResponses(listener), { adapter: 'fetch' }));
}

describe.each([
  ['sendPing', (api) => api.sendPing(options)],
  ['downloadBytes', (api) => api.downloadBytes(8000, options)],
  ['uploadBytes', (api) => api.uploadBytes(8000, options)],
])('%s', (_name, sendRequest) => {
  it('rejects the 200 page of a captive portal', async () => {
    const api = await connectToServer((_, response) => response.end('<h1>Sign in</h1>'));

    await expect(sendRequest(api)).rejects.toMatchObject({ failure: 'foreignResponse' });
  });

  it('rejects a redirect to a captive portal', async () => {
    const api = await connectToServer(({ url }, response) => {
      if (url !== '/login') response.writeHead(302, { Location: '/login' });
      response.end('<h1>Sign in</h1>');
    });

    await expect(sendRequest(api)).rejects.toMatchObject({ failure: 'foreignResponse' });
  });
});

it('rejects an upload whose receivedBytes differs from byteCount', async () => {
  const api = await connectToServer((_, response) => response.end('{"receivedBytes":10}'));

  await expect(api.uploadBytes(8000, options)).rejects.toMatchObject({
    failure: 'foreignResponse',
  });
});

it('uploads byteCount bytes that gzip cannot reduce below 80%', async () => {
  let body;
  const api = await connectToServer(async (request, response) => {
    body = await buffer(request);
    response.end(JSON.stringify({ receivedBytes: body.length }));
  });

  await api.uploadBytes(1_000_000, options);

  expect(gzipSync(body).length).toBeGreaterThan(800_000);
});

it('closes a React Native blob after reading its size', async () => {
  const blob = { size: 8000, close: jest.fn(() => delete blob.size) };
  const api = createSpeedApi({
    baseUrl: 'https://api.example.com',
    sendRequest: async () => ({ data: blob }),
  });

  await api.downloadBytes(8000, options);

  expect(blob.close).toHaveBeenCalledTimes(1);
});
