import {
  APIError,
  APIException,
  Environment,
  SignedDataVerifier,
  type AppStoreServerAPIClient,
} from '@apple/app-store-server-library';
import { invariant } from 'es-toolkit';

import { ApiError } from '../http/ApiError';
import { getPlan } from '../verification/getPlan';
import type { PurchaseVerifier } from '../verification/types';
import { queryLifetimePurchase, querySubscription } from './queryAppStore';

// App Review sends Sandbox purchases to the production server.
// Never add Xcode or LocalTesting: their verifiers accept unsigned tokens.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

interface AppStoreOptions {
  bundleId: string;
  appAppleId: number;
  rootCertificates: Buffer[];
  /** Checks the certificates of API responses for revocation, through OCSP. */
  enableOnlineChecks: boolean;
  createClient(environment: Environment): AppStoreServerAPIClient;
}

function rejectToken(): never {
  throw new ApiError(
    'invalidPurchase',
    'purchaseToken is not a transaction that the App Store signed for this app',
  );
}

function rethrowQueryError(error: unknown): never {
  if (error instanceof APIException && error.apiError === APIError.TRANSACTION_ID_NOT_FOUND) {
    throw new ApiError('invalidPurchase', 'The App Store has no transaction for purchaseToken');
  }
  throw error;
}

export function createAppStoreVerifier(options: AppStoreOptions): PurchaseVerifier {
  const { bundleId, appAppleId, rootCertificates } = options;
  const createVerifier = (environment: Environment, enableOnlineChecks: boolean) =>
    new SignedDataVerifier(rootCertificates, enableOnlineChecks, environment, bundleId, appAppleId);

  const apis = ENVIRONMENTS.map((environment) => ({
    client: options.createClient(environment),
    responseVerifier: createVerifier(environment, options.enableOnlineChecks),
    // Online checks would reject a stored token once its signing certificate expires.
    // The token only identifies the transaction; the API's response decides the status.
    tokenVerifier: createVerifier(environment, false),
  }));

  return {
    async verifyPurchase({ purchaseToken }) {
      const verifications = apis.map(async (api) => ({
        api,
        transaction: await api.tokenVerifier.verifyAndDecodeTransaction(purchaseToken),
      }));
      const { api, transaction } = await Promise.any(verifications).catch(rejectToken);
      const { productId, transactionId, originalTransactionId } = transaction;
      invariant(transactionId && originalTransactionId, 'The signed transaction has no identifier');

      const query =
        getPlan(productId) === 'lifetime'
          ? queryLifetimePurchase(api, transactionId)
          : querySubscription(api, originalTransactionId);
      return query.catch(rethrowQueryError);
    },
  };
}
