import { getSettings, updateSettings } from '@/services/settings/settings';
import { runDueMaintenance } from '@/services/startup/runDueMaintenance';
import type { BackgroundOutcome } from '@/types/monitoring';
import type { Services } from '@/types/services';

import { trackBackgroundRun } from './backgroundRuns';
import { scanMonitoredNetwork } from './scanMonitoredNetwork';

async function scanAndRecordRun(services: Services, signal: AbortSignal): Promise<void> {
  const { monitoringEnabled } = await getSettings(services);
  if (!monitoringEnabled) return;

  const startedAt = services.clock.getTime();
  let outcome: BackgroundOutcome = { kind: 'error' };
  try {
    outcome = await scanMonitoredNetwork(services, signal);
  } finally {
    await updateSettings(services, { lastBackgroundRun: { startedAt, outcome } });
  }
}

/** The system's periodic task. It needs no React tree, and a skipped run does not reject. */
export async function runBackgroundTask(services: Services, signal: AbortSignal): Promise<void> {
  // Maintenance comes first, because its verification can renew access.
  await runDueMaintenance(services);
  await trackBackgroundRun(signal, (runSignal) => scanAndRecordRun(services, runSignal));
}
