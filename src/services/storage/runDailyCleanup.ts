import { DAY_MS } from '@/config/time';
import { getSettings, updateSettings } from '@/services/settings/settings';
import type { Services } from '@/types/services';

import { deleteExports } from './deleteExports';
import { deleteExpiredScans } from './retention';
import { withRetentionLock } from './withRetentionLock';

/** A longer gap between cleanups can be a wrong date, so scans get one more day. */
const CLOCK_JUMP_THRESHOLD_MS = 180 * DAY_MS;

/** Removes expired scans and old exports. Returns false instead if it ran within the last day. */
export function runDailyCleanup(
  services: Pick<Services, 'clock' | 'database' | 'files' | 'settingsStorage'>,
): Promise<boolean> {
  return withRetentionLock(async () => {
    const now = services.clock.getTime();
    const { retentionDays, lastCleanupAt } = await getSettings(services);
    // lastCleanupAt is in the future after the clock was set back.
    if (lastCleanupAt !== null && Math.abs(now - lastCleanupAt) < DAY_MS) return false;

    // The app that received an export can still be reading it after the share sheet has closed.
    await deleteExports(services, now - DAY_MS);
    const hasClockJumped = lastCleanupAt !== null && now - lastCleanupAt > CLOCK_JUMP_THRESHOLD_MS;
    if (retentionDays !== null && !hasClockJumped) {
      await deleteExpiredScans(services, retentionDays);
    }
    await updateSettings(services, { lastCleanupAt: now });
    return true;
  });
}
