import { useTranslation } from 'react-i18next';

import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatDayAndTime } from '@/i18n/dateText';
import { joinDetails } from '@/i18n/joinDetails';
import type { ScanBadge, ScanResult } from '@/types/scanViews';

const BADGES: ScanBadge[] = ['new', 'changed', 'missing'];

export function ChangesLink({ result, now }: { result: ScanResult; now: number }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { scan, previousScan, entries } = result;
  if (!previousScan) return null;

  const badgeCounts = BADGES.map((badge) => {
    const count = entries.filter((entry) => entry.badge === badge).length;
    return count > 0 && t(`scan.result.badgeCount.${badge}`, { count });
  });
  const count = entries.filter((entry) => entry.badge !== null).length;
  const time = formatDayAndTime(previousScan.startedAt, now, 'inline');
  const params = { networkId: scan.networkId, beforeScanId: previousScan.id, afterScanId: scan.id };

  return (
    <RowGroup>
      <Row
        icon="compare-horizontal"
        title={t('scan.result.changes', { count })}
        details={[joinDetails(...badgeCounts), t('scan.result.comparedWith', { time })]}
        onPress={() => navigation.push('Changes', params)}
      />
    </RowGroup>
  );
}
