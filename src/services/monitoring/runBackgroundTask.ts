import type { Services } from '@/types/services';

/** SCAFFOLD */
export async function runBackgroundTask(_services: Services, _signal: AbortSignal): Promise<void> {}
