import { selectDevicesOutsideInterval } from '@/db/deviceRepository';
import { requireNetwork } from '@/db/networkRepository';
import { countObservations, selectPresence } from '@/db/observationRepository';
import { identifyDevice } from '@/domain/identification/identifyDevice';
import { listCurrentClues } from '@/domain/inventory/clues';
import { listNameRecords } from '@/domain/inventory/names';
import { suggestMerges } from '@/domain/inventory/suggestMerges';
import { listPortsInState } from '@/domain/network/listPortsInState';
import { listDeviceChecks } from '@/services/security/listDeviceChecks';
import type { SqlExecutor } from '@/types/database';
import type { Device } from '@/types/device';
import type { DeviceDetail, MergeSuggestion } from '@/types/deviceViews';
import type { Network } from '@/types/network';
import type { Services } from '@/types/services';

import { groupDevices, requireDeviceGroup } from './deviceGroups';
import { loadDeviceLookup } from './loadDeviceLookup';
import { summarizeDevice } from './summarizeDevice';

const PRESENCE_SCAN_COUNT = 30;

async function listMergeSuggestions(
  sql: SqlExecutor,
  device: Device,
  network: Network,
): Promise<MergeSuggestion[]> {
  const groups = groupDevices(await selectDevicesOutsideInterval(sql, device));
  const otherDevices = groups.map((group) => group.device);
  const suggestions = suggestMerges(device, otherDevices);
  const getDevice = await loadDeviceLookup(sql, network, suggestions);
  return suggestions.map(({ deviceId, reason }) => ({ device: getDevice(deviceId), reason }));
}

/** The id of a merged record resolves to the device that it was merged into. */
export function getDeviceDetail(
  { database }: Pick<Services, 'database'>,
  deviceId: string,
): Promise<DeviceDetail> {
  return database.withConnection(async (sql) => {
    const group = await requireDeviceGroup(sql, deviceId);
    const { device } = group;
    const [, ...mergedRecords] = group.records;
    const network = await requireNetwork(sql, device.networkId);
    const clues = listCurrentClues(device.clues);
    const openPorts = listPortsInState(device.ports, 'open');
    return {
      ...summarizeDevice(group, network),
      customType: device.customType,
      identification: identifyDevice({ ...device, clues, openPorts }),
      matchMethod: device.matchMethod,
      names: listNameRecords(device),
      ipHistory: device.ipHistory,
      clues,
      ports: device.ports,
      checks: await listDeviceChecks(sql, device),
      presence: await selectPresence(sql, device, PRESENCE_SCAN_COUNT),
      observationCount: await countObservations(sql, device.id),
      mergedRecords: mergedRecords.map((record) =>
        summarizeDevice({ device: record, records: [record] }, network),
      ),
      mergeSuggestions: await listMergeSuggestions(sql, device, network),
    };
  });
}
