import type { VerificationApi } from '@/types/billing';

import type { ApiClient } from './createApiClient';

/** SCAFFOLD */
export function createVerificationApi(_client: ApiClient): VerificationApi {
  return {};
}
