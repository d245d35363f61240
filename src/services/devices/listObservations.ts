import { selectObservationPage } from '@/db/observationRepository';
import type { ObservationEntry } from '@/types/deviceViews';
import type { Page } from '@/types/page';
import type { Services } from '@/types/services';

import { requireDeviceGroup } from './deviceGroups';

/** Newest first, including those of merged records, which keep their own `deviceId`. */
export function listObservations(
  { database }: Pick<Services, 'database'>,
  { deviceId, offset }: { deviceId: string; offset: number },
): Promise<Page<ObservationEntry>> {
  return database.withConnection(async (sql) => {
    const { device } = await requireDeviceGroup(sql, deviceId);
    return selectObservationPage(sql, device.id, offset);
  });
}
