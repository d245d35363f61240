import { requireNetwork, upsertNetwork } from '@/db/networkRepository';
import type { Services } from '@/types/services';

export function setNetworkMonitored(
  { database }: Pick<Services, 'database'>,
  { networkId, isMonitored }: { networkId: string; isMonitored: boolean },
): Promise<void> {
  return database.withTransaction(async (sql) =>
    upsertNetwork(sql, { ...(await requireNetwork(sql, networkId)), isMonitored }),
  );
}
