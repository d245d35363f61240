import { purgeDeletedDevices, upsertDevices } from '@/db/deviceRepository';
import type { Services } from '@/types/services';

import { requireDeviceGroup } from './deviceGroups';

/** The device and its merged records leave the inventory and stay in the scans that saw them. */
export function deleteDevice(
  { database }: Pick<Services, 'database'>,
  deviceId: string,
): Promise<void> {
  return database.withTransaction(async (sql) => {
    const { records } = await requireDeviceGroup(sql, deviceId);
    const deletedRecords = records.map((record) => ({ ...record, deleted: true }));
    await upsertDevices(sql, deletedRecords);
    await purgeDeletedDevices(sql);
  });
}
