import { insertEvents } from '@/db/changeEventRepository';
import { upsertDevices } from '@/db/deviceRepository';
import { moveDeviceHistory } from '@/db/moveDeviceHistory';
import { requireNetwork } from '@/db/networkRepository';
import { selectUnconfirmedPorts } from '@/db/observationRepository';
import { requireFound } from '@/db/requireFound';
import { selectNextCompletedScan } from '@/db/scanRepository';
import { splitDevice } from '@/domain/inventory/splitDevice';
import { updatePresence } from '@/domain/inventory/updatePresence';
import { isAfterFirstScan } from '@/services/networks/isAfterFirstScan';
import type { SqlExecutor } from '@/types/database';
import type { Device } from '@/types/device';
import type { Network } from '@/types/network';
import type { Services } from '@/types/services';

import { requireDeviceGroup } from './deviceGroups';

/** Leaves the observations and events that the scans would have stored for two devices. */
async function splitHistory(
  sql: SqlExecutor,
  network: Network,
  original: Device,
  created: Device,
): Promise<void> {
  const arrivalScanId = await moveDeviceHistory(sql, original.id, created);
  if (arrivalScanId !== null && isAfterFirstScan(network, created.firstSeen)) {
    const firstIp = created.ipHistory.at(-1)?.ip ?? created.ip;
    await insertEvents(sql, arrivalScanId, [
      { deviceId: created.id, kind: 'added', before: null, after: firstIp },
    ]);
  }

  const absenceScan = await selectNextCompletedScan(sql, {
    networkId: network.id,
    observedAt: original.lastSeen,
  });
  if (absenceScan === null) return;
  // An absence that began before `created.firstSeen` has its event already.
  const { observedAt } = absenceScan;
  if (observedAt >= created.firstSeen && isAfterFirstScan(network, observedAt)) {
    await insertEvents(sql, absenceScan.id, [
      { deviceId: original.id, kind: 'missing', before: original.ip, after: null },
    ]);
  }
}

/** Moves the unconfirmed observations to a new unreviewed device and returns its id. */
export function splitDeviceIdentity(
  services: Pick<Services, 'database' | 'createId'>,
  deviceId: string,
): Promise<string> {
  return services.database.withTransaction(async (sql) => {
    const { records } = await requireDeviceGroup(sql, deviceId);
    const unconfirmedRecord = requireFound(
      records.find((record) => record.unconfirmedSince !== null),
      `deviceId ${deviceId} with an unconfirmed identity`,
    );
    const network = await requireNetwork(sql, unconfirmedRecord.networkId);
    const ports = await selectUnconfirmedPorts(sql, unconfirmedRecord.id);
    const { original, created } = splitDevice(unconfirmedRecord, services.createId(), ports);
    await upsertDevices(sql, [updatePresence(original, network), created]);
    await splitHistory(sql, network, original, created);
    return created.id;
  });
}
