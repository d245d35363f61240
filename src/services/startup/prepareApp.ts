import { failInterruptedScans } from '@/services/scan/failInterruptedScans';
import type { Services } from '@/types/services';

/** Runs before the first screen. Rejects if the database cannot be opened. */
export async function prepareApp(services: Services): Promise<void> {
  await failInterruptedScans(services);
}
