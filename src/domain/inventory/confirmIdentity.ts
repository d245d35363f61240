import type { Device } from '@/types/device';

/** Accepts the unconfirmed observations, whose clues become matching evidence. */
export function confirmIdentity(device: Device): Device {
  if (device.unconfirmedSince === null) return device;
  return {
    ...device,
    clues: device.clues.map((clue) => ({ ...clue, isConfirmed: true })),
    unconfirmedSince: null,
    confirmedState: null,
    isIdentityAnswered: true,
  };
}
