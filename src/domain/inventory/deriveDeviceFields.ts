import { sortBy } from 'es-toolkit';

import { identifyDevice } from '@/domain/identification/identifyDevice';
import { listPortsInState } from '@/domain/network/listPortsInState';
import { isPrivateMacAddress } from '@/domain/network/macAddress';
import type { Device } from '@/types/device';

import { listCurrentClues } from './clues';

/** Returns the MAC address and the estimate that follow from a device's clues and ports. */
export function deriveDeviceFields(
  device: Pick<Device, 'clues' | 'ports' | 'isGateway' | 'isThisPhone'>,
): Pick<Device, 'macAddress' | 'estimate'> {
  const clues = listCurrentClues(device.clues);
  const [macClue] = sortBy(
    clues.filter((clue) => clue.kind === 'macAddress'),
    [(clue) => -clue.lastSeen, (clue) => Number(isPrivateMacAddress(clue.value))],
  );
  const { evidence, ...estimate } = identifyDevice({
    clues,
    openPorts: listPortsInState(device.ports, 'open'),
    isGateway: device.isGateway,
    isThisPhone: device.isThisPhone,
  });
  return { macAddress: macClue?.value ?? null, estimate };
}
