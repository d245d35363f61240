import type { Services } from '@/types/services';

/** SCAFFOLD: removes expired scans and old exports, unless it ran within the last day. */
export async function runDailyCleanup(_services: Services): Promise<void> {}
