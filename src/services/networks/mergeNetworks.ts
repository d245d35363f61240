import { union } from 'es-toolkit';

import { selectNetworkDevices, upsertDevices } from '@/db/deviceRepository';
import {
  deleteNetworkRow,
  insertSubnetAlias,
  moveNetworkRows,
  requireNetwork,
  upsertNetwork,
} from '@/db/networkRepository';
import { matchDevicesAcrossNetworks } from '@/domain/inventory/matchDevicesAcrossNetworks';
import { updatePresence } from '@/domain/inventory/updatePresence';
import { groupDevices, hasRecord, linkRecords } from '@/services/devices/deviceGroups';
import type { Device } from '@/types/device';
import type { Network } from '@/types/network';
import type { Services } from '@/types/services';

function combineNetworks(network: Network, known: Network): Network {
  const [earlier, later] = network.lastSeen < known.lastSeen ? [network, known] : [known, network];
  const firstScanTimes = [network, known].flatMap((entry) => entry.firstCompletedScanAt ?? []);
  const lastScanTimes = [network, known].flatMap((entry) => entry.lastCompletedScanAt ?? []);
  return {
    ...later,
    id: known.id,
    ssid: later.ssid ?? earlier.ssid,
    bssid: later.bssid ?? earlier.bssid,
    knownBssids: union(earlier.knownBssids, later.knownBssids),
    customName: known.customName ?? network.customName,
    firstSeen: Math.min(network.firstSeen, known.firstSeen),
    firstCompletedScanAt: firstScanTimes.length > 0 ? Math.min(...firstScanTimes) : null,
    lastCompletedScanAt: lastScanTimes.length > 0 ? Math.max(...lastScanTimes) : null,
    sharedValues: union(known.sharedValues, network.sharedValues),
    isMonitored: known.isMonitored || network.isMonitored,
  };
}

/** Returns the changed records: each recognized device is merged into its known device. */
function linkRecognizedDevices(
  devices: Device[],
  knownDevices: Device[],
  { sharedValues }: Network,
): Device[] {
  const pairs = matchDevicesAcrossNetworks(devices, knownDevices, sharedValues);
  const knownGroups = groupDevices(knownDevices);
  return groupDevices(devices).flatMap((group) => {
    const pair = pairs.find(({ deviceId }) => hasRecord(group, deviceId));
    const knownGroup = pair && knownGroups.find((other) => hasRecord(other, pair.knownDeviceId));
    return knownGroup ? linkRecords(group, knownGroup.device.id) : [];
  });
}

/** Moves everything of `networkId` into `knownNetworkId` and returns the surviving id. */
export function mergeNetworks(
  { database }: Pick<Services, 'database'>,
  { networkId, knownNetworkId }: { networkId: string; knownNetworkId: string },
): Promise<string> {
  return database.withTransaction(async (sql) => {
    if (networkId === knownNetworkId) {
      throw new RangeError(`networkId and knownNetworkId must differ, received ${networkId}`);
    }
    const network = await requireNetwork(sql, networkId);
    const known = await requireNetwork(sql, knownNetworkId);
    const combined = combineNetworks(network, known);
    const loadDevices = async ({ id }: Network) =>
      (await selectNetworkDevices(sql, id)).map((device) => updatePresence(device, combined));
    const devices = await loadDevices(network);
    const knownDevices = await loadDevices(known);

    await upsertDevices(sql, [...devices, ...knownDevices]);
    await upsertDevices(sql, linkRecognizedDevices(devices, knownDevices, combined));
    await insertSubnetAlias(sql, network);
    await insertSubnetAlias(sql, known);
    await moveNetworkRows(sql, networkId, knownNetworkId);
    await deleteNetworkRow(sql, networkId);
    await upsertNetwork(sql, combined);
    return knownNetworkId;
  });
}
