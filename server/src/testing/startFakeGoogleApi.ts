import type { TestContext } from 'node:test';

import { auth } from '@googleapis/androidpublisher';

import type { GoogleClientOptions } from '../google/types';
import { startFakeStore } from './startFakeStore';

process.env.METADATA_SERVER_DETECTION = 'none';

export async function startFakeGoogleApi(context: TestContext) {
  const store = await startFakeStore(context, { error: { code: 404 } });
  const authClient = new auth.OAuth2({ credentials: { access_token: 'secret-access-token' } });
  const clientOptions: GoogleClientOptions = {
    auth: authClient,
    rootUrl: store.url,
    timeout: 6000,
  };
  return { ...store, clientOptions };
}
