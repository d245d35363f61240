import type { BackgroundScheduler } from '@/types/monitoring';

/** SCAFFOLD */
export const backgroundScheduler: BackgroundScheduler = { unregisterTask: async () => {} };

/** SCAFFOLD */
export function defineBackgroundTask(_runTask: (signal: AbortSignal) => Promise<unknown>): void {}
