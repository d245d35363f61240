import { i18n } from '@/i18n';
import { runBackgroundTask } from '@/services/monitoring/runBackgroundTask';
import { getSettings } from '@/services/settings/settings';
import type { Services } from '@/types/services';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import { withoutLocationAccess } from '@dev/fakes/withoutLocationAccess';

import type { PanelSection } from './types';

async function runTask(services: Services): Promise<string> {
  await runBackgroundTask(services, new AbortController().signal);
  const { monitoringEnabled, lastBackgroundRun } = await getSettings(services);
  if (!monitoringEnabled || !lastBackgroundRun)
    return 'Monitoring is off, so only maintenance ran.';
  const { outcome } = lastBackgroundRun;
  if (outcome.kind === 'notStarted') return i18n.t(`monitoring.lastRun.skipped.${outcome.reason}`);
  return outcome.kind === 'saved' ? 'Saved a background scan.' : 'The background scan failed.';
}

/** Without `fakes`, the services are a phone's. */
export function createMonitoringSection(services: Services, fakes?: FakeServices): PanelSection {
  const runAction = () => runTask(services);
  return {
    title: 'Monitoring',
    description:
      'To raise an alert, turn on monitoring in Settings, join a device, then run the task.',
    actions: [
      {
        label: 'Run the background task',
        run: fakes ? () => withoutLocationAccess(fakes, runAction) : runAction,
      },
    ],
  };
}
