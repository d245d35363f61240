import { pick, uniq } from 'es-toolkit';

import { selectNetworkDevices } from '@/db/deviceRepository';
import { requireNetwork } from '@/db/networkRepository';
import { listNameRecords } from '@/domain/inventory/names';
import type { InventoryEntry } from '@/types/deviceViews';
import type { Services } from '@/types/services';

import { groupDevices } from './deviceGroups';
import { summarizeDevice } from './summarizeDevice';

export function listDevices(
  { database }: Pick<Services, 'database'>,
  networkId: string,
): Promise<InventoryEntry[]> {
  return database.withConnection(async (sql) => {
    const network = await requireNetwork(sql, networkId);
    const groups = groupDevices(await selectNetworkDevices(sql, networkId));
    return groups.map((group) => ({
      ...summarizeDevice(group, network),
      knownNames: listNameRecords(group.device).map(({ name }) => name),
      knownAddresses: uniq(group.device.ipHistory.map(({ ip }) => ip)),
      recordValues: group.records.map((record) =>
        pick(record, ['customName', 'macAddress', 'note']),
      ),
    }));
  });
}
