import { useTranslation } from 'react-i18next';

import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { Section } from '@/components/shared/Section';
import { describeClue } from '@/i18n/clueText';
import { formatDayRange } from '@/i18n/dateText';
import type { DeviceDetail } from '@/types/deviceViews';

export function NamesSection({ device, now }: { device: DeviceDetail; now: number }) {
  const { t } = useTranslation();
  if (device.names.length === 0) return null;

  return (
    <Section title={t('detail.names')}>
      <RowGroup>
        {device.customName !== null && (
          <Row title={device.customName} details={[t('detail.customName')]} />
        )}
        {device.names.map(({ name, source, isHistorical, firstSeen, lastSeen }) => (
          <Row
            key={`${source}:${name}`}
            title={name}
            details={[
              describeClue({ source, kind: 'hostname' }),
              isHistorical && formatDayRange(firstSeen, lastSeen, now),
            ]}
            chips={isHistorical ? [{ label: t('device.lastSeenName'), tone: 'neutral' }] : []}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
