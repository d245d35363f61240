import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/shared/Icon';
import { RadioRow } from '@/components/shared/RadioRow';
import { RowGroup } from '@/components/shared/RowGroup';
import { Section } from '@/components/shared/Section';
import { REPORT_FORMATS, type ReportFormat } from '@/types/reports';

const FORMAT_ICONS: Record<ReportFormat, IconName> = {
  pdf: 'file-document-outline',
  csv: 'file-table-outline',
};

interface ReportFormatSectionProps {
  value: ReportFormat;
  onChange: (format: ReportFormat) => void;
}

export function ReportFormatSection({ value, onChange }: ReportFormatSectionProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('reports.formatTitle')}>
      <View role="radiogroup" aria-label={t('reports.formatTitle')}>
        <RowGroup>
          {REPORT_FORMATS.map((format) => (
            <RadioRow
              key={format}
              icon={FORMAT_ICONS[format]}
              title={t(`reports.format.${format}.title`)}
              details={[t(`reports.format.${format}.detail`)]}
              isChecked={format === value}
              onPress={() => onChange(format)}
            />
          ))}
        </RowGroup>
      </View>
    </Section>
  );
}
