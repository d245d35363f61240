import type { Clue, ClueKind } from '@/types/clue';
import type { Device } from '@/types/device';
import { buildClue, type HostOptions } from '@dev/fakes/buildHost';

import { MemoryInventory } from './MemoryInventory';

export const GATEWAY_IP = '192.0.2.1';
export const IP_A = '192.0.2.41';
export const IP_B = '192.0.2.57';
export const IP_C = '192.0.2.63';

export const GLOBAL_MAC = 'b8:27:eb:00:00:01';
export const OTHER_GLOBAL_MAC = 'b8:27:eb:00:00:02';
export const PRIVATE_MAC = 'da:a1:19:00:00:01';
export const OTHER_PRIVATE_MAC = 'da:a1:19:00:00:02';

export const USER_FIELDS = {
  customName: 'Mine',
  note: 'Upstairs',
  reviewStatus: 'trusted',
} as const;
export const NEW_DEVICE_FIELDS = {
  matchMethod: 'new',
  customName: null,
  note: '',
  reviewStatus: 'unreviewed',
} as const;

export function buildCastClue(kind: ClueKind, value: string): Clue {
  return buildClue('mdns', kind, value, '_googlecast._tcp');
}

export function buildNetbiosName(value: string): Clue {
  return buildClue('netbios', 'hostname', value);
}

/** Returns an inventory with one scan, whose only device is on `IP_A` and has `USER_FIELDS`. */
export function setUpTrustedDevice(host: Partial<HostOptions> = {}) {
  const inventory = new MemoryInventory();
  const [device] = inventory.recordScan({ ip: IP_A, ...host }) as [Device];
  inventory.updateDevice(device.id, USER_FIELDS);
  return { inventory, id: device.id };
}
