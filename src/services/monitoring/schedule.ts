import pLimit from 'p-limit';

import { getSettings, updateSettings } from '@/services/settings/settings';
import type { Services } from '@/types/services';
import type { Settings } from '@/types/settings';

export type ScheduleServices = Pick<Services, 'backgroundScheduler' | 'settingsStorage'>;

type Schedule = Pick<Settings, 'monitoringEnabled' | 'intervalHours'>;

// Registering takes several native calls, so overlapping changes could leave the earlier interval.
const serializeChange = pLimit(1);

async function applySchedule({ backgroundScheduler }: ScheduleServices, schedule: Schedule) {
  if (!schedule.monitoringEnabled) return backgroundScheduler.unregisterTask();
  // Registering restarts the system's timer, so an equal registration stays.
  if ((await backgroundScheduler.getIntervalHours()) === schedule.intervalHours) return;
  await backgroundScheduler.registerTask(schedule.intervalHours);
}

/** Stores `changes` only after the system has accepted them. */
export function updateSchedule(
  services: ScheduleServices,
  changes: Partial<Schedule>,
): Promise<void> {
  return serializeChange(async () => {
    await applySchedule(services, { ...(await getSettings(services)), ...changes });
    await updateSettings(services, changes);
  });
}

/** A system backup restores the settings without the task's registration. */
export function synchronizeSchedule(services: ScheduleServices): Promise<void> {
  return serializeChange(async () => applySchedule(services, await getSettings(services)));
}
