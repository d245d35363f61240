import type { auth } from '@googleapis/androidpublisher';

export interface GoogleClientOptions {
  /** Required: without credentials, Google's library queries the cloud metadata address. */
  auth: InstanceType<typeof auth.OAuth2>;
  /** In milliseconds. */
  timeout: number;
  rootUrl?: string;
}
