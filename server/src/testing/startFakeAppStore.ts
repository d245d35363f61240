import type { TestContext } from 'node:test';

import {
  APIError,
  AppStoreServerAPIClient,
  type Environment,
} from '@apple/app-store-server-library';
import nodeFetch from 'node-fetch';

import { exportPrivateKeyPem, generateKeys } from './certificates';
import { APP_ID } from './fixtures';
import { startFakeStore } from './startFakeStore';

/** Each client's requests arrive under its environment's name, such as `/Sandbox/inApps/...`. */
export async function startFakeAppStore(context: TestContext) {
  const store = await startFakeStore(context, { errorCode: APIError.TRANSACTION_ID_NOT_FOUND });
  const signingKey = exportPrivateKeyPem(await generateKeys());

  function createClient(environment: Environment): AppStoreServerAPIClient {
    class LoopbackClient extends AppStoreServerAPIClient {
      protected override makeFetchRequest(
        path: string,
        query: URLSearchParams,
        method: string,
        body: string | Buffer | undefined,
        headers: Record<string, string>,
      ) {
        return nodeFetch(`${store.url}/${environment}${path}?${query}`, { method, body, headers });
      }
    }
    return new LoopbackClient(signingKey, 'key-id', 'issuer-id', APP_ID, environment);
  }

  return { ...store, createClient };
}
