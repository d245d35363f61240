import { useTranslation } from 'react-i18next';

import { ChangeRow } from '@/components/changes/ChangeRow';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { Section } from '@/components/shared/Section';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatDayAndTime } from '@/i18n/dateText';
import type { RecentChange } from '@/types/scanViews';

interface RecentChangesSectionProps {
  networkId: string;
  changes: RecentChange[];
  now: number;
}

export function RecentChangesSection({ networkId, changes, now }: RecentChangesSectionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const action = {
    label: t('home.compare'),
    onPress: () => navigation.navigate('Changes', { networkId }),
  };

  return (
    <Section title={t('home.recentChanges')} action={action}>
      <RowGroup>
        {changes.length === 0 && (
          <Row
            icon="compare-horizontal"
            iconTone="neutral"
            title={t('home.noChanges.title')}
            details={[t('home.noChanges.detail')]}
          />
        )}
        {changes.map((change) => (
          <ChangeRow
            key={change.deviceId}
            change={change}
            detail={formatDayAndTime(change.occurredAt, now)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
