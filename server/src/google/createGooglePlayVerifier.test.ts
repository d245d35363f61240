import assert from 'node:assert/strict';
import { it, type TestContext } from 'node:test';

import { PRODUCT_IDS, type PaidPlan } from '@/types/api';

import type { EnvironmentVariables } from '../config/parseEnvironment';
import { ACTIVE_MONTHLY, APP_ID, FUTURE_DATE, PAST_DATE, PURCHASE } from '../testing/fixtures';
import { assertApiError, assertVerified, postVerify } from '../testing/http';
import { startFakeGoogleApi } from '../testing/startFakeGoogleApi';
import { OUTAGES, SHORT_TIMEOUT, type FakeResponse } from '../testing/startFakeStore';
import { startTestServer } from '../testing/startTestServer';
import { createGooglePlayVerifier } from './createGooglePlayVerifier';

function buildPath(resource: string): string {
  return `/androidpublisher/v3/applications/${APP_ID}/purchases/${resource}/tokens/${PURCHASE.purchaseToken}`;
}

const GET_ROUTES = {
  monthly: `GET ${buildPath('subscriptionsv2')}`,
  lifetime: `GET ${buildPath('productsv2')}`,
};
const ACKNOWLEDGE_ROUTES = {
  monthly: `POST ${buildPath(`subscriptions/${PRODUCT_IDS.monthly}`)}:acknowledge`,
  lifetime: `POST ${buildPath(`products/${PRODUCT_IDS.lifetime}`)}:acknowledge`,
};

function buildSubscription(state: string, expiryTime?: string) {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    lineItems: [{ productId: PRODUCT_IDS.monthly, expiryTime }],
  };
}

function buildProduct(purchaseState: string, productId: string = PRODUCT_IDS.lifetime) {
  return {
    purchaseStateContext: { purchaseState },
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    productLineItem: [{ productId }],
  };
}

/** The fake store has one purchase, of `plan`, and answers its query with `storeResponse`. */
async function createFixture(
  context: TestContext,
  plan: 'monthly' | 'lifetime',
  storeResponse: FakeResponse,
  environment?: EnvironmentVariables,
) {
  const store = await startFakeGoogleApi(context);
  store.responses
    .set(GET_ROUTES[plan], storeResponse)
    .set(ACKNOWLEDGE_ROUTES[plan], { status: 204 });
  const verifiers = { googlePlay: createGooglePlayVerifier(APP_ID, store.clientOptions) };
  const { url, logLines } = await startTestServer(context, { environment, verifiers });
  const attestation = { kind: 'playIntegrity', token: 'secret-integrity-token' };
  return {
    store,
    logLines,
    postToken: (claimedPlan: PaidPlan = plan) =>
      postVerify(url, { ...PURCHASE, productId: PRODUCT_IDS[claimedPlan], attestation }),
    isAcknowledged: () => store.requests.some(({ route }) => route === ACKNOWLEDGE_ROUTES[plan]),
  };
}

const SUBSCRIPTION_CASES = [
  ['ACTIVE', FUTURE_DATE, 'active'],
  ['IN_GRACE_PERIOD', FUTURE_DATE, 'active'],
  ['CANCELED', FUTURE_DATE, 'active'],
  ['CANCELED', PAST_DATE, 'expired'],
  ['EXPIRED', PAST_DATE, 'expired'],
  ['EXPIRED', FUTURE_DATE, 'expired'],
  ['ON_HOLD', PAST_DATE, 'expired'],
  ['PAUSED', PAST_DATE, 'expired'],
  ['PENDING_PURCHASE_CANCELED', undefined, 'expired'],
] as const;

for (const [state, expiryTime, status] of SUBSCRIPTION_CASES) {
  it(`reports ${state} with expiryTime ${expiryTime} as ${status}`, async (context) => {
    const body = buildSubscription(state, expiryTime);
    const { postToken, isAcknowledged } = await createFixture(context, 'monthly', { body });

    const response = await postToken();

    await assertVerified(response, { plan: 'monthly', status, expiresAt: expiryTime ?? null });
    assert.equal(isAcknowledged(), status === 'active');
  });
}

