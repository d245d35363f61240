import { startOfDay } from 'date-fns/startOfDay';
import { partition, union } from 'es-toolkit';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewLink } from '@/components/review/ReviewLink';
import { Button } from '@/components/shared/Button';
import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { EmptyState } from '@/components/shared/EmptyState';
import { GroupedList } from '@/components/shared/GroupedList';
import { SearchField } from '@/components/shared/SearchField';
import { DEVICE_FILTERS, type DeviceFilter, filterDevices } from '@/domain/search/filterDevices';
import { searchDevices } from '@/domain/search/searchDevices';
import { type DeviceSortOrder, sortDevices } from '@/domain/search/sortDevices';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { Selection } from '@/hooks/useSelection';
import type { DeviceSummary, InventoryEntry } from '@/types/deviceViews';

import { InventoryRow } from './InventoryRow';

interface InventoryListProps {
  entries: InventoryEntry[];
  sortOrder: DeviceSortOrder;
  filter: DeviceFilter;
  onFilterChange: (filter: DeviceFilter) => void;
  selection: Selection;
}

export function InventoryList({
  entries,
  sortOrder,
  filter,
  onFilterChange,
  selection,
}: InventoryListProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // Rows need only the day, and a stable value lets them skip rendering on each keystroke.
  const today = startOfDay(useCurrentTime()).getTime();
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);

  const sortedEntries = useMemo(() => sortDevices(entries, sortOrder), [entries, sortOrder]);
  const matches = useMemo(
    () => searchDevices(sortedEntries, deferredSearchText),
    [sortedEntries, deferredSearchText],
  );
  const [present, absent] = partition(filterDevices(matches, filter), (entry) => entry.inLastScan);

  const openDevice = useCallback(
    ({ id }: DeviceSummary) => navigation.navigate('DeviceDetail', { deviceId: id }),
    [navigation],
  );

  function createGroup(key: 'inLastScan' | 'seenEarlier', data: InventoryEntry[]) {
    const { ids, setIds } = selection;
    const action = ids
      ? {
          label: t('inventory.selection.all'),
          onPress: () =>
            setIds(
              union(
                ids,
                data.map(({ id }) => id),
              ),
            ),
        }
      : { label: t('inventory.selection.start'), onPress: () => setIds([]) };
    return { key, title: t(`inventory.${key}`), action, data };
  }

  function resetFilters() {
    setSearchText('');
    onFilterChange('all');
  }

  const filterOptions = DEVICE_FILTERS.map((value) => ({
    value,
    label: t(`inventory.filter.${value}`, { count: filterDevices(matches, value).length }),
  }));

  return (
    <GroupedList
      header={
        <>
          <SearchField
            label={t('inventory.searchLabel')}
            placeholder={t('inventory.searchPlaceholder')}
            value={searchText}
            onChange={setSearchText}
          />
          <ChoiceChips
            isScrollable
            label={t('inventory.filterLabel')}
            options={filterOptions}
            value={filter}
            onChange={onFilterChange}
          />
          {filter === 'unreviewed' && <ReviewLink devices={entries} />}
        </>
      }
      groups={[createGroup('inLastScan', present), createGroup('seenEarlier', absent)]}
      getKey={(entry) => entry.id}
      renderRow={(entry) => (
        <InventoryRow
          device={entry}
          now={today}
          isSelected={selection.ids?.includes(entry.id)}
          onPress={selection.ids ? selection.toggleItem : openDevice}
          onLongPress={selection.toggleItem}
        />
      )}
      emptyState={
        <EmptyState
          icon="magnify"
          title={t('inventory.noMatches.title')}
          message={t('inventory.noMatches.message')}
        >
          <Button
            variant="outlined"
            label={t('inventory.noMatches.reset')}
            onPress={resetFilters}
          />
        </EmptyState>
      }
    />
  );
}
