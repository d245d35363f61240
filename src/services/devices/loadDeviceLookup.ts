import { selectLinkedDevices } from '@/db/deviceRepository';
import { requireFound } from '@/db/requireFound';
import type { SqlExecutor } from '@/types/database';
import type { DeviceSummary } from '@/types/deviceViews';
import type { Network } from '@/types/network';

import { groupDevices } from './deviceGroups';
import { summarizeDevice } from './summarizeDevice';

/** Returns the device that a record belongs to, also if it is merged or deleted. */
export type DeviceLookup = (deviceId: string) => DeviceSummary;

/** Loads the devices that `references` name, in one statement. */
export async function loadDeviceLookup(
  sql: SqlExecutor,
  network: Network,
  references: { deviceId: string }[],
): Promise<DeviceLookup> {
  const deviceIds = references.map(({ deviceId }) => deviceId);
  const summaries = new Map<string, DeviceSummary>();
  for (const group of groupDevices(await selectLinkedDevices(sql, deviceIds))) {
    const summary = summarizeDevice(group, network);
    for (const record of group.records) summaries.set(record.id, summary);
  }
  return (deviceId) => requireFound(summaries.get(deviceId), `deviceId ${deviceId}`);
}
