import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { auth } from '@googleapis/androidpublisher';
import type { Pool } from 'pg';

import { createAppAttestVerifier } from './apple/createAppAttestVerifier';
import { createAppStoreVerifier } from './apple/createAppStoreVerifier';
import type { ProductionConfig } from './config/productionConfig';
import { createGooglePlayVerifier } from './google/createGooglePlayVerifier';
import { createPlayIntegrityVerifier } from './google/createPlayIntegrityVerifier';
import type { Verifiers } from './verification/types';

const GOOGLE_SCOPES = [
  'https://www.googleapis.com/auth/androidpublisher',
  'https://www.googleapis.com/auth/playintegrity',
];

export function createVerifiers(config: ProductionConfig, pool: Pool): Verifiers {
  const { client_email: email, private_key: key } = config.GOOGLE_SERVICE_ACCOUNT_FILE;
  const googleOptions = {
    auth: new auth.JWT({ email, key, scopes: GOOGLE_SCOPES }),
    timeout: config.VERIFY_TIMEOUT_MS,
  };
  return {
    appAttest: createAppAttestVerifier(pool, `${config.APPLE_TEAM_ID}.${config.APP_ID}`),
    appStore: createAppStoreVerifier({
      bundleId: config.APP_ID,
      appAppleId: config.APPLE_APP_ID,
      rootCertificates: config.APPLE_ROOT_CERTIFICATE_FILES,
      enableOnlineChecks: true,
      createClient: (environment) =>
        new AppStoreServerAPIClient(
          config.APPLE_PRIVATE_KEY_FILE,
          config.APPLE_KEY_ID,
          config.APPLE_ISSUER_ID,
          config.APP_ID,
          environment,
        ),
    }),
    playIntegrity: createPlayIntegrityVerifier(config.APP_ID, googleOptions),
    googlePlay: createGooglePlayVerifier(config.APP_ID, googleOptions),
  };
}
