import { DeviceRow, type DeviceBadge } from '@/components/device/DeviceRow';
import { describeChange } from '@/i18n/changeText';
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
}

export function ChangeRow({ change, detail }: ChangeRowProps) {
  return (
    <DeviceRow
      device={change.device}
      badge={BADGES[change.kind]}
      details={[describeChange(change), detail]}
      trailing={null}
    />
  );
}
