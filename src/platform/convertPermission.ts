import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '@/types/services';

export function convertPermission({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}
