import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { Footnote } from '@/components/shared/Footnote';
import { Section } from '@/components/shared/Section';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useLongOperation } from '@/hooks/useLongOperation';
import { useShowMessage } from '@/hooks/useShowMessage';
import { countExpiredScans, shortenRetention } from '@/services/storage/retention';
import { useGetSettingsQuery, useUpdateSettingsMutation } from '@/store/api/settingsApi';
import { RETENTION_DAY_COUNTS } from '@/types/settings';
import type { RetentionDays } from '@/types/storage';

export function RetentionSection() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const showMessage = useShowMessage();
  const retentionDays = useGetSettingsQuery().data?.retentionDays ?? null;
  const [updateSettings] = useUpdateSettingsMutation();
  const [runCount] = useLongOperation(countExpiredScans);
  const [runDeletion, { isRunning }] = useLongOperation(shortenRetention, [
    'Inventory',
    'Settings',
  ]);

  async function confirmShorterPeriod(dayCount: NonNullable<RetentionDays>) {
    const count = await runCount(dayCount);
    if (count === null) return;
    const isConfirmed = await requestConfirmation({
      title: t('storage.retention.confirmTitle', { dayCount }),
      message: t('storage.retention.confirmMessage', { count, dayCount }),
      confirmLabel: t('storage.retention.confirm', { count, dayCount }),
      isDestructive: count > 0,
    });
    if (!isConfirmed) return;

    const deletedCount = await runDeletion(dayCount);
    if (deletedCount === null) showMessage(t('storage.retention.failed'));
    else showMessage(t('storage.retention.done', { count: deletedCount, dayCount }));
  }

  async function changePeriod(dayCount: RetentionDays) {
    if (isRunning) return;
    const isShorter = dayCount !== null && dayCount < (retentionDays ?? Infinity);
    if (isShorter) await confirmShorterPeriod(dayCount);
    else await updateSettings({ retentionDays: dayCount });
  }

  const dayOptions = RETENTION_DAY_COUNTS.map((dayCount) => ({
    value: dayCount,
    label: t('storage.retention.days', { dayCount }),
  }));

  return (
    <Section title={t('storage.retention.title')}>
      <ChoiceChips<RetentionDays>
        label={t('storage.retention.title')}
        options={[...dayOptions, { value: null, label: t('storage.retention.forever') }]}
        value={retentionDays}
        onChange={changePeriod}
      />
      <Footnote text={t(isRunning ? 'storage.retention.running' : 'storage.retention.footnote')} />
    </Section>
  );
}
