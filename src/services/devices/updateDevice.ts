import { pickBy } from 'es-toolkit';

import { upsertDevices } from '@/db/deviceRepository';
import { type DeviceEdits, deviceEditsSchema } from '@/domain/edits';
import type { Device } from '@/types/device';
import type { Services } from '@/types/services';

import { requireDeviceGroup } from './deviceGroups';

type UserFields = Partial<Pick<Device, keyof DeviceEdits>>;

function parseEdits(edits: Partial<DeviceEdits>): UserFields {
  const fields = deviceEditsSchema.partial().parse(edits);
  return { ...fields, customName: fields.customName === '' ? null : fields.customName };
}

/**
 * An empty field of the primary record displays a merged record's value, so clearing applies to
 * those too. A name or note that differs from the displayed one is kept, because the user has not
 * seen it in the form.
 */
function clearMergedRecord(record: Device, displayed: Device, changes: UserFields): Device {
  const { customName, note, customType, reviewStatus } = changes;
  return {
    ...record,
    ...(customName === null && record.customName === displayed.customName && { customName }),
    ...(note === '' && record.note === displayed.note && { note }),
    ...(customType === null && { customType }),
    ...(reviewStatus === 'unreviewed' && { reviewStatus }),
  };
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
    await upsertDevices(sql, [
      { ...primary, ...changedFields },
      ...mergedRecords.map((record) => clearMergedRecord(record, device, changedFields)),
    ]);
  });
}
