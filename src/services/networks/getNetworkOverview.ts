import { uniqBy } from 'es-toolkit';

import { selectLatestEvents } from '@/db/changeEventRepository';
import { requireNetwork } from '@/db/networkRepository';
import { selectLatestScan } from '@/db/scanRepository';
import { loadDeviceLookup } from '@/services/devices/loadDeviceLookup';
import type { SqlExecutor } from '@/types/database';
import type { Network } from '@/types/network';
import type { NetworkOverview, RecentChange } from '@/types/scanViews';
import type { Services } from '@/types/services';

import { summarizeNetwork } from './summarizeNetwork';

const MAX_RECENT_CHANGES = 5;

/** Bounds the query when few devices produce all the events. */
const MAX_SEARCHED_EVENTS = 200;

async function listRecentChanges(sql: SqlExecutor, network: Network): Promise<RecentChange[]> {
  const events = await selectLatestEvents(sql, network.id, MAX_SEARCHED_EVENTS);
  const newestEvents = uniqBy(events, ({ deviceId }) => deviceId).slice(0, MAX_RECENT_CHANGES);
  const getDevice = await loadDeviceLookup(sql, network, newestEvents);
  return newestEvents.map((event) => ({ ...event, device: getDevice(event.deviceId) }));
}

export function getNetworkOverview(
  { database }: Pick<Services, 'database'>,
  networkId: string,
): Promise<NetworkOverview> {
  return database.withConnection(async (sql) => {
    const network = await requireNetwork(sql, networkId);
    return {
      network: await summarizeNetwork(sql, network),
      lastScan: await selectLatestScan(sql, networkId),
      recentChanges: await listRecentChanges(sql, network),
    };
  });
}
