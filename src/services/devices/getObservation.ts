import { requireObservation } from '@/db/observationRepository';
import type { ObservationEntry } from '@/types/deviceViews';
import type { Services } from '@/types/services';

export function getObservation(
  { database }: Pick<Services, 'database'>,
  key: { scanId: string; deviceId: string },
): Promise<ObservationEntry> {
  return database.withConnection((sql) => requireObservation(sql, key));
}
