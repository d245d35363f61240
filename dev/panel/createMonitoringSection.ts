import { runBackgroundTask } from '@/services/monitoring/runBackgroundTask';
import { getSettings } from '@/services/settings/settings';
import type { Services } from '@/types/services';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import { withoutLocationAccess } from '@dev/fakes/withoutLocationAccess';

import type { PanelSection } from './types';

async function runTask(services: Services): Promise<string> {
  await runBackgroundTask(services, new AbortController().signal);
  const { lastBackgroundRun } = await getSettings(services);
  if (!lastBackgroundRun) return 'Monitoring is off, so only maintenance ran.';
  const { outcome } = lastBackgroundRun;
  return outcome.kind === 'notStarted' ? `Skipped: ${outcome.reason}.` : 'Saved a background scan.';
}

function tapLastNotification({ notifier }: FakeServices): string {
  const batch = notifier.scheduledBatches.at(-1);
  if (!batch) return 'No notification has been scheduled.';
  notifier.tapNotification(batch);
  return `Tapped “${batch.title}: ${batch.body}”.`;
}

/** Without `fakes`, the services are a phone's, and its notifications are real. */
export function createMonitoringSection(services: Services, fakes?: FakeServices): PanelSection {
  const run = () => runTask(services);
  const actions = fakes
    ? [
        { label: 'Run the background task', run: () => withoutLocationAccess(fakes, run) },
        { label: 'Tap the last notification', run: () => tapLastNotification(fakes) },
      ]
    : [{ label: 'Run the background task', run }];
  return { title: 'Monitoring', actions };
}
