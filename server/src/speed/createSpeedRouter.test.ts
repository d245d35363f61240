import assert from 'node:assert/strict';
import { it } from 'node:test';
import { brotliCompressSync, constants } from 'node:zlib';

import { MAX_DOWNLOAD_BYTES, MAX_UPLOAD_BYTES } from '@/types/api';

import {
  assertApiError,
  openDownload,
  postChunkedUpload,
  postUpload,
  waitUntil,
} from '../testing/http';
import { startTestServer } from '../testing/startTestServer';

it('identifies the service in a ping response', async (context) => {
  const { url } = await startTestServer(context);

  const response = await fetch(`${url}/speed/ping`);

  assert.equal(response.status, 200);
  assert.deepEqual(await response.json(), { service: 'netroster' });
});

it('forbids caching and transformation on every speed route', async (context) => {
  const { url } = await startTestServer(context);

  const responses = await Promise.all([
    fetch(`${url}/speed/ping`),
    fetch(`${url}/speed/down?bytes=1`),
    fetch(`${url}/speed/down`),
    postUpload(url, 1),
  ]);

  for (const { headers } of responses) {
    assert.equal(headers.get('Cache-Control'), 'no-store, no-transform');
  }
});

for (const byteCount of [1, 262_144, 262_145, MAX_DOWNLOAD_BYTES]) {
  it(`sends exactly ${byteCount} bytes`, async (context) => {
    const { url } = await startTestServer(context);

    const response = await fetch(`${url}/speed/down?bytes=${byteCount}`);

    assert.equal(response.headers.get('Content-Type'), 'application/octet-stream');
    assert.equal(response.headers.get('Content-Length'), String(byteCount));
    assert.equal((await response.arrayBuffer()).byteLength, byteCount);
  });
}

it('sends bytes that Brotli cannot compress with a 16 MB window', async (context) => {
  const { url } = await startTestServer(context);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 5, [constants.BROTLI_PARAM_LGWIN]: 24 };

  const response = await fetch(`${url}/speed/down?bytes=4000000`);

  assert.ok(brotliCompressSync(await response.arrayBuffer(), { params }).length >= 4_000_000);
});

for (const query of [
  '',
  'bytes=',
  'bytes=0',
  'bytes=-1',
  'bytes=1.5',
  'bytes=1e3',
  'bytes=0x10',
  'bytes=abc',
  'bytes=25000001',
  'bytes=1&bytes=2',
]) {
  it(`answers 400 to the download query "${query}"`, async (context) => {
    const { url } = await startTestServer(context);

    const response = await fetch(`${url}/speed/down?${query}`);

    await assertApiError(response, 400, 'invalidRequest', /bytes: .* between 1 and 25000000/);
  });
}

it('stops a download that the client does not read and then aborts', async (context) => {
  const { url, logLines } = await startTestServer(context);
  const findAbortEntry = () =>
    logLines.map((line) => JSON.parse(line)).find((entry) => 'sentBytes' in entry);

  (await openDownload(url, MAX_DOWNLOAD_BYTES)).destroy();

  await waitUntil(() => findAbortEntry() !== undefined);
  assert.ok(findAbortEntry().sentBytes < MAX_DOWNLOAD_BYTES / 2);
});

for (const [encoding, postBody] of Object.entries({
  'fixed-length': postUpload,
  chunked: postChunkedUpload,
})) {
  for (const byteCount of [0, 1234, MAX_UPLOAD_BYTES]) {
    it(`counts a ${encoding} upload of ${byteCount} bytes`, async (context) => {
      const { url } = await startTestServer(context);

      const response = await postBody(url, byteCount);

      assert.deepEqual(await response.json(), { receivedBytes: byteCount });
    });
  }

  it(`answers 413 to a ${encoding} upload over the maximum`, async (context) => {
    const { url } = await startTestServer(context);

    await assertApiError(await postBody(url, MAX_UPLOAD_BYTES + 1), 413, 'payloadTooLarge');
  });
}

it('neither parses nor decompresses an upload', async (context) => {
  const { url } = await startTestServer(context);
  const headers = { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' };

  const response = await fetch(`${url}/speed/up`, { method: 'POST', headers, body: '{{{' });

  assert.deepEqual(await response.json(), { receivedBytes: 3 });
});
