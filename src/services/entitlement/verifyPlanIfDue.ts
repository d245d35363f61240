import type { Services } from '@/types/services';

/** SCAFFOLD: verifies a purchase about daily. A failed request does not reject. */
export async function verifyPlanIfDue(_services: Services): Promise<void> {}
