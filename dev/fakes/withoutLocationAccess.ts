import type { FakeServices } from './createFakeServices';

/** Withholds the SSID and BSSID during `operation`, as a phone does in the background. */
export async function withoutLocationAccess<Result>(
  { permissions }: Pick<FakeServices, 'permissions'>,
  operation: () => Promise<Result>,
): Promise<Result> {
  const { locationStatus } = permissions;
  permissions.locationStatus = 'blocked';
  try {
    return await operation();
  } finally {
    permissions.locationStatus = locationStatus;
  }
}
