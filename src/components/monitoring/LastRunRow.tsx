import { useTranslation } from 'react-i18next';

import { Row } from '@/components/shared/Row';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatDayAndTime } from '@/i18n/dateText';
import { joinDetails } from '@/i18n/joinDetails';
import type { BackgroundRun } from '@/types/monitoring';
import type { ScanSummary } from '@/types/scanViews';

export function LastRunRow({ run, scan }: { run: BackgroundRun | null; scan: ScanSummary | null }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useCurrentTime();

  const listDetails = ({ startedAt, outcome }: BackgroundRun) => [
    joinDetails(
      formatDayAndTime(startedAt, now),
      scan && t('monitoring.lastRun.newDevices', { count: scan.newDeviceCount }),
    ),
    scan && scan.status !== 'completed' && t('monitoring.lastRun.partial'),
    outcome.kind === 'notStarted' && t(`monitoring.lastRun.skipped.${outcome.reason}`),
    outcome.kind === 'error' && t('monitoring.lastRun.error'),
  ];

  return (
    <Row
      icon={scan ? 'clock-check-outline' : 'clock-outline'}
      iconTone={scan ? 'primary' : 'neutral'}
      title={t('monitoring.lastRun.title')}
      details={run ? listDetails(run) : [t('monitoring.lastRun.none')]}
      onPress={scan ? () => navigation.navigate('ScanResult', { scanId: scan.id }) : undefined}
    />
  );
}
