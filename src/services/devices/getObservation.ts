import { selectLinkedDevices } from '@/db/deviceRepository';
import { selectScanObservations } from '@/db/observationRepository';
import { requireFound } from '@/db/requireFound';
import type { ObservationEntry } from '@/types/deviceViews';
import type { Services } from '@/types/services';

/** Returns the scan's observation of `deviceId` or, without one, of a record merged with it. */
export function getObservation(
  { database }: Pick<Services, 'database'>,
  { scanId, deviceId }: { scanId: string; deviceId: string },
): Promise<ObservationEntry> {
  return database.withConnection(async (sql) => {
    const observations = await selectScanObservations(sql, scanId);
    const linkedIds = (await selectLinkedDevices(sql, [deviceId])).map(({ id }) => id);
    const observation =
      observations.find((entry) => entry.deviceId === deviceId) ??
      observations.find((entry) => linkedIds.includes(entry.deviceId));
    return requireFound(observation, `scanId ${scanId} and deviceId ${deviceId}`);
  });
}
