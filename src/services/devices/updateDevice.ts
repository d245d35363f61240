import { pickBy } from 'es-toolkit';

import { upsertDevices } from '@/db/deviceRepository';
import { type DeviceEdits, deviceEditsSchema } from '@/domain/edits';
import type { Device } from '@/types/device';
import type { Services } from '@/types/services';

import { requireDeviceGroup } from './deviceGroups';

function parseEdits(edits: Partial<DeviceEdits>): Partial<Pick<Device, keyof DeviceEdits>> {
  const fields = deviceEditsSchema.partial().parse(edits);
  return { ...fields, customName: fields.customName === '' ? null : fields.customName };
}

export function updateDevice(
  { database }: Pick<Services, 'database'>,
  { deviceId, edits }: { deviceId: string; edits: Partial<DeviceEdits> },
): Promise<void> {
  return database.withTransaction(async (sql) => {
    const { device, records } = await requireDeviceGroup(sql, deviceId);
    const [primary, ...mergedRecords] = records;
    const changedFields = pickBy(
      parseEdits(edits),
      (value, field) => value !== undefined && value !== device[field],
    );
    // An empty field of the primary record would display the value of a merged record.
    const clearedFields = pickBy(changedFields, (value) => value === null || value === '');
    await upsertDevices(sql, [
      { ...primary, ...changedFields },
      ...mergedRecords.map((record) => ({ ...record, ...clearedFields })),
    ]);
  });
}
