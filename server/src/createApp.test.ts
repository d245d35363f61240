import assert from 'node:assert/strict';
import { it } from 'node:test';

import { ACTIVE_MONTHLY, activeStore, PURCHASE } from './testing/fixtures';
import { assertApiError, assertVerified, postVerify } from './testing/http';
import { startTestServer } from './testing/startTestServer';

const VALID_BODY = { ...PURCHASE, attestation: { kind: 'playIntegrity', token: 'secret-token' } };

it('answers the health route with security headers', async (context) => {
  const { url } = await startTestServer(context);

  const response = await fetch(`${url}/health`);

  assert.deepEqual(await response.json(), { status: 'ok' });
  assert.equal(response.headers.get('X-Content-Type-Options'), 'nosniff');
  assert.equal(response.headers.get('Access-Control-Allow-Origin'), null);
});

for (const path of ['/', '/verify', '/speed/up', '/speed/%E0']) {
  it(`answers GET ${path} with notFound`, async (context) => {
    const { url } = await startTestServer(context);

    await assertApiError(await fetch(url + path), 404, 'notFound');
  });
}

for (const [field, value] of Object.entries({
  purchaseToken: '',
  productId: 'app.other.monthly',
  attestation: undefined,
})) {
  it(`names the invalid field ${field}`, async (context) => {
    const { url } = await startTestServer(context);

    const response = await postVerify(url, { ...VALID_BODY, [field]: value });

    await assertApiError(response, 400, 'invalidRequest', new RegExp(`^${field}`));
  });
}

for (const contentType of ['application/json', 'text/plain']) {
  it(`answers 400 to a malformed ${contentType} body without logging it`, async (context) => {
    const { url, logLines } = await startTestServer(context);
    const headers = { 'Content-Type': contentType };

    const response = await fetch(`${url}/verify`, { method: 'POST', headers, body: '[secret]' });

    await assertApiError(response, 400, 'invalidRequest');
    assert.doesNotMatch(logLines.join(''), /secret/);
  });
}

it('accepts both tokens at their maximum length', async (context) => {
  const { url } = await startTestServer(context, { verifiers: { googlePlay: activeStore } });
  const token = 'a'.repeat(20_000);
  const attestation = { kind: 'playIntegrity', token };

  const response = await postVerify(url, { ...PURCHASE, purchaseToken: token, attestation });

  await assertVerified(response, ACTIVE_MONTHLY);
});

it('answers 413 to an oversized verification body', async (context) => {
  const { url } = await startTestServer(context);

  const response = await postVerify(url, { ...VALID_BODY, purchaseToken: 'a'.repeat(64_000) });

  await assertApiError(response, 413, 'payloadTooLarge');
});

it('logs a request without its query, headers, body or client address', async (context) => {
  const { url, logLines } = await startTestServer(context, {
    verifiers: { googlePlay: activeStore },
  });

  await fetch(`${url}/verify?token=secret`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Authorization: 'Bearer secret' },
    body: JSON.stringify(VALID_BODY),
  });

  assert.match(logLines.join(''), /"path":"\/verify".*"statusCode":200/);
  assert.doesNotMatch(logLines.join(''), /secret|127\.0\.0\.1/);
});

it("logs an upstream error's type and code, but not its message or properties", async (context) => {
  const error = Object.assign(new TypeError('secret\n    at secret'), {
    code: 'ECONNRESET',
    url: '/secret',
  });
  const googlePlay = { verifyPurchase: () => Promise.reject(error) };
  const { url, logLines } = await startTestServer(context, { verifiers: { googlePlay } });

  await postVerify(url, VALID_BODY);

  assert.match(logLines.join(''), /"type":"TypeError","code":"ECONNRESET"/);
  assert.doesNotMatch(logLines.join(''), /secret/);
});
