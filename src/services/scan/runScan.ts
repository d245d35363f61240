import type { ScanOutcome } from '@/types/scan';

import { getActiveScan, trackActiveScan } from './activeScan';
import { cancelActiveScan } from './cancelActiveScan';
import { type ScanOptions, type ScanServices, ScanSession } from './ScanSession';

/** Scans the current Wi-Fi, saves the result and alerts about new devices. One runs at a time. */
export async function runScan(services: ScanServices, options: ScanOptions): Promise<ScanOutcome> {
  // A background scan has no progress screen, so it must not block the user's scan.
  if (options.trigger === 'manual' && getActiveScan(services)?.trigger === 'background') {
    await cancelActiveScan(services);
  }
  if (getActiveScan(services)) return { kind: 'notStarted', reason: 'scanInProgress' };

  const session = new ScanSession(services, options);
  const cancelSession = () => session.cancel();
  if (options.signal?.aborted) cancelSession();
  options.signal?.addEventListener('abort', cancelSession);
  try {
    return await trackActiveScan(services, session);
  } finally {
    options.signal?.removeEventListener('abort', cancelSession);
  }
}
