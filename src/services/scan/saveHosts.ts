import { differenceBy, unionBy } from 'es-toolkit';

import { insertEvents } from '@/db/changeEventRepository';
import { upsertDevices } from '@/db/deviceRepository';
import { upsertNetwork } from '@/db/networkRepository';
import { insertObservations } from '@/db/observationRepository';
import { applyScan } from '@/domain/inventory/applyScan';
import { updatePresence } from '@/domain/inventory/updatePresence';
import { evaluateDeviceChecks } from '@/domain/security/evaluateChecks';
import type { NetworkInventory } from '@/services/networks/findMatchingNetwork';
import { isAfterFirstScan } from '@/services/networks/isAfterFirstScan';
import type { SqlExecutor } from '@/types/database';
import type { DiscoveredHost } from '@/types/probe';
import type { Observation, Scan } from '@/types/scan';

import { listScanEvents } from './listScanEvents';

interface SaveHostsInput extends NetworkInventory {
  scan: Scan;
  hosts: DiscoveredHost[];
  /** The observations that the scan's early results have stored. */
  savedObservations: Observation[];
  createId: () => string;
}

/** Adds `hosts` to `scan` and the inventory, except those that its early results have stored. */
export async function saveHosts(sql: SqlExecutor, input: SaveHostsInput): Promise<void> {
  const { scan, savedObservations, createId } = input;
  const savedDeviceIds = new Set(savedObservations.map(({ deviceId }) => deviceId));
  const devices = input.devices.filter(({ id }) => !savedDeviceIds.has(id));
  const hosts = differenceBy(input.hosts, savedObservations, ({ ip }) => ip);

  const { network, observedDevices, observations } = applyScan({
    network: input.network,
    devices,
    hosts,
    observedAt: scan.observedAt,
    clockTime: scan.startedAt,
    createId,
  });
  const checkedObservations = observations.map((observation) => ({
    ...observation,
    checks: evaluateDeviceChecks(observation),
  }));
  const presentDevices = devices.filter((device) => device.inLastCompletedScan);
  const changedDevices = unionBy(observedDevices, presentDevices, ({ id }) => id).map((device) =>
    updatePresence(device, network),
  );
  await upsertNetwork(sql, network);
  await upsertDevices(sql, changedDevices);
  await insertObservations(sql, scan.id, checkedObservations);
  if (isAfterFirstScan(network, scan.observedAt)) {
    await insertEvents(sql, scan.id, listScanEvents(scan, devices, observations));
  }
}
