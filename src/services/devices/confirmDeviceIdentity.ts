import { upsertDevices } from '@/db/deviceRepository';
import { confirmIdentity } from '@/domain/inventory/confirmIdentity';
import type { Services } from '@/types/services';

import { requireDeviceGroup } from './deviceGroups';

export function confirmDeviceIdentity(
  { database }: Pick<Services, 'database'>,
  deviceId: string,
): Promise<void> {
  return database.withTransaction(async (sql) => {
    const { records } = await requireDeviceGroup(sql, deviceId);
    await upsertDevices(sql, records.map(confirmIdentity));
  });
}
