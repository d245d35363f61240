import { round } from 'es-toolkit';

import type { SpeedApi, SpeedRequestOptions } from '@/types/speedApi';

/** The time includes DNS, TCP and TLS set-up unless an earlier request left a connection open. */
export async function measurePingMs(
  speedApi: SpeedApi,
  options: SpeedRequestOptions,
): Promise<number> {
  const startTime = performance.now();
  await speedApi.sendPing(options);
  return round(performance.now() - startTime, 2);
}
