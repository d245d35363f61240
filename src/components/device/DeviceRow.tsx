import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/shared/Icon';
import { Row, type RowProps } from '@/components/shared/Row';
import type { StatusChipProps } from '@/components/shared/StatusChip';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatDeviceName } from '@/i18n/deviceText';
import type { Tone } from '@/theme/colors';
import type { DeviceSummary } from '@/types/deviceViews';
import type { ScanBadge } from '@/types/scanViews';

import { DEVICE_TYPE_ICONS } from './deviceIcons';

export type DeviceBadge = ScanBadge | 'returned';

const BADGE_TONES: Record<DeviceBadge, Tone> = {
  new: 'info',
  changed: 'warning',
  missing: 'neutral',
  returned: 'success',
};

interface DeviceRowProps extends Partial<RowProps> {
  device: DeviceSummary;
  badge?: DeviceBadge | null;
  isAbsent?: boolean;
}

/** A device with its name, icon and review marks. It opens Device detail by default. */
export function DeviceRow({
  device,
  badge,
  isAbsent = badge === 'missing',
  ...row
}: DeviceRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { reviewStatus, identityUnconfirmed, deleted } = device;

  const chips: StatusChipProps[] = [];
  if (badge) chips.push({ label: t(`device.badge.${badge}`), tone: BADGE_TONES[badge] });
  if (deleted) chips.push({ label: t('device.deleted'), tone: 'neutral' });
  if (identityUnconfirmed) chips.push({ label: t('device.unconfirmedIdentity'), tone: 'warning' });
  if (reviewStatus === 'unknown')
    chips.push({ label: t('device.reviewStatus.unknown'), tone: 'neutral' });
  if (reviewStatus === 'suspicious')
    chips.push({ label: t('device.reviewStatus.suspicious'), tone: 'error' });

  const isTrusted = reviewStatus === 'trusted' && !identityUnconfirmed && !deleted;
  const openDevice = () => navigation.navigate('DeviceDetail', { deviceId: device.id });

  return (
    <Row
      title={formatDeviceName(device)}
      icon={DEVICE_TYPE_ICONS[device.deviceType]}
      iconTone={isAbsent ? 'neutral' : 'primary'}
      chips={chips}
      trailing={
        isTrusted && (
          <Icon name="shield-check" color="success" label={t('device.reviewStatus.trusted')} />
        )
      }
      onPress={deleted ? undefined : openDevice}
      {...row}
    />
  );
}
