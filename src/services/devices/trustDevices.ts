import { selectLinkedDevices, upsertDevices } from '@/db/deviceRepository';
import type { Device } from '@/types/device';
import type { Services } from '@/types/services';

/** An open identity question stays open. */
export function trustDevices(
  { database }: Pick<Services, 'database'>,
  deviceIds: string[],
): Promise<void> {
  return database.withTransaction(async (sql) => {
    const records = await selectLinkedDevices(sql, deviceIds);
    const trustedRecords = records
      .filter((record) => record.mergedIntoDeviceId === null && !record.deleted)
      .map((record): Device => ({ ...record, reviewStatus: 'trusted' }));
    await upsertDevices(sql, trustedRecords);
  });
}
