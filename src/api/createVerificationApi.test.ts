import { DAY_MS } from '@/config/time';
import { getEntitlement } from '@/services/entitlement/access';
import { purchasePlan } from '@/services/entitlement/purchasePlan';
import { verifyPlan } from '@/services/entitlement/verifyPlan';
import { FAKE_ATTESTATION_TOKEN } from '@dev/fakes/fakePurchaseToken';
import { FakeVerificationServer } from '@dev/node/FakeVerificationServer';
import { createTestServices } from '@dev/testing/createTestServices';
import { endTrial } from '@dev/testing/endTrial';

import { createApiClient } from './createApiClient';
import { createVerificationApi } from './createVerificationApi';

const ACTIVE_BODY = { plan: 'yearly', status: 'active', expiresAt: '2028-01-22T09:14:00.000Z' };

let server;
let services;

beforeEach(async () => {
  server = new FakeVerificationServer();
  server.response = { status: 200, body: ACTIVE_BODY };
  const verificationApi = createVerificationApi(createApiClient(await server.startListening()));
  services = { ...createTestServices(), verificationApi };
  await endTrial(services);
  await purchasePlan(services, 'yearly');
});

afterEach(() => server.stopListening());

function setErrorResponse(status: number, code: string) {
  server.response = { status, body: { code, message: code } };
}

it('sends only the purchase token, the product id and the attestation', async () => {
  const [purchase] = await services.billing.currentPurchases();

  expect(server.requests).toMatchObject([{ method: 'POST', url: '/verify' }]);
  expect(JSON.parse(server.requests[0].body)).toEqual({
    ...purchase,
    attestation: { kind: 'playIntegrity', token: FAKE_ATTESTATION_TOKEN },
  });
});

it('activates the plan on status 200', async () => {
  expect(await getEntitlement(services)).toMatchObject({
    hasAccess: true,
    plan: 'yearly',
    expiresAt: Date.parse(ACTIVE_BODY.expiresAt),
  });
});

it('ends the plan at once on an expired response', async () => {
  server.response = { status: 200, body: { ...ACTIVE_BODY, status: 'expired' } };

  await verifyPlan(services);

  expect(await getEntitlement(services)).toMatchObject({ hasAccess: false, status: 'expired' });
});

it.each([
  ['403 for the purchase', 'purchaseRefused', () => setErrorResponse(403, 'invalidPurchase')],
  [
    '403 for the attestation',
    'attestationRefused',
    () => setErrorResponse(403, 'invalidAttestation'),
  ],
  ['429', 'serviceUnavailable', () => setErrorResponse(429, 'rateLimited')],
  ['503', 'serviceUnavailable', () => setErrorResponse(503, 'unavailable')],
  ['a timeout', 'serviceUnavailable', () => (server.response = null)],
  ['a captive portal', 'offline', () => (server.response = { status: 200, body: 'Sign in' })],
  ['an offline error', 'offline', () => server.stopListening()],
])(
  'keeps the plan for exactly 7 days after %s',
  async (_name, expectedOutcome, configureServer) => {
    await configureServer();
    services.clock.advanceTime(7 * DAY_MS - 1);

    expect(await verifyPlan(services)).toBe(expectedOutcome);
    expect(await getEntitlement(services)).toMatchObject({ hasAccess: true, status: 'active' });

    services.clock.advanceTime(1);
    expect(await getEntitlement(services)).toMatchObject({
      hasAccess: false,
      status: 'unverified',
    });
  },
);

it('requests an App Attest challenge', async () => {
  server.response = { status: 200, body: { challenge: 'Y2hhbGxlbmdl' } };

  expect(await services.verificationApi.requestChallenge()).toBe('Y2hhbGxlbmdl');
  expect(server.requests[1]).toMatchObject({ method: 'POST', url: '/attestation/challenge' });
});
