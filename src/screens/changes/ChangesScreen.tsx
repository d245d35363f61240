import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { ChangeList } from '@/components/changes/ChangeList';
import { ScanRangePicker } from '@/components/changes/ScanRangePicker';
import { ScanButton } from '@/components/scan/ScanButton';
import { EmptyState } from '@/components/shared/EmptyState';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { usePagedItems } from '@/hooks/usePagedItems';
import type { TabScreenProps } from '@/navigation/types';
import { useCompareScansQuery, useListScansInfiniteQuery } from '@/store/api/scansApi';

export function ChangesScreen({ navigation, route }: TabScreenProps<'Changes'>) {
  const { t } = useTranslation();
  const scansQuery = useListScansInfiniteQuery({ networkId: route.params.networkId });
  const scans = usePagedItems(scansQuery).items;

  const afterScanId = route.params.afterScanId ?? scans[0]?.id;
  // `scans` is newest first. Without a preceding scan in it, the comparison is with the latest.
  const otherScan =
    scans[scans.findIndex(({ id }) => id === afterScanId) + 1] ??
    scans.find(({ id }) => id !== afterScanId);
  const beforeScanId = route.params.beforeScanId ?? otherScan?.id;
  const range = beforeScanId && afterScanId ? { beforeScanId, afterScanId } : null;
  const comparisonQuery = useCompareScansQuery(range ?? skipToken);

  const tooFewScansState = (
    <ScrollContent>
      <EmptyState
        icon="compare-horizontal"
        title={t('changes.needsTwoScans.title')}
        message={t('changes.needsTwoScans.message')}
      >
        <ScanButton />
      </EmptyState>
    </ScrollContent>
  );

  return (
    <Screen title={t('changes.title')}>
      {range ? (
        <QueryView query={comparisonQuery}>
          {(comparison) => (
            <ChangeList
              comparison={comparison}
              header={
                <ScanRangePicker
                  before={comparison.before}
                  after={comparison.after}
                  onChange={navigation.setParams}
                />
              }
            />
          )}
        </QueryView>
      ) : (
        <QueryView query={scansQuery}>{() => tooFewScansState}</QueryView>
      )}
    </Screen>
  );
}
