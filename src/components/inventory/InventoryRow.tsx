import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceRow } from '@/components/device/DeviceRow';
import { Icon } from '@/components/shared/Icon';
import type { RowProps } from '@/components/shared/Row';
import { formatDayAndTime } from '@/i18n/dateText';
import { describeDevice, formatHistoricalLabel } from '@/i18n/deviceText';
import { joinDetails } from '@/i18n/joinDetails';
import type { DeviceSummary } from '@/types/deviceViews';

interface InventoryRowProps {
  device: DeviceSummary;
  now: number;
  /** Defined only while the list is in selection mode. */
  isSelected?: boolean;
  onPress?: (device: DeviceSummary) => void;
  onLongPress?: (device: DeviceSummary) => void;
}

function getCheckboxProps(isChecked: boolean): Partial<RowProps> {
  const trailing = isChecked ? (
    <Icon name="checkbox-marked" color="primary" />
  ) : (
    <Icon name="checkbox-blank-outline" />
  );
  return { role: 'checkbox', isChecked, trailing };
}

export const InventoryRow = memo(function InventoryRow(props: InventoryRowProps) {
  const { device, now, isSelected, onPress, onLongPress } = props;
  const { t } = useTranslation();

  return (
    <DeviceRow
      device={device}
      badge={device.isNew ? 'new' : null}
      isAbsent={!device.inLastScan}
      details={[
        joinDetails(
          device.addresses.join(', '),
          formatHistoricalLabel(device) ?? describeDevice(device),
        ),
        !device.inLastScan &&
          t('device.lastSeen', { time: formatDayAndTime(device.lastSeen, now, 'inline') }),
      ]}
      onPress={onPress && (() => onPress(device))}
      onLongPress={onLongPress && (() => onLongPress(device))}
      {...(isSelected !== undefined && getCheckboxProps(isSelected))}
    />
  );
});
