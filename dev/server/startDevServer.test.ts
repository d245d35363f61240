import { PRODUCT_IDS } from '@/types/api';

import { encodeFakePurchaseToken, FAKE_ATTESTATION_TOKEN } from '../fakes/fakePurchaseToken';
import { startDevServer } from './startDevServer';

const LIFETIME_TOKEN = encodeFakePurchaseToken({ plan: 'lifetime', expiresAt: null });

let server: Awaited<ReturnType<typeof startDevServer>>;

beforeEach(async () => {
  server = await startDevServer({ environment: { SPEED_BYTES_PER_HOUR: '1000' } });
});

afterEach(() => server.close());

async function postVerify(purchaseToken: string, token = FAKE_ATTESTATION_TOKEN) {
  const attestation = { kind: 'playIntegrity', token };
  const response = await fetch(`${server.url}/verify`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ purchaseToken, productId: PRODUCT_IDS.monthly, attestation }),
  });
  return response.json();
}

it.each([
  ['active', '2999-01-01T00:00:00.000Z'],
  ['expired', '2020-01-01T00:00:00.000Z'],
])('reports %s for a fake subscription that expires at %s', async (status, expiresAt) => {
  const token = encodeFakePurchaseToken({ plan: 'monthly', expiresAt: Date.parse(expiresAt) });

  expect(await postVerify(token)).toEqual({ plan: 'monthly', status, expiresAt });
});

it('reports a fake lifetime purchase as active', async () => {
  expect(await postVerify(LIFETIME_TOKEN)).toEqual({
    plan: 'lifetime',
    status: 'active',
    expiresAt: null,
  });
});

it('rejects any other purchase token', async () => {
  expect(await postVerify('other')).toMatchObject({ code: 'invalidPurchase' });
});

it('rejects any other attestation token', async () => {
  expect(await postVerify(LIFETIME_TOKEN, 'other')).toMatchObject({ code: 'invalidAttestation' });
});

it('answers a preflight with a cacheable permission', async () => {
  const { headers } = await fetch(`${server.url}/speed/up`, { method: 'OPTIONS' });

  expect(headers.get('Access-Control-Allow-Origin')).toBe('*');
  expect(headers.get('Access-Control-Max-Age')).toBe('7200');
});

it('applies the limits in environment', async () => {
  const download = await fetch(`${server.url}/speed/down?bytes=500`);
  const upload = await fetch(`${server.url}/speed/up`, {
    method: 'POST',
    body: await download.blob(),
  });
  const excessDownload = await fetch(`${server.url}/speed/down?bytes=1`);

  expect([download.status, upload.status, excessDownload.status]).toEqual([200, 200, 429]);
});
