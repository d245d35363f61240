import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/shared/Icon';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { Section } from '@/components/shared/Section';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDay, formatDayRange } from '@/i18n/dateText';
import type { AddressInterval } from '@/types/device';
import type { DeviceDetail } from '@/types/deviceViews';

import { PresenceCard } from './PresenceCard';

const COLLAPSED_ADDRESS_COUNT = 4;

/** Presence over recent scans, and the addresses that the device has used. */
export function DeviceHistorySection({ device, now }: { device: DeviceDetail; now: number }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const allAddresses = useDisclosure();
  const { ipHistory, observationCount } = device;
  const intervals = allAddresses.isOpen ? ipHistory : ipHistory.slice(0, COLLAPSED_ADDRESS_COUNT);

  const observationsAction = {
    label: t('detail.history.observations', { count: observationCount }),
    onPress: () => navigation.navigate('Observations', { deviceId: device.id }),
  };

  function describeInterval({ firstSeen, lastSeen }: AddressInterval): string {
    const isCurrent = device.inLastScan && lastSeen === device.lastSeen;
    if (!isCurrent) return formatDayRange(firstSeen, lastSeen, now);
    return t('time.since', { day: formatDay(firstSeen, now, 'inline') });
  }

  return (
    <Section
      title={t('detail.history.title')}
      action={observationCount > 0 ? observationsAction : undefined}
    >
      <PresenceCard presence={device.presence} now={now} />
      <RowGroup>
        {intervals.map((interval) => (
          <Row
            key={`${interval.ip}:${interval.firstSeen}`}
            title={interval.ip}
            details={[describeInterval(interval)]}
          />
        ))}
        {intervals.length < ipHistory.length && (
          <Row
            title={t('detail.history.showAddresses', { count: ipHistory.length })}
            trailing={<Icon name="chevron-down" />}
            onPress={allAddresses.open}
          />
        )}
      </RowGroup>
    </Section>
  );
}
