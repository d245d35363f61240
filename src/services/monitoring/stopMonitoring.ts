import { updateSettings } from '@/services/settings/settings';

import { cancelBackgroundRuns } from './backgroundRuns';
import { type ScheduleServices, updateSchedule } from './schedule';

/** Turns monitoring off, unregisters the task, ends an active run and forgets the last one. */
export async function stopMonitoring(services: ScheduleServices): Promise<void> {
  await updateSchedule(services, { monitoringEnabled: false });
  await cancelBackgroundRuns();
  await updateSettings(services, { lastBackgroundRun: null });
}
