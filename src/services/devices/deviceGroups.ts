import { groupBy } from 'es-toolkit';

import { selectLinkedDevices } from '@/db/deviceRepository';
import { requireFound } from '@/db/requireFound';
import { combineDevices } from '@/domain/inventory/combineDevices';
import type { SqlExecutor } from '@/types/database';
import type { Device } from '@/types/device';

/** A primary record and the records merged into it. */
export interface DeviceGroup {
  /** The combination that screens show. It has the primary record's id and is never stored. */
  device: Device;
  /** The primary record first. */
  records: [Device, ...Device[]];
}

export function groupDevices(records: Device[]): DeviceGroup[] {
  const recordsByPrimaryId = groupBy(records, (record) => record.mergedIntoDeviceId ?? '');
  const primaryRecords = records.filter((record) => record.mergedIntoDeviceId === null);
  return primaryRecords.map((primary) => {
    const mergedRecords = recordsByPrimaryId[primary.id] ?? [];
    return { device: combineDevices(primary, mergedRecords), records: [primary, ...mergedRecords] };
  });
}

export function hasRecord({ records }: DeviceGroup, deviceId: string): boolean {
  return records.some((record) => record.id === deviceId);
}

/** Links every record directly to `primaryId`, so that merges never form a chain. */
export function linkRecords({ records }: DeviceGroup, primaryId: string): Device[] {
  return records.map((record) => ({ ...record, mergedIntoDeviceId: primaryId }));
}

/** `deviceId` can be the id of any of the group's records. A deleted device is `notFound`. */
export async function requireDeviceGroup(sql: SqlExecutor, deviceId: string): Promise<DeviceGroup> {
  const groups = groupDevices(await selectLinkedDevices(sql, [deviceId]));
  const group = groups.find(({ device }) => !device.deleted);
  return requireFound(group, `deviceId ${deviceId}`);
}
