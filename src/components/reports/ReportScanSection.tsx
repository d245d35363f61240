import { useTranslation } from 'react-i18next';

import { ScanPickerSheet } from '@/components/scan/ScanPickerSheet';
import { Icon } from '@/components/shared/Icon';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { Section } from '@/components/shared/Section';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDayAndTime } from '@/i18n/dateText';
import { joinDetails } from '@/i18n/joinDetails';
import type { ScanSummary } from '@/types/scanViews';

interface ReportScanSectionProps {
  scan: ScanSummary;
  onSelect: (scanId: string) => void;
}

export function ReportScanSection({ scan, onSelect }: ReportScanSectionProps) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const sheet = useDisclosure();
  const summary = joinDetails(
    t(`scan.status.${scan.status}`),
    t('device.count', { count: scan.deviceCount }),
  );

  return (
    <Section title={t('reports.scan')}>
      <RowGroup>
        <Row
          icon="radar"
          title={formatDayAndTime(scan.startedAt, now)}
          details={[scan.networkName ?? t('network.unknown'), summary]}
          trailing={<Icon name="menu-down" label={t('reports.pickScan')} />}
          onPress={sheet.open}
        />
      </RowGroup>
      <ScanPickerSheet
        title={t('reports.pickScan')}
        disclosure={sheet}
        selectedScanId={scan.id}
        onSelect={onSelect}
      />
    </Section>
  );
}
