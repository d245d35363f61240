import assert from 'node:assert/strict';
import { it } from 'node:test';

import { Status } from '@apple/app-store-server-library';
import jwt from 'jsonwebtoken';

import { PRODUCT_IDS } from '@/types/api';

import {
  buildStatusResponse,
  buildTransaction,
  createAppStoreFixture,
  SUBSCRIPTION_ROUTE,
  TRANSACTION_ROUTE,
} from '../testing/createAppStoreFixture';
import { createAppStoreSigner } from '../testing/createAppStoreSigner';
import { ACTIVE_MONTHLY, FUTURE_DATE, PAST_DATE } from '../testing/fixtures';
import { assertApiError, assertVerified } from '../testing/http';
import { OUTAGES, SHORT_TIMEOUT } from '../testing/startFakeStore';

const LIFETIME = { productId: PRODUCT_IDS.lifetime, expiresDate: undefined };
const EXPIRED = { expiresDate: Date.parse(PAST_DATE) };
const REFUNDED = { revocationDate: Date.parse(PAST_DATE) };

const STATUS_CASES = [
  [Status.ACTIVE, {}, 'active', FUTURE_DATE],
  [Status.BILLING_GRACE_PERIOD, EXPIRED, 'active', FUTURE_DATE],
  [Status.EXPIRED, EXPIRED, 'expired', PAST_DATE],
  [Status.BILLING_RETRY, EXPIRED, 'expired', PAST_DATE],
  [Status.REVOKED, REFUNDED, 'expired', PAST_DATE],
] as const;

for (const [storeStatus, overrides, status, expiresAt] of STATUS_CASES) {
  it(`reports a subscription in ${Status[storeStatus]} as ${status}`, async (context) => {
    const { store, signPayload, signTransaction, postToken } = await createAppStoreFixture(context);
    const renewal = signPayload({
      environment: 'Production',
      gracePeriodExpiresDate: Date.parse(FUTURE_DATE),
    });
    store.responses.set(
      SUBSCRIPTION_ROUTE,
      buildStatusResponse(storeStatus, signTransaction(overrides), renewal),
    );

    const response = await postToken(signTransaction());

    await assertVerified(response, { plan: 'monthly', status, expiresAt });
  });
}

it('reports the current plan and date for the token of an earlier period', async (context) => {
  const { store, signTransaction, postToken } = await createAppStoreFixture(context);
  const upgrade = signTransaction({ productId: PRODUCT_IDS.yearly });
  store.responses.set(SUBSCRIPTION_ROUTE, buildStatusResponse(Status.ACTIVE, upgrade));

  const response = await postToken(signTransaction(EXPIRED));

  await assertVerified(response, { plan: 'yearly', status: 'active', expiresAt: FUTURE_DATE });
});

it('reports monthly for a monthly token sent as lifetime', async (context) => {
  const { store, signTransaction, postToken } = await createAppStoreFixture(context);
  store.responses.set(SUBSCRIPTION_ROUTE, buildStatusResponse(Status.ACTIVE, signTransaction()));

  await assertVerified(await postToken(signTransaction(), PRODUCT_IDS.lifetime), ACTIVE_MONTHLY);
});

for (const [state, overrides, status] of [
  ['paid', {}, 'active'],
  ['refunded', REFUNDED, 'expired'],
] as const) {
  it(`reports a ${state} lifetime purchase as ${status}`, async (context) => {
    const { store, signTransaction, postToken } = await createAppStoreFixture(context);
    const signedTransactionInfo = signTransaction({ ...LIFETIME, ...overrides });
    store.responses.set(TRANSACTION_ROUTE, { body: { signedTransactionInfo } });

    const response = await postToken(signTransaction(LIFETIME), PRODUCT_IDS.lifetime);

    await assertVerified(response, { plan: 'lifetime', status, expiresAt: null });
  });
}

it('queries the Sandbox API for a Sandbox token', async (context) => {
  const { store, signTransaction, postToken } = await createAppStoreFixture(context);
  const token = signTransaction({ environment: 'Sandbox' });
  const sandboxRoute = SUBSCRIPTION_ROUTE.replace('Production', 'Sandbox');
  store.responses.set(sandboxRoute, buildStatusResponse(Status.ACTIVE, token));

  await assertVerified(await postToken(token), ACTIVE_MONTHLY);
});

