import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InventoryRow } from '@/components/inventory/InventoryRow';
import { AppText } from '@/components/shared/AppText';
import { EmptyState } from '@/components/shared/EmptyState';
import { GroupedList } from '@/components/shared/GroupedList';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { SearchField } from '@/components/shared/SearchField';
import { searchDevices } from '@/domain/search/searchDevices';
import { sortDevices } from '@/domain/search/sortDevices';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useMergeDevices } from '@/hooks/useMergeDevices';
import type { TabScreenProps } from '@/navigation/types';
import { useListDevicesQuery } from '@/store/api/devicesApi';
import type { DeviceSummary, InventoryEntry } from '@/types/deviceViews';

export function MergeDeviceScreen({ navigation, route }: TabScreenProps<'MergeDevice'>) {
  const { t } = useTranslation();
  const { deviceId, networkId } = route.params;
  const now = useCurrentTime();
  const mergeDevices = useMergeDevices();
  const query = useListDevicesQuery(networkId);
  const [searchText, setSearchText] = useState('');

  function listCandidates(entries: InventoryEntry[]) {
    const others = entries.filter((entry) => entry.id !== deviceId);
    return sortDevices(searchDevices(others, searchText), 'name');
  }

  async function mergeWithDevice(other: DeviceSummary) {
    const device = query.data?.find((entry) => entry.id === deviceId);
    if (device && (await mergeDevices(device, other))) navigation.goBack();
  }

  const header = (
    <>
      <AppText color="secondaryText">{t('detail.merge.intro')}</AppText>
      <SearchField
        label={t('inventory.searchLabel')}
        placeholder={t('inventory.searchPlaceholder')}
        value={searchText}
        onChange={setSearchText}
      />
    </>
  );

  return (
    <Screen title={t('detail.merge.action')}>
      <QueryView query={query}>
        {(entries) => (
          <GroupedList
            header={header}
            groups={[{ key: 'candidates', data: listCandidates(entries) }]}
            getKey={(entry) => entry.id}
            renderRow={(entry) => (
              <InventoryRow device={entry} now={now} onPress={mergeWithDevice} />
            )}
            emptyState={
              <EmptyState
                icon="set-merge"
                title={t('detail.merge.empty.title')}
                message={t('detail.merge.empty.message')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
