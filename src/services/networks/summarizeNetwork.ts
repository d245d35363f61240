import { selectDeviceCounts } from '@/db/deviceRepository';
import type { SqlExecutor } from '@/types/database';
import type { Network } from '@/types/network';
import type { NetworkSummary } from '@/types/scanViews';

export async function summarizeNetwork(
  sql: SqlExecutor,
  network: Network,
): Promise<NetworkSummary> {
  return { ...network, ...(await selectDeviceCounts(sql, network.id)) };
}
