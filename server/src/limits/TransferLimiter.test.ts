import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { it } from 'node:test';

import { range } from 'es-toolkit';

import { MAX_DOWNLOAD_BYTES, MAX_UPLOAD_BYTES } from '@/types/api';

import {
  assertApiError,
  downloadBytes,
  openDownload,
  postChunkedUpload,
  postUpload,
  waitUntil,
} from '../testing/http';
import { startTestServer } from '../testing/startTestServer';

function limitBytes(byteCount: number) {
  return { environment: { SPEED_BYTES_PER_HOUR: String(byteCount) } };
}

it('allows five speed tests and a stability test with the default limits', async (context) => {
  const { url } = await startTestServer(context);
  const statuses = new Set<number>();

  // Each speed test has 10 pings, and 100 requests each way for 200 MB down and 50 MB up.
  for (let requestIndex = 0; requestIndex < 5 * 100; requestIndex += 1) {
    statuses.add(await downloadBytes(url, 2_000_000));
    statuses.add((await postUpload(url, 500_000)).status);
  }
  for (let pingIndex = 0; pingIndex < 5 * 10 + 60; pingIndex += 1) {
    statuses.add((await fetch(`${url}/speed/ping`)).status);
  }

  assert.deepEqual([...statuses], [200]);
});

it('counts downloads and uploads against one limit', async (context) => {
  const { url } = await startTestServer(context, limitBytes(1000));
  await downloadBytes(url, 600);

  const response = await postUpload(url, 401);

  await assertApiError(response, 429, 'rateLimited', /1000 bytes per hour/);
});

it('delivers the 429 to a client that is still uploading', async (context) => {
  const { url } = await startTestServer(context, limitBytes(1000));

  await assertApiError(await postUpload(url, MAX_UPLOAD_BYTES), 429, 'rateLimited');
});

it('does not count the bytes of a refused request', async (context) => {
  const { url } = await startTestServer(context, limitBytes(1000));

  assert.equal(await downloadBytes(url, 1001), 429);
  assert.equal(await downloadBytes(url, 1000), 200);
});

it('counts exactly the received bytes of a chunked upload', async (context) => {
  const { url } = await startTestServer(context, limitBytes(MAX_UPLOAD_BYTES));

  await postChunkedUpload(url, MAX_UPLOAD_BYTES - 1000);

  assert.equal(await downloadBytes(url, 1001), 429);
  assert.equal(await downloadBytes(url, 1000), 200);
});

it('keeps concurrent downloads within the limit', async (context) => {
  const { url } = await startTestServer(context, limitBytes(3_000_000));

  const statuses = await Promise.all(range(20).map(() => downloadBytes(url, 1_000_000)));

  assert.equal(statuses.filter((status) => status === 200).length, 3);
});

it('releases the unsent bytes of an aborted download', async (context) => {
  const { url } = await startTestServer(context, limitBytes(MAX_DOWNLOAD_BYTES));
  const download = await openDownload(url, MAX_DOWNLOAD_BYTES);
  assert.equal(await downloadBytes(url, 1), 429);

  download.destroy();

  await waitUntil(async () => (await downloadBytes(url, MAX_DOWNLOAD_BYTES / 2)) === 200);
});

it('releases the bytes of a pipelined download whose connection closes first', async (context) => {
  const { url } = await startTestServer(context, limitBytes(2 * MAX_DOWNLOAD_BYTES));
  const { hostname, port } = new URL(url);
  const socket = connect(Number(port), hostname);
  const requestText = `GET /speed/down?bytes=${MAX_DOWNLOAD_BYTES} HTTP/1.1\r\nHost: api\r\n\r\n`;
  socket.write(requestText.repeat(2));
  await once(socket, 'readable');

  socket.destroy();

  await assert.doesNotReject(
    waitUntil(async () => (await downloadBytes(url, MAX_DOWNLOAD_BYTES)) === 200),
    'a download of MAX_DOWNLOAD_BYTES never returned status 200',
  );
});

it('counts no bytes for a HEAD request', async (context) => {
  const { url } = await startTestServer(context, limitBytes(1000));

  await fetch(`${url}/speed/down?bytes=1000`, { method: 'HEAD' });

  assert.equal(await downloadBytes(url, 1000), 200);
});

it('releases the unreceived bytes of an aborted upload', async (context) => {
  const { url } = await startTestServer(context, limitBytes(1000));
  const headers = { 'Content-Length': 1000, Expect: '100-continue' };
  const upload = request(`${url}/speed/up`, { method: 'POST', headers });
  await once(upload, 'continue');
  assert.equal(await downloadBytes(url, 1), 429);

  await once(upload.destroy(), 'error');

  await waitUntil(async () => (await downloadBytes(url, 1000)) === 200);
});

it('shares the daily budget between clients', async (context) => {
  const environment = { SPEED_DAILY_BYTE_BUDGET: '1000', TRUST_PROXY: '1' };
  const { url } = await startTestServer(context, { environment });
  await downloadBytes(url, 1000, '192.0.2.1');

  const response = await postUpload(url, 1);

  assert.ok(Number(response.headers.get('Retry-After')) > 3600);
  await assertApiError(response, 429, 'rateLimited', /all clients per day/);
});

it('does not charge a client for a request that the daily budget refuses', async (context) => {
  const environment = { SPEED_DAILY_BYTE_BUDGET: '500', SPEED_BYTES_PER_HOUR: '1000' };
  const { url } = await startTestServer(context, { environment });

  assert.equal(await downloadBytes(url, 1000), 429);
  assert.equal(await downloadBytes(url, 500), 200);
});
