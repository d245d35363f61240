import { DAY_MS } from '@/config/time';
import type { PermissionStatus } from '@/types/services';
import type { FakeServices } from '@dev/fakes/createFakeServices';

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

  function advanceClock(dayCount: number): string {
    clock.advanceTime(dayCount * DAY_MS);
    return `The clock reads ${new Date(clock.getTime()).toLocaleString()}.`;
  }

  return {
    title: 'Phone',
    actions: [
      { label: 'Toggle location', run: toggleLocation },
      { label: 'Toggle notifications', run: toggleNotifications },
      { label: 'Toggle local network', run: toggleLocalNetwork },
      { label: 'Toggle mobile data', run: toggleMobileData },
      { label: 'Advance 1 day', run: () => advanceClock(1) },
      { label: 'Advance 14 days', run: () => advanceClock(14) },
    ],
  };
}
