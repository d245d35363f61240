import type { Device } from '@/types/device';
import type { Network } from '@/types/network';

/** Any scan proves presence, and only a completed scan proves absence. */
export function updatePresence(device: Device, { lastCompletedScanAt }: Network): Device {
  const isPresent = lastCompletedScanAt === null || device.lastSeen >= lastCompletedScanAt;
  return { ...device, inLastCompletedScan: isPresent };
}
