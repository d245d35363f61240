import type { Device, SeenInterval } from '@/types/device';
import type { PortProbeResult } from '@/types/probe';

import { isNameClue, listCurrentClues } from './clues';
import { createDevice } from './createDevice';
import { deriveDeviceFields } from './deriveDeviceFields';
import { mergePorts } from './mergePorts';
import { selectName } from './names';

function clipIntervals<Item extends SeenInterval>(items: Item[], startTime: number): Item[] {
  return items
    .filter((item) => item.lastSeen >= startTime)
    .map((item) => ({ ...item, firstSeen: Math.max(item.firstSeen, startTime) }));
}

function createSplitDevice(device: Device, id: string, firstSeen: number): Device {
  const clues = clipIntervals(device.clues, firstSeen).map((clue) => ({
    ...clue,
    isConfirmed: true,
  }));
  const lastKnownName = selectName(listCurrentClues(clues))?.name ?? null;
  const hasCurrentName = clues.some(
    (clue) => isNameClue(clue) && clue.lastSeen === device.lastSeen,
  );
  const created = createDevice({
    ...device,
    ...deriveDeviceFields({ ...device, clues }),
    id,
    firstSeen,
    lastKnownName,
    nameIsHistorical: lastKnownName !== null && !hasCurrentName,
    ipHistory: clipIntervals(device.ipHistory, firstSeen),
    clues,
    matchMethod: device.lastSeen === firstSeen ? 'new' : device.matchMethod,
  });
  return {
    ...created,
    splitFromDeviceId: device.id,
    isIdentityAnswered: true,
    inLastCompletedScan: device.inLastCompletedScan,
  };
}

/**
 * Moves what was observed from `device.unconfirmedSince` on to a new unreviewed device.
 * `observedPorts` has the results of those observations that still exist, oldest first.
 */
export function splitDevice(
  device: Device,
  newDeviceId: string,
  observedPorts: PortProbeResult[][] = [],
): { original: Device; created: Device } {
  const { unconfirmedSince, confirmedState } = device;
  if (unconfirmedSince === null || confirmedState === null) {
    throw new RangeError(`device ${device.id} has no unconfirmed observations to split`);
  }
  const ports = observedPorts.length > 0 ? observedPorts.reduce(mergePorts) : device.ports;
  return {
    original: {
      ...device,
      ...confirmedState,
      unconfirmedSince: null,
      confirmedState: null,
      inLastCompletedScan: false,
    },
    created: createSplitDevice({ ...device, ports }, newDeviceId, unconfirmedSince),
  };
}
