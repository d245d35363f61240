import { selectNetworks } from '@/db/networkRepository';
import { requireAccess } from '@/services/entitlement/access';
import { findCurrentNetwork } from '@/services/networks/findCurrentNetwork';
import type { StartBlocker } from '@/types/monitoring';
import type { Services } from '@/types/services';

import { updateSchedule } from './schedule';
import { setNetworkMonitored } from './setNetworkMonitored';

/** Null if the current network is known, or if the user has chosen a network before. */
export async function findStartBlocker(
  services: Pick<Services, 'database' | 'wifi'>,
): Promise<StartBlocker | null> {
  const networks = await services.database.withConnection(selectNetworks);
  if (networks.some(({ isMonitored }) => isMonitored)) return null;
  if ((await services.wifi.getWifiInfo()) === null) return 'noWifi';
  return (await findCurrentNetwork(services)) ? null : 'notScanned';
}

/** Turns monitoring on and chooses the current network. Returns the blocker if it stays off. */
export async function startMonitoring(services: Services): Promise<StartBlocker | null> {
  await requireAccess(services);
  const blocker = await findStartBlocker(services);
  if (blocker) return blocker;

  const network = await findCurrentNetwork(services);
  await updateSchedule(services, { monitoringEnabled: true });
  if (network) await setNetworkMonitored(services, { networkId: network.id, isMonitored: true });
  return null;
}
