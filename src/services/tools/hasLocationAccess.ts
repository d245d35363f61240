import type { Services } from '@/types/services';

export async function hasLocationAccess({
  permissions,
}: Pick<Services, 'permissions'>): Promise<boolean> {
  return (await permissions.getLocationStatus()) === 'granted' && permissions.isLocationEnabled();
}
