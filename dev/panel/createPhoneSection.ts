import { DAY_MS } from '@/config/time';
import type { PermissionStatus } from '@/types/services';
import type { FakeServices } from '@dev/fakes/createFakeServices';

import { advanceClock } from './advanceClock';
import type { PanelSection } from './types';

function invertPermission(status: PermissionStatus): PermissionStatus {
  return status === 'granted' ? 'blocked' : 'granted';
}

export function createPhoneSection({
  clock,
  notifier,
  permissions,
  wifi,
}: FakeServices): PanelSection {
  function toggleLocation(): string {
    permissions.locationStatus = invertPermission(permissions.locationStatus);
    return `Location permission: ${permissions.locationStatus}.`;
  }

  function toggleNotifications(): string {
    notifier.permissionStatus = invertPermission(notifier.permissionStatus);
    return `Notification permission: ${notifier.permissionStatus}.`;
  }

  function toggleLocalNetwork(): string {
    permissions.isLocalNetworkGranted = !permissions.isLocalNetworkGranted;
    return `Local network permission granted: ${permissions.isLocalNetworkGranted}.`;
  }

  function toggleMobileData(): string {
    wifi.setMobileData(!wifi.hasMobileData);
    return `Mobile data enabled: ${wifi.hasMobileData}.`;
  }

  return {
    title: 'Phone',
    description: 'Permissions, mobile data and the clock.',
    actions: [
      {
        label: 'Toggle location',
        run: toggleLocation,
        isActive: () => permissions.locationStatus === 'granted',
      },
      {
        label: 'Toggle notifications',
        run: toggleNotifications,
        isActive: () => notifier.permissionStatus === 'granted',
      },
      {
        label: 'Toggle local network',
        run: toggleLocalNetwork,
        isActive: () => permissions.isLocalNetworkGranted,
      },
      { label: 'Toggle mobile data', run: toggleMobileData, isActive: () => wifi.hasMobileData },
      { label: 'Advance 1 day', run: () => advanceClock(clock, DAY_MS) },
      { label: 'Advance 14 days', run: () => advanceClock(clock, 14 * DAY_MS) },
    ],
  };
}
