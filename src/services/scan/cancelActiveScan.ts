import type { Services } from '@/types/services';

import { getActiveScan } from './activeScan';

/** Resolves after the scan has ended and is saved. Does nothing without an active scan. */
export async function cancelActiveScan(services: Pick<Services, 'database'>): Promise<void> {
  const scan = getActiveScan(services);
  if (!scan) return;
  scan.cancel();
  // The caller of runScan receives a failure to save.
  await Promise.allSettled([scan.outcome]);
}
