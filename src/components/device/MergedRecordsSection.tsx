import { useTranslation } from 'react-i18next';

import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { Section } from '@/components/shared/Section';
import { AppText } from '@/components/shared/AppText';
import { useShowMessage } from '@/hooks/useShowMessage';
import { formatDayRange } from '@/i18n/dateText';
import { formatDeviceName } from '@/i18n/deviceText';
import { joinDetails } from '@/i18n/joinDetails';
import { useUnmergeDeviceMutation } from '@/store/api/devicesApi';
import type { DeviceSummary } from '@/types/deviceViews';

export function MergedRecordsSection({ records, now }: { records: DeviceSummary[]; now: number }) {
  const { t } = useTranslation();
  const showMessage = useShowMessage();
  const [unmergeDevice] = useUnmergeDeviceMutation();
  if (records.length === 0) return null;

  async function unmergeRecord(record: DeviceSummary) {
    const { error } = await unmergeDevice(record.id);
    if (!error) showMessage(t('detail.merge.unmerged', { name: formatDeviceName(record) }));
  }

  return (
    <Section title={t('detail.merge.records')}>
      <RowGroup>
        {records.map((record) => (
          <Row
            key={record.id}
            title={formatDeviceName(record)}
            details={[
              joinDetails(record.ip, formatDayRange(record.firstSeen, record.lastSeen, now)),
              record.note,
            ]}
            trailing={
              <AppText variant="strong" color="primary" maxFontSizeMultiplier={1.3}>
                {t('detail.merge.unmerge')}
              </AppText>
            }
            onPress={() => unmergeRecord(record)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
