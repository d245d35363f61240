import { text } from 'node:stream/consumers';

import { DAY_MS } from '@/config/time';
import { getEntitlement } from '@/services/entitlement/access';
import { purchasePlan } from '@/services/entitlement/purchasePlan';
import { verifyPlan } from '@/services/entitlement/verifyPlan';
import { FAKE_ATTESTATION_TOKEN } from '@dev/fakes/fakePurchaseToken';
import { createTestServices } from '@dev/testing/createTestServices';
import { endTrial } from '@dev/testing/endTrial';

import { createApiClient } from './createApiClient';
import { createVerificationApi } from './createVerificationApi';
import { serveResponses, stopServers } from './testing/serveResponses';

const ACTIVE_BODY = { plan: 'yearly', status: 'active', expiresAt: '2028-01-22T09:14:00.000Z' };

/** Null leaves each request unanswered. */
let serverResponse;
let receivedRequests;
let services;

async function handleRequest(request, response) {
  receivedRequests.push({ method: request.method, url: request.url, body: await text(request) });
  if (!serverResponse) return;
  response.writeHead(serverResponse.status, { 'Content-Type': 'application/json' });
  response.end(JSON.stringify(serverResponse.body));
}

beforeEach(async () => {
  receivedRequests = [];
  serverResponse = { status: 200, body: ACTIVE_BODY };
  const serverUrl = await serveResponses(handleRequest);
  const verificationApi = createVerificationApi(createApiClient(serverUrl));
  services = { ...createTestServices(), verificationApi };
  await endTrial(services);
  await purchasePlan(services, 'yearly');
});

function setErrorResponse(status: number, code: string) {
  serverResponse = { status, body: { code, message: code } };
}

it('sends only the purchase token, the product id and the attestation', async () => {
  const [purchase] = await services.billing.currentPurchases();

  expect(receivedRequests).toMatchObject([{ method: 'POST', url: '/verify' }]);
  expect(JSON.parse(receivedRequests[0].body)).toEqual({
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
  serverResponse = { status: 200, body: { ...ACTIVE_BODY, status: 'expired' } };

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
  ['a timeout', 'serviceUnavailable', () => (serverResponse = null)],
  ['a captive portal', 'offline', () => (serverResponse = { status: 200, body: 'Sign in' })],
  ['an offline error', 'offline', stopServers],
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
  serverResponse = { status: 200, body: { challenge: 'Y2hhbGxlbmdl' } };

  expect(await services.verificationApi.requestChallenge()).toBe('Y2hhbGxlbmdl');
  expect(receivedRequests[1]).toMatchObject({ method: 'POST', url: '/attestation/challenge' });
});
