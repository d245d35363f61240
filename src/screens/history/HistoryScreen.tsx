import { useTranslation } from 'react-i18next';

import { ScanHistoryRow } from '@/components/history/ScanHistoryRow';
import { ToolHistoryRow } from '@/components/history/ToolHistoryRow';
import { ScanButton } from '@/components/scan/ScanButton';
import { EmptyState } from '@/components/shared/EmptyState';
import { groupByDay } from '@/components/shared/groupByDay';
import { GroupedList } from '@/components/shared/GroupedList';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { usePagedItems } from '@/hooks/usePagedItems';
import { useListHistoryInfiniteQuery } from '@/store/api/historyApi';

export function HistoryScreen() {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const query = useListHistoryInfiniteQuery({});
  const { items, loadNextPage } = usePagedItems(query);

  return (
    <Screen title={t('common.tabs.History')} navigationIcon="none">
      <QueryView query={query}>
        {() => (
          <GroupedList
            groups={groupByDay(items, (entry) => entry.time, now)}
            getKey={(entry) => entry.id}
            renderRow={(entry) =>
              entry.kind === 'scan' ? (
                <ScanHistoryRow scan={entry.scan} />
              ) : (
                <ToolHistoryRow result={entry.result} />
              )
            }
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
