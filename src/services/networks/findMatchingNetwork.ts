import { uniqBy } from 'es-toolkit';

import { selectNetworkDevices } from '@/db/deviceRepository';
import { selectNetworks, selectSubnetAliases } from '@/db/networkRepository';
import { requireFound } from '@/db/requireFound';
import { hasEqualAddressing, matchNetwork } from '@/domain/inventory/matchNetwork';
import type { SqlExecutor } from '@/types/database';
import type { Device } from '@/types/device';
import type { ConfirmedWifi } from '@/types/monitoring';
import type { Network } from '@/types/network';
import type { DiscoveredHost } from '@/types/probe';
import type { WifiInfo } from '@/types/wifi';

export interface NetworkInventory {
  network: Network;
  /** The undeleted records, merged ones included. */
  devices: Device[];
}

/** A network that matches `wifi` by an alias is returned with the alias's subnet and gateway. */
export async function listNetworksOnSubnet(sql: SqlExecutor, wifi: WifiInfo): Promise<Network[]> {
  const networks = await selectNetworks(sql);
  const aliases = await selectSubnetAliases(sql);
  const aliasedNetworks = networks.flatMap((network) =>
    aliases.filter(({ id }) => id === network.id).map((alias) => ({ ...network, ...alias })),
  );
  return uniqBy(
    [...networks, ...aliasedNetworks].filter((network) => hasEqualAddressing(network, wifi)),
    ({ id, gatewayIp }) => `${id} ${gatewayIp}`,
  );
}

export async function findMatchingNetwork(
  sql: SqlExecutor,
  wifi: WifiInfo | ConfirmedWifi,
  hosts: DiscoveredHost[],
): Promise<NetworkInventory | null> {
  const candidates: NetworkInventory[] = [];
  for (const network of await listNetworksOnSubnet(sql, wifi)) {
    // Without hosts, there is nothing to compare devices with.
    const devices = hosts.length > 0 ? await selectNetworkDevices(sql, network.id) : [];
    candidates.push({ network, devices });
  }

  if ('networkId' in wifi) {
    const confirmed = candidates.find(({ network }) => network.id === wifi.networkId);
    return requireFound(confirmed, `networkId ${wifi.networkId}`);
  }

  // A partial scan with too little evidence can create a duplicate of a known network.
  // Networks with a completed scan take precedence, so that later scans do not join the duplicate.
  const scannedCandidates = candidates.filter(
    ({ network }) => network.firstCompletedScanAt !== null,
  );
  const match =
    matchNetwork({ wifi, hosts, candidates: scannedCandidates }) ??
    matchNetwork({ wifi, hosts, candidates });
  return candidates.find(({ network }) => network === match) ?? null;
}