for (const [state, status] of [
  ['PURCHASED', 'active'],
  ['CANCELLED', 'expired'],
] as const) {
  it(`reports a ${state} lifetime purchase as ${status}`, async (context) => {
    const body = buildProduct(state);
    const { postToken, isAcknowledged } = await createFixture(context, 'lifetime', { body });

    await assertVerified(await postToken(), { plan: 'lifetime', status, expiresAt: null });
    assert.equal(isAcknowledged(), status === 'active');
  });
}

it('reports the current plan during a deferred plan change', async (context) => {
  const subscription = buildSubscription('ACTIVE', FUTURE_DATE);
  const lineItems = [{ productId: PRODUCT_IDS.yearly }, ...subscription.lineItems];
  const body = { ...subscription, lineItems };
  const { postToken } = await createFixture(context, 'monthly', { body });

  await assertVerified(await postToken('yearly'), ACTIVE_MONTHLY);
});

it('rejects a monthly token sent as lifetime', async (context) => {
  const body = buildSubscription('ACTIVE', FUTURE_DATE);
  const { postToken } = await createFixture(context, 'monthly', { body });

  await assertApiError(await postToken('lifetime'), 403, 'invalidPurchase');
});

it('rejects another product sent as lifetime', async (context) => {
  const body = buildProduct('PURCHASED', 'app.netroster.other');
  const { postToken } = await createFixture(context, 'lifetime', { body });

  await assertApiError(await postToken(), 403, 'invalidPurchase', /not a plan/);
});

it("rejects another app's token", async (context) => {
  const body = {
    error: { code: 400, message: 'The purchase token does not match the package name.' },
  };
  const { postToken } = await createFixture(context, 'monthly', { status: 400, body });

  await assertApiError(await postToken(), 403, 'invalidPurchase');
});

it('answers 503 to an OAuth error with status 400', async (context) => {
  const body = { error: 'invalid_grant' };
  const { postToken } = await createFixture(context, 'monthly', { status: 400, body });

  await assertApiError(await postToken(), 503, 'unavailable');
});

it('reports a purchase that Google no longer stores as expired', async (context) => {
  const body = { error: { code: 410 } };
  const { postToken } = await createFixture(context, 'monthly', { status: 410, body });

  await assertVerified(await postToken(), { plan: 'monthly', status: 'expired', expiresAt: null });
});

const PLAN_CASES = [
  ['monthly', buildSubscription('ACTIVE', FUTURE_DATE), buildSubscription('PENDING')],
  ['lifetime', buildProduct('PURCHASED'), buildProduct('PENDING')],
] as const;

for (const [plan, activeBody, pendingBody] of PLAN_CASES) {
  it(`neither grants nor acknowledges a pending ${plan} purchase`, async (context) => {
    const { postToken, isAcknowledged } = await createFixture(context, plan, { body: pendingBody });

    await assertApiError(await postToken(), 403, 'invalidPurchase', /pending/);
    assert.equal(isAcknowledged(), false);
  });

  it(`does not acknowledge a ${plan} purchase twice`, async (context) => {
    const body = { ...activeBody, acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED' };
    const { store, postToken } = await createFixture(context, plan, { body });

    assert.equal((await postToken()).status, 200);
    assert.equal(store.requests.length, 1);
  });

  it(`answers 503 when acknowledging a ${plan} purchase fails`, async (context) => {
    const { store, postToken } = await createFixture(context, plan, { body: activeBody });
    store.responses.set(ACKNOWLEDGE_ROUTES[plan], { status: 410, body: { error: { code: 410 } } });

    await assertApiError(await postToken(), 503, 'unavailable');
  });

  it(`answers 503 to an unknown state of a ${plan} purchase`, async (context) => {
    const body = { ...buildSubscription('UNKNOWN', PAST_DATE), ...buildProduct('UNKNOWN') };
    const { postToken } = await createFixture(context, plan, { body });

    await assertApiError(await postToken(), 503, 'unavailable');
  });

  for (const [name, outage] of Object.entries(OUTAGES)) {
    it(`answers 503 for ${plan} and logs no token when Google Play ${name}`, async (context) => {
      const { logLines, postToken } = await createFixture(context, plan, outage, SHORT_TIMEOUT);

      await assertApiError(await postToken(), 503, 'unavailable');
      assert.doesNotMatch(logLines.join(''), /secret/);
    });
  }
}