it('accepts a token whose certificate expired after the signing', async (context) => {
  const { rootCertificate, signPayload } = await createAppStoreSigner(PAST_DATE);
  const { store, signTransaction, postToken } = await createAppStoreFixture(context, {
    extraRootCertificates: [rootCertificate],
  });
  store.responses.set(SUBSCRIPTION_ROUTE, buildStatusResponse(Status.ACTIVE, signTransaction()));
  const token = signPayload(buildTransaction({ signedDate: Date.parse('2019-01-01') }));

  await assertVerified(await postToken(token), ACTIVE_MONTHLY);
});

for (const overrides of [
  { bundleId: 'app.other' },
  { productId: 'app.netroster.other' },
  { environment: 'Xcode' },
]) {
  it(`rejects a signed token with ${JSON.stringify(overrides)}`, async (context) => {
    const { store, signTransaction, postToken } = await createAppStoreFixture(context);

    await assertApiError(await postToken(signTransaction(overrides)), 403, 'invalidPurchase');
    assert.deepEqual(store.requests, []);
  });
}

for (const environment of ['Production', 'Sandbox', 'Xcode', 'LocalTesting']) {
  it(`rejects an unsigned ${environment} token`, async (context) => {
    const { postToken } = await createAppStoreFixture(context);
    const token = jwt.sign(buildTransaction({ environment }), null, { algorithm: 'none' });

    await assertApiError(await postToken(token), 403, 'invalidPurchase', /signed/);
  });
}

it('rejects a token from another certificate authority', async (context) => {
  const { postToken } = await createAppStoreFixture(context);
  const token = (await createAppStoreSigner()).signPayload(buildTransaction());

  await assertApiError(await postToken(token), 403, 'invalidPurchase', /signed/);
});

it('rejects a token with a modified payload', async (context) => {
  const { signTransaction, postToken } = await createAppStoreFixture(context);
  const [header, , signature] = signTransaction().split('.');
  const [, payload] = signTransaction(LIFETIME).split('.');

  const response = await postToken(`${header}.${payload}.${signature}`);

  await assertApiError(response, 403, 'invalidPurchase', /signed/);
});

it('rejects a transaction that the App Store does not have', async (context) => {
  const { signTransaction, postToken } = await createAppStoreFixture(context);

  const response = await postToken(signTransaction());

  await assertApiError(response, 403, 'invalidPurchase', /no transaction/);
});

it('answers 503 to an unknown subscription status', async (context) => {
  const { store, signTransaction, postToken } = await createAppStoreFixture(context);
  store.responses.set(SUBSCRIPTION_ROUTE, buildStatusResponse(99, signTransaction()));

  await assertApiError(await postToken(signTransaction()), 503, 'unavailable');
});

it("answers 503 when the App Store's response has an untrusted signature", async (context) => {
  const { store, signTransaction, postToken } = await createAppStoreFixture(context);
  const transaction = (await createAppStoreSigner()).signPayload(buildTransaction());
  store.responses.set(SUBSCRIPTION_ROUTE, buildStatusResponse(Status.EXPIRED, transaction));

  await assertApiError(await postToken(signTransaction()), 503, 'unavailable');
});

for (const [name, outage] of Object.entries(OUTAGES)) {
  it(`answers 503 and logs no token when the App Store ${name}`, async (context) => {
    const { store, logLines, signTransaction, postToken } = await createAppStoreFixture(context, {
      environment: SHORT_TIMEOUT,
    });
    store.responses.set(SUBSCRIPTION_ROUTE, outage).set(TRANSACTION_ROUTE, outage);

    await assertApiError(await postToken(signTransaction()), 503, 'unavailable');
    await assertApiError(await postToken(signTransaction(LIFETIME)), 503, 'unavailable');
    // Every JWT, including the API's bearer token, starts with "eyJ".
    assert.doesNotMatch(logLines.join(''), /eyJ/);
  });
}
