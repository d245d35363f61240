import { DeviceRow, type DeviceBadge } from '@/components/device/DeviceRow';
import { describeChange } from '@/i18n/changeText';
import { describeDevice } from '@/i18n/deviceText';
import { joinDetails } from '@/i18n/joinDetails';
import type { Change } from '@/types/scan';
import type { ChangeEntry } from '@/types/scanViews';

const BADGES: Record<Change['kind'], DeviceBadge> = {
  added: 'new',
  returned: 'returned',
  missing: 'missing',
  renamed: 'changed',
  ipChanged: 'changed',
  portOpened: 'changed',
  portClosed: 'changed',
};

interface ChangeRowProps {
  change: ChangeEntry;
  /** A second line under the description of the change. */
  detail?: string | false;
  /** Omits the badge, except where it tells a new device from one that returned. */
  isGrouped?: boolean;
}

export function ChangeRow({ change, detail, isGrouped }: ChangeRowProps) {
  const { device, kind, after } = change;
  const hasJoined = kind === 'added' || kind === 'returned';
  const description = hasJoined
    ? joinDetails(after, describeDevice(device))
    : describeChange(change);

  return (
    <DeviceRow
      device={device}
      badge={hasJoined || !isGrouped ? BADGES[kind] : null}
      isAbsent={kind === 'missing'}
      details={[description, detail]}
      trailing={undefined}
    />
  );
}
