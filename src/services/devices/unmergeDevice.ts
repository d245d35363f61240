import { upsertDevices } from '@/db/deviceRepository';
import type { Services } from '@/types/services';

import { requireDeviceGroup } from './deviceGroups';

export function unmergeDevice(
  { database }: Pick<Services, 'database'>,
  mergedRecordId: string,
): Promise<void> {
  return database.withTransaction(async (sql) => {
    const { records } = await requireDeviceGroup(sql, mergedRecordId);
    const unlinkedRecords = records
      .filter((record) => record.id === mergedRecordId)
      .map((record) => ({ ...record, mergedIntoDeviceId: null }));
    await upsertDevices(sql, unlinkedRecords);
  });
}
