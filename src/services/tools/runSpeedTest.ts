import type { SpeedProgress, TestOutcome } from '@/types/toolViews';

import { measureSpeed } from './measureSpeed';
import { type InternetTestServices, runInternetTest } from './runInternetTest';

interface SpeedTestOptions {
  /** True only after the user has agreed. */
  isMobileDataAllowed: boolean;
  onProgress?: (progress: SpeedProgress) => void;
}

export function runSpeedTest(
  services: InternetTestServices,
  { isMobileDataAllowed, onProgress }: SpeedTestOptions,
): Promise<TestOutcome> {
  return runInternetTest(services, {
    isMobileDataAllowed,
    takeMeasurement: async (signal) => ({
      kind: 'speed',
      payload: await measureSpeed(services.speedApi, signal, onProgress),
    }),
  });
}
