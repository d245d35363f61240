import assert from 'node:assert/strict';
import { it } from 'node:test';

import { assertApiError, downloadBytes, postVerify } from '../testing/http';
import { startTestServer } from '../testing/startTestServer';

it('answers 429 with Retry-After over the speed request limit', async (context) => {
  const { url } = await startTestServer(context, { environment: { SPEED_REQUESTS_PER_HOUR: '1' } });
  await fetch(`${url}/speed/ping`);

  const response = await fetch(`${url}/speed/ping`);

  assert.match(response.headers.get('Retry-After') ?? '', /^[1-9]\d*$/);
  await assertApiError(response, 429, 'rateLimited');
});

it('limits both verification routes, separately from the speed routes', async (context) => {
  const { url } = await startTestServer(context, {
    environment: { VERIFY_REQUESTS_PER_HOUR: '1' },
  });

  await postVerify(url, {});

  assert.equal((await postVerify(url, {})).status, 429);
  assert.equal((await fetch(`${url}/attestation/challenge`, { method: 'POST' })).status, 429);
  assert.equal((await fetch(`${url}/speed/ping`)).status, 200);
});

const FORWARDING_CASES = [
  ['ignores X-Forwarded-For by default', '', '192.0.2.1', '192.0.2.2', 429],
  ['separates clients behind one proxy', '1', '192.0.2.1', '192.0.2.2', 200],
  [
    'separates clients behind a listed proxy',
    '203.0.113.0/24, loopback',
    '192.0.2.1',
    '192.0.2.2',
    200,
  ],
  ['ignores an unlisted proxy', '203.0.113.0/24', '192.0.2.1', '192.0.2.2', 429],
  ['ignores an address that the client prepends', '1', '192.0.2.1', '192.0.2.2, 192.0.2.1', 429],
  ['groups an IPv4-mapped address with its IPv4 form', '1', '192.0.2.1', '::ffff:192.0.2.1', 429],
  ['separates IPv4-mapped addresses', '1', '::ffff:192.0.2.1', '::ffff:192.0.2.2', 200],
  ['groups the addresses of an IPv6 /56', '1', '2001:db8:0:1::1', '2001:db8:0:ff::2', 429],
  ['separates IPv6 /56 prefixes', '1', '2001:db8:0:ff::1', '2001:db8:0:100::1', 200],
  ['groups link-local addresses with a zone', '1', 'fe80::1%eth0', 'fe80::2%eth0', 429],
  ['groups invalid addresses', '1', 'first', 'second', 429],
] as const;

for (const [name, trustProxy, firstAddress, secondAddress, expectedStatus] of FORWARDING_CASES) {
  it(name, async (context) => {
    const environment = { SPEED_REQUESTS_PER_HOUR: '1', TRUST_PROXY: trustProxy };
    const { url } = await startTestServer(context, { environment });

    assert.equal(await downloadBytes(url, 1, firstAddress), 200);
    assert.equal(await downloadBytes(url, 1, secondAddress), expectedStatus);
  });
}
