import { selectNetworks } from '@/db/networkRepository';
import type { NetworkSummary } from '@/types/scanViews';
import type { Services } from '@/types/services';

import { summarizeNetwork } from './summarizeNetwork';

/** Most recently seen first. */
export function listNetworks({ database }: Pick<Services, 'database'>): Promise<NetworkSummary[]> {
  return database.withConnection(async (sql) => {
    const networks = await selectNetworks(sql);
    return Promise.all(networks.map((network) => summarizeNetwork(sql, network)));
  });
}
