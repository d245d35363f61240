import { requireFound } from '@/db/requireFound';
import type { Services } from '@/types/services';

import { getActiveScan } from './activeScan';

/**
 * Saves the active scan's hosts so far as a `running` scan and returns its id.
 * Rejects until the scan's progress has `areRespondersComplete`.
 */
export async function saveEarlyResults(services: Pick<Services, 'database'>): Promise<string> {
  const scan = requireFound(getActiveScan(services), 'an active scan');
  await scan.saveEarlyResults();
  return scan.scanId;
}
