import { upsertDevices } from '@/db/deviceRepository';
import type { Services } from '@/types/services';

import { linkRecords, requireDeviceGroup } from './deviceGroups';

export function mergeDevices(
  { database }: Pick<Services, 'database'>,
  { deviceId, intoDeviceId }: { deviceId: string; intoDeviceId: string },
): Promise<void> {
  return database.withTransaction(async (sql) => {
    const source = await requireDeviceGroup(sql, deviceId);
    const { device: target } = await requireDeviceGroup(sql, intoDeviceId);
    const description = `deviceId ${deviceId} and intoDeviceId ${intoDeviceId}`;
    if (source.device.id === target.id) {
      throw new RangeError(`${description} must be different devices`);
    }
    if (source.device.networkId !== target.networkId) {
      throw new RangeError(`${description} must belong to one network`);
    }
    await upsertDevices(sql, linkRecords(source, target.id));
  });
}
