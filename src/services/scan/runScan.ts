import type { ScanOutcome } from '@/types/scan';
import { addAbortListener } from '@/utils/addAbortListener';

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
  const removeAbortListener = addAbortListener(options.signal, () => session.cancel());
  try {
    return await trackActiveScan(services, session);
  } finally {
    removeAbortListener();
  }
}
