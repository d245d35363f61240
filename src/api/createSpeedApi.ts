import type { SpeedApi } from '@/types/speedApi';

import type { ApiClient } from './createApiClient';

/** SCAFFOLD */
export function createSpeedApi(client: ApiClient): SpeedApi {
  return { serverName: client.baseUrl };
}
