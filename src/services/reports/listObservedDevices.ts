import { compareIps } from '@/domain/network/ipAddress';
import type { DeviceSummary } from '@/types/deviceViews';
import type { Observation } from '@/types/scan';
import type { ScanResult } from '@/types/scanViews';

export interface ObservedDevice {
  device: DeviceSummary;
  observation: Observation;
}

/** Returns one entry for each observation, by address. */
export function listObservedDevices({ entries }: ScanResult): ObservedDevice[] {
  return entries
    .flatMap(({ device, observation }) => (observation ? [{ device, observation }] : []))
    .sort((left, right) => compareIps(left.observation.ip, right.observation.ip));
}
