import { uniqBy } from 'es-toolkit';

import { selectNetworkDevices } from '@/db/deviceRepository';
import { selectNetworks, selectSubnetAliases } from '@/db/networkRepository';
import { matchNetwork } from '@/domain/inventory/matchNetwork';
import { getSubnetCidr } from '@/domain/network/ipAddress';
import type { SqlExecutor } from '@/types/database';
import type { Device } from '@/types/device';
import type { Network } from '@/types/network';
import type { DiscoveredHost } from '@/types/probe';
import type { WifiInfo } from '@/types/wifi';

export interface NetworkInventory {
  network: Network;
  /** The undeleted records, merged ones included. */
  devices: Device[];
}

/** A network that has `subnetCidr` as an alias is returned with the alias's subnet and gateway. */
async function listNetworksOnSubnet(sql: SqlExecutor, subnetCidr: string): Promise<Network[]> {
  const networks = await selectNetworks(sql);
  const aliases = await selectSubnetAliases(sql);
  const aliasedNetworks = networks.flatMap((network) =>
    aliases.filter(({ id }) => id === network.id).map((alias) => ({ ...network, ...alias })),
  );
  return uniqBy(
    [...networks, ...aliasedNetworks].filter((network) => network.subnetCidr === subnetCidr),
    ({ id, gatewayIp }) => `${id} ${gatewayIp}`,
  );
}

export async function findMatchingNetwork(
  sql: SqlExecutor,
  wifi: WifiInfo,
  hosts: DiscoveredHost[],
): Promise<NetworkInventory | null> {
  const candidates: NetworkInventory[] = [];
  for (const network of await listNetworksOnSubnet(sql, getSubnetCidr(wifi))) {
    // Without hosts, there is nothing to compare devices with.
    const devices = hosts.length > 0 ? await selectNetworkDevices(sql, network.id) : [];
    candidates.push({ network, devices });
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
