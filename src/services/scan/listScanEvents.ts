import { keyBy } from 'es-toolkit';

import { diffScans } from '@/domain/changes/diffScans';
import { getSourceKey, listCurrentClues } from '@/domain/inventory/clues';
import { selectName } from '@/domain/inventory/names';
import type { Device } from '@/types/device';
import type { Change, Observation, Scan } from '@/types/scan';

/** The entry has the device's name from `nameSource`, because a rename needs an equal source. */
function buildPreviousEntry(device: Device, nameSource: string | null) {
  const { id, firstSeen, ip, ports } = device;
  const clues = listCurrentClues(device.clues).filter((clue) => getSourceKey(clue) === nameSource);
  const resolvedName = selectName(clues)?.name ?? null;
  return { deviceId: id, firstSeen, ip, ports, nameSource, resolvedName };
}

/**
 * Compares `observations` with `knownDevices`, the records before the scan, instead of with an
 * earlier scan. The records outlive deleted scans and already hold the changes of partial ones.
 */
export function listScanEvents(
  scan: Scan,
  knownDevices: Device[],
  observations: Omit<Observation, 'scanId'>[],
): Change[] {
  const observationsByDeviceId = keyBy(observations, ({ deviceId }) => deviceId);
  const previousEntries = knownDevices.flatMap((device) => {
    const observation = observationsByDeviceId[device.id];
    if (!observation && !device.inLastCompletedScan) return [];
    return [buildPreviousEntry(device, observation?.nameSource ?? null)];
  });
  // Every known device that responded has a previous entry, so any other was first seen now.
  const entries = observations.map((entry) => ({ ...entry, firstSeen: scan.observedAt }));
  return diffScans(
    { startedAt: scan.observedAt - 1, isCompleted: true, entries: previousEntries },
    { startedAt: scan.observedAt, isCompleted: scan.status === 'completed', entries },
  );
}
