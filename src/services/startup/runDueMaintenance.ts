import { verifyPlanIfDue } from '@/services/entitlement/verifyPlanIfDue';
import { runDailyCleanup } from '@/services/storage/runDailyCleanup';
import type { Database } from '@/types/database';
import type { Services } from '@/types/services';

interface MaintenanceResult {
  hasCleanupRun: boolean;
}

// The app can start or return while the background task runs, and both request maintenance.
const pendingRuns = new WeakMap<Database, Promise<MaintenanceResult>>();

async function verifyPlanAndCleanUp(services: Services): Promise<MaintenanceResult> {
  const [, hasCleanupRun] = await Promise.all([
    verifyPlanIfDue(services).catch((error: unknown) =>
      console.warn('verifyPlanIfDue failed', error),
    ),
    runDailyCleanup(services).catch((error: unknown) => {
      console.warn('runDailyCleanup failed', error);
      // Scans can have been deleted before the failure.
      return true;
    }),
  ]);
  return { hasCleanupRun };
}

/** Verifies the plan and removes expired data, each when it is due. Never rejects. */
export function runDueMaintenance(services: Services): Promise<MaintenanceResult> {
  const { database } = services;
  const run =
    pendingRuns.get(database) ??
    verifyPlanAndCleanUp(services).finally(() => pendingRuns.delete(database));
  pendingRuns.set(database, run);
  return run;
}
