import { selectNetworkDevices } from '@/db/deviceRepository';
import { isKnownBssid, type NetworkCandidate } from '@/domain/inventory/matchNetwork';
import { confirmNetwork, listIdentityAddresses } from '@/domain/monitoring/confirmNetwork';
import { listNetworksOnSubnet } from '@/services/networks/findMatchingNetwork';
import { detectNetworkChange } from '@/services/scan/NetworkGuard';
import type { Network } from '@/types/network';
import type { Services } from '@/types/services';
import type { WifiInfo } from '@/types/wifi';

/** Returns the monitored network that `wifi` is proven to be, or null. It never sweeps. */
export async function confirmMonitoredNetwork(
  services: Pick<Services, 'database' | 'scanProbe' | 'wifi'>,
  { wifi, signal }: { wifi: WifiInfo; signal: AbortSignal },
): Promise<Network | null> {
  const { database, scanProbe } = services;
  const loadSubnetNetworks = () =>
    database.withConnection((sql) => listNetworksOnSubnet(sql, wifi));
  const networks = await loadSubnetNetworks();
  const bssidMatches = networks.filter((network) => isKnownBssid(network, wifi));
  if (bssidMatches.length > 0) return bssidMatches.find(({ isMonitored }) => isMonitored) ?? null;

  // An unknown BSSID excludes nothing: it can be another access point of a mesh.
  const candidates: NetworkCandidate[] = [];
  for (const network of networks.filter(({ isMonitored }) => isMonitored)) {
    const devices = await database.withConnection((sql) => selectNetworkDevices(sql, network.id));
    candidates.push({ network, devices });
  }
  const addresses = listIdentityAddresses(candidates);
  if (addresses.length === 0) return null;

  const hosts = await services.wifi.withWifiRoute(() =>
    scanProbe.identifyHosts({ wifi, addresses, signal }),
  );
  if (detectNetworkChange(wifi, await services.wifi.getWifiInfo()) !== null) return null;

  // During the requests the user can deselect or delete the network, or restore a backup.
  const confirmedId = confirmNetwork(candidates, hosts)?.id;
  return (
    (await loadSubnetNetworks()).find(({ id, isMonitored }) => id === confirmedId && isMonitored) ??
    null
  );
}
