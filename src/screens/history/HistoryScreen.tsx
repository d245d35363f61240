import { useTranslation } from 'react-i18next';

import { ScanHistoryRow } from '@/components/history/ScanHistoryRow';
import { ScanButton } from '@/components/scan/ScanButton';
import { EmptyState } from '@/components/shared/EmptyState';
import { groupByDay } from '@/components/shared/groupByDay';
import { GroupedList } from '@/components/shared/GroupedList';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { usePagedItems } from '@/hooks/usePagedItems';
import { useListScansInfiniteQuery } from '@/store/api/scansApi';

export function HistoryScreen() {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const query = useListScansInfiniteQuery({});
  const { items, loadNextPage } = usePagedItems(query);

  return (
    <Screen title={t('common.tabs.History')} navigationIcon="none">
      <QueryView query={query}>
        {() => (
          <GroupedList
            groups={groupByDay(items, (scan) => scan.startedAt, now)}
            getKey={(scan) => scan.id}
            renderRow={(scan) => <ScanHistoryRow scan={scan} />}
            onEndReached={loadNextPage}
            emptyState={
              <EmptyState
                icon="history"
                title={t('history.empty.title')}
                message={t('history.empty.message')}
              >
                <ScanButton />
              </EmptyState>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
