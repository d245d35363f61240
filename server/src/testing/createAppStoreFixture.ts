import type { TestContext } from 'node:test';

import type { JWSTransactionDecodedPayload as Transaction } from '@apple/app-store-server-library';

import { PRODUCT_IDS, type ProductId } from '@/types/api';

import { createAppStoreVerifier } from '../apple/createAppStoreVerifier';
import type { EnvironmentVariables } from '../config/parseEnvironment';
import { createAppStoreSigner } from './createAppStoreSigner';
import { APP_ID, FUTURE_DATE } from './fixtures';
import { postVerify } from './http';
import { startFakeAppStore } from './startFakeAppStore';
import { startTestServer } from './startTestServer';

const ATTESTATION = { kind: 'appAttestAssertion', keyId: 'AAAA', challenge: 'AAAA', token: 'AAAA' };

export const SUBSCRIPTION_ROUTE = 'GET /Production/inApps/v1/subscriptions/1000';
export const TRANSACTION_ROUTE = 'GET /Production/inApps/v1/transactions/1001';

export function buildTransaction(overrides?: Transaction): Transaction {
  return {
    originalTransactionId: '1000',
    transactionId: '1001',
    bundleId: APP_ID,
    environment: 'Production',
    productId: PRODUCT_IDS.monthly,
    expiresDate: Date.parse(FUTURE_DATE),
    signedDate: Date.now(),
    ...overrides,
  };
}

/** The response also lists another subscription of the same customer. */
export function buildStatusResponse(
  status: number,
  signedTransactionInfo: string,
  signedRenewalInfo?: string,
) {
  const otherSubscription = { originalTransactionId: '2000', status: 1 };
  const subscription = {
    originalTransactionId: '1000',
    status,
    signedTransactionInfo,
    signedRenewalInfo,
  };
  return { body: { data: [{ lastTransactions: [otherSubscription, subscription] }] } };
}

interface FixtureOptions {
  environment?: EnvironmentVariables;
  extraRootCertificates?: Buffer[];
}

/** Serves the app with the real App Store verifier, connected to a fake store on loopback. */
export async function createAppStoreFixture(
  context: TestContext,
  { environment, extraRootCertificates = [] }: FixtureOptions = {},
) {
  const { rootCertificate, signPayload } = await createAppStoreSigner();
  const store = await startFakeAppStore(context);
  const appStore = createAppStoreVerifier({
    bundleId: APP_ID,
    appAppleId: 1234567890,
    rootCertificates: [rootCertificate, ...extraRootCertificates],
    enableOnlineChecks: false,
    createClient: store.createClient,
  });
  const { url, logLines } = await startTestServer(context, {
    environment,
    verifiers: { appStore },
  });
  return {
    store,
    logLines,
    signPayload,
    signTransaction: (overrides?: Transaction) => signPayload(buildTransaction(overrides)),
    postToken: (purchaseToken: string, productId: ProductId = PRODUCT_IDS.monthly) =>
      postVerify(url, { purchaseToken, productId, attestation: ATTESTATION }),
  };
}
