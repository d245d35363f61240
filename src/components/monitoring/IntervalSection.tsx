import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { Section } from '@/components/shared/Section';
import { useSetMonitoringIntervalMutation } from '@/store/api/monitoringApi';
import { INTERVAL_HOUR_COUNTS, type IntervalHours } from '@/types/monitoring';

export function IntervalSection({ intervalHours }: { intervalHours: IntervalHours }) {
  const { t } = useTranslation();
  const [setMonitoringInterval] = useSetMonitoringIntervalMutation();
  const title = t('monitoring.interval.title');
  const options = INTERVAL_HOUR_COUNTS.map((count) => ({
    value: count,
    label: t('monitoring.interval.option', { count }),
  }));

  return (
    <Section title={title}>
      <ChoiceChips
        label={title}
        options={options}
        value={intervalHours}
        onChange={setMonitoringInterval}
      />
    </Section>
  );
}
