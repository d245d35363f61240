import { countBy, uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatDayAndTime } from '@/i18n/dateText';
import { joinDetails } from '@/i18n/joinDetails';
import type { ScanResult } from '@/types/scanViews';

export function ChangesLink({ result, now }: { result: ScanResult; now: number }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { scan, previousScan, entries } = result;
  if (!previousScan) return null;

  const badges = entries.flatMap((entry) => entry.badge ?? []);
  const counts = countBy(badges, (badge) => badge);
  const [firstBadge, ...otherBadges] = uniq(badges);
  const onlyBadge = otherBadges.length === 0 && firstBadge;
  const title = onlyBadge
    ? t(`scan.result.badgeTitle.${onlyBadge}`, { count: badges.length })
    : t('scan.result.changes', { count: badges.length });
  const badgeCounts = uniq(badges).map((badge) =>
    t(`scan.result.badgeCount.${badge}`, { count: counts[badge] }),
  );
  const time = formatDayAndTime(previousScan.startedAt, now, 'inline');
  const params = { networkId: scan.networkId, beforeScanId: previousScan.id, afterScanId: scan.id };

  return (
    <RowGroup>
      <Row
        icon="compare-horizontal"
        title={title}
        details={[
          !onlyBadge && joinDetails(...badgeCounts),
          t('scan.result.comparedWith', { time }),
        ]}
        onPress={() => navigation.navigate('Changes', params)}
      />
    </RowGroup>
  );
}
