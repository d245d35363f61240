import { upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Hero } from '@/components/shared/Hero';
import { formatDay } from '@/i18n/dateText';
import { describeDevice, formatDeviceName, formatHistoricalLabel } from '@/i18n/deviceText';
import { joinDetails } from '@/i18n/joinDetails';
import type { DeviceSummary } from '@/types/deviceViews';

import { DEVICE_TYPE_ICONS } from './deviceIcons';

export function DeviceHero({ device, now }: { device: DeviceSummary; now: number }) {
  const { t } = useTranslation();
  const presence = device.inLastScan
    ? t('detail.inLastScan')
    : t('detail.lastSeen', { day: formatDay(device.lastSeen, now, 'inline') });

  return (
    <Hero
      icon={DEVICE_TYPE_ICONS[device.deviceType]}
      title={formatDeviceName(device)}
      subtitle={joinDetails(
        formatHistoricalLabel(device),
        upperFirst(joinDetails(describeDevice(device), presence)),
      )}
    />
  );
}
