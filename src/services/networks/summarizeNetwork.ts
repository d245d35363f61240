import { loadNetworkGroups } from '@/services/devices/deviceGroups';
import { summarizeDevice } from '@/services/devices/summarizeDevice';
import type { SqlExecutor } from '@/types/database';
import type { Network } from '@/types/network';
import type { NetworkSummary } from '@/types/scanViews';

export async function summarizeNetwork(
  sql: SqlExecutor,
  network: Network,
): Promise<NetworkSummary> {
  const groups = await loadNetworkGroups(sql, network.id);
  const reviewCount = groups.filter((group) => summarizeDevice(group, network).needsReview).length;
  return { ...network, deviceCount: groups.length, reviewCount };
}
