import { useTranslation } from 'react-i18next';

import { ScoreLink } from '@/components/security/ScoreLink';
import { Section } from '@/components/shared/Section';
import { StatisticsStrip } from '@/components/shared/StatisticsStrip';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatAge } from '@/i18n/dateText';
import { joinDetails } from '@/i18n/joinDetails';
import { createTabAction } from '@/navigation/createTabAction';
import type { ScanSummary } from '@/types/scanViews';

interface LastScanSectionProps {
  scan: ScanSummary;
  reviewCount: number;
  now: number;
}

export function LastScanSection({ scan, reviewCount, now }: LastScanSectionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { networkId, status } = scan;

  const openScan = () => navigation.navigate('ScanResult', { scanId: scan.id });
  const openReview = () =>
    navigation.dispatch(
      createTabAction('DevicesTab', 'Devices', {
        networkId,
        filter: reviewCount > 0 ? 'unreviewed' : 'all',
      }),
    );
  const title = joinDetails(
    t('home.lastScan', { age: formatAge(scan.startedAt, now) }),
    status !== 'completed' && t(`scan.status.${status}`),
  );

  return (
    <Section title={title} action={{ label: t('home.view'), onPress: openScan }}>
      <StatisticsStrip
        statistics={[
          {
            value: scan.deviceCount,
            label: t('home.devices', { count: scan.deviceCount }),
            onPress: openScan,
          },
          { value: scan.newDeviceCount, label: t('home.new'), onPress: openScan },
          { value: reviewCount, label: t('home.toReview'), onPress: openReview },
        ]}
      />
      <ScoreLink scan={scan} />
    </Section>
  );
}
