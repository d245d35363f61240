import { orderBy, uniqBy } from 'es-toolkit';

import { listIdentityValues, type NetworkCandidate } from '@/domain/inventory/matchNetwork';
import { listPortableClues } from '@/domain/inventory/portableClues';
import type { Device } from '@/types/device';
import type { DeviceType } from '@/types/identification';

export const MAX_REFERENCE_HOSTS = 8;

const MOBILE_TYPES: DeviceType[] = ['phone', 'tablet', 'computer'];

/** A known device whose identity can confirm its network. */
export interface ReferenceHost {
  ip: string;
  isGateway: boolean;
  identityValues: string[];
}

function isStationary({ customType, estimate }: Device): boolean {
  return !MOBILE_TYPES.includes(customType ?? estimate.deviceType);
}

/** Returns the gateway, then the devices that are most likely to respond at any hour. */
export function listReferenceHosts({ network, devices }: NetworkCandidate): ReferenceHost[] {
  const sharedValues = new Set(network.sharedValues);
  const listValues = (device: Device) =>
    listIdentityValues(listPortableClues(device), sharedValues);

  const addressHolders = uniqBy(orderBy(devices, ['lastSeen'], ['desc']), ({ ip }) => ip);
  const rankedRecords = orderBy(
    addressHolders.filter((device) => !device.isThisPhone && listValues(device).length > 0),
    ['isGateway', 'inLastCompletedScan', isStationary, 'lastSeen', 'firstSeen'],
    ['desc', 'desc', 'desc', 'desc', 'asc'],
  );
  return uniqBy(rankedRecords, (device) => device.mergedIntoDeviceId ?? device.id)
    .slice(0, MAX_REFERENCE_HOSTS)
    .map((device) => ({
      ip: device.ip,
      isGateway: device.isGateway,
      identityValues: listValues(device),
    }));
}
