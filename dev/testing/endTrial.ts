import { TRIAL_MS } from '@/config/plan';
import { loadRecord } from '@/services/entitlement/recordStorage';

import type { TestServices } from './createTestServices';

/** Starts the trial if necessary, and advances the clock by its length. */
export async function endTrial(services: TestServices): Promise<void> {
  await loadRecord(services);
  services.clock.advanceTime(TRIAL_MS);
}
