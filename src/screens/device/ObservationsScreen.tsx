import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/EmptyState';
import { groupByDay } from '@/components/shared/groupByDay';
import { GroupedList } from '@/components/shared/GroupedList';
import { QueryView } from '@/components/shared/QueryView';
import { Row } from '@/components/shared/Row';
import { Screen } from '@/components/shared/Screen';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { usePagedItems } from '@/hooks/usePagedItems';
import { formatTime } from '@/i18n/dateText';
import { joinDetails } from '@/i18n/joinDetails';
import { formatOpenPortCount } from '@/i18n/observationText';
import type { TabScreenProps } from '@/navigation/types';
import { useListObservationsInfiniteQuery } from '@/store/api/devicesApi';
import type { ObservationEntry } from '@/types/deviceViews';

export function ObservationsScreen({ navigation, route }: TabScreenProps<'Observations'>) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const query = useListObservationsInfiniteQuery(route.params);
  const { items, loadNextPage } = usePagedItems(query);

  function renderObservation(observation: ObservationEntry) {
    const { scanId, deviceId, identityUnconfirmed } = observation;
    return (
      <Row
        title={joinDetails(formatTime(observation.observedAt), observation.ip)}
        details={[
          joinDetails(
            observation.resolvedName ?? t('observation.noName'),
            formatOpenPortCount(observation),
          ),
        ]}
        chips={
          identityUnconfirmed ? [{ label: t('device.unconfirmedIdentity'), tone: 'warning' }] : []
        }
        onPress={() => navigation.navigate('Observation', { scanId, deviceId })}
      />
    );
  }

  return (
    <Screen title={t('observation.listTitle')}>
      <QueryView query={query}>
        {() => (
          <GroupedList
            groups={groupByDay(items, (observation) => observation.observedAt, now)}
            getKey={({ scanId, deviceId }) => `${scanId}:${deviceId}`}
            renderRow={renderObservation}
            onEndReached={loadNextPage}
            emptyState={
              <EmptyState
                icon="history"
                title={t('observation.empty.title')}
                message={t('observation.empty.message')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
