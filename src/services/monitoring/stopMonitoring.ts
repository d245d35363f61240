import { updateSettings } from '@/services/settings/settings';

import { cancelBackgroundRuns } from './backgroundRuns';
import { type ScheduleServices, updateSchedule } from './schedule';

/** Turns monitoring and its task off, ends an active run and clears `lastBackgroundRun`. */
export async function stopMonitoring(services: ScheduleServices): Promise<void> {
  await updateSchedule(services, { monitoringEnabled: false });
  await cancelBackgroundRuns();
  await updateSettings(services, { lastBackgroundRun: null });
}
