import { findCurrentNetwork } from '@/services/networks/findCurrentNetwork';
import { getNetworkOverview } from '@/services/networks/getNetworkOverview';
import { listNetworks } from '@/services/networks/listNetworks';
import type { NetworkOverview } from '@/types/scanViews';
import type { Services } from '@/types/services';

/**
 * Returns the overview of the current network or, without Wi-Fi, of the latest scanned one.
 * Null if there is no such network.
 */
export async function getHomeOverview(services: Services): Promise<NetworkOverview | null> {
  const hasWifi = (await services.wifi.getWifiInfo()) !== null;
  const network = hasWifi ? await findCurrentNetwork(services) : (await listNetworks(services))[0];
  return network ? getNetworkOverview(services, network.id) : null;
}
