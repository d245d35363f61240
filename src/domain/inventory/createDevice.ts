import type { Device, ObservedState } from '@/types/device';

/** Returns an unreviewed device with no user data and no open identity question. */
export function createDevice(
  fields: ObservedState & Pick<Device, 'id' | 'networkId' | 'firstSeen' | 'isThisPhone'>,
): Device {
  return {
    ...fields,
    customName: null,
    customType: null,
    note: '',
    reviewStatus: 'unreviewed',
    deleted: false,
    mergedIntoDeviceId: null,
    unconfirmedSince: null,
    confirmedState: null,
    isIdentityAnswered: false,
    inLastCompletedScan: false,
  };
}
