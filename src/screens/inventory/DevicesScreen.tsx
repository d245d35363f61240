import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InventoryList } from '@/components/inventory/InventoryList';
import { NetworkSwitcher } from '@/components/inventory/NetworkSwitcher';
import { TrustSelectionButton } from '@/components/inventory/TrustSelectionButton';
import { ScanButton } from '@/components/scan/ScanButton';
import { EmptyState } from '@/components/shared/EmptyState';
import { OptionSheet } from '@/components/shared/OptionSheet';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import type { ScreenHeaderProps } from '@/components/shared/ScreenHeader';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { DEVICE_SORT_ORDERS, type DeviceSortOrder } from '@/domain/search/sortDevices';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSelection } from '@/hooks/useSelection';
import type { TabScreenProps } from '@/navigation/types';
import { useListDevicesQuery } from '@/store/api/devicesApi';
import { useListNetworksQuery } from '@/store/api/networksApi';

function EmptyInventory() {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        icon="devices"
        title={t('inventory.empty.title')}
        message={t('inventory.empty.message')}
      >
        <ScanButton />
      </EmptyState>
    </ScrollContent>
  );
}

export function DevicesScreen({ navigation, route }: TabScreenProps<'Devices'>) {
  const { t } = useTranslation();
  const selection = useSelection();
  const sortSheet = useDisclosure();
  const [sortOrder, setSortOrder] = useState<DeviceSortOrder>('ip');

  const networksQuery = useListNetworksQuery();
  const networks = networksQuery.data ?? [];
  const network = networks.find(({ id }) => id === route.params?.networkId) ?? networks[0];
  const devicesQuery = useListDevicesQuery(network?.id ?? skipToken);

  // A scan of another network replaces the user's earlier selection.
  const latestNetworkId = networks[0]?.id;
  const previousNetworkId = useRef(latestNetworkId);
  useEffect(() => {
    if (previousNetworkId.current && previousNetworkId.current !== latestNetworkId) {
      navigation.setParams({ networkId: undefined });
    }
    previousNetworkId.current = latestNetworkId;
  }, [latestNetworkId, navigation]);

  if (!network) {
    return (
      <Screen title={t('common.tabs.Devices')} navigationIcon="none">
        <QueryView query={networksQuery}>{() => <EmptyInventory />}</QueryView>
      </Screen>
    );
  }

  const endSelection = () => selection.setIds(null);
  const selectionHeader: ScreenHeaderProps = {
    title: t('inventory.selection.count', { count: selection.ids?.length ?? 0 }),
    navigationIcon: 'close',
    onNavigationPress: endSelection,
  };
  const defaultHeader: ScreenHeaderProps = {
    title: t('common.tabs.Devices'),
    navigationIcon: 'none',
    accessory: (
      <NetworkSwitcher
        networks={networks}
        selectedNetwork={network}
        onSelect={(networkId) => navigation.setParams({ networkId })}
      />
    ),
    actions: [{ icon: 'sort', label: t('inventory.sort.action'), onPress: sortSheet.open }],
  };
  const sortOptions = DEVICE_SORT_ORDERS.map((order) => ({
    key: order,
    title: t(`inventory.sort.${order}`),
    isChecked: order === sortOrder,
    onPress: () => setSortOrder(order),
  }));

  return (
    <Screen
      {...(selection.ids ? selectionHeader : defaultHeader)}
      footer={
        selection.ids && <TrustSelectionButton deviceIds={selection.ids} onTrusted={endSelection} />
      }
    >
      <QueryView query={devicesQuery}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyInventory />
          ) : (
            <InventoryList
              key={network.id}
              entries={entries}
              sortOrder={sortOrder}
              filter={route.params?.filter ?? 'all'}
              onFilterChange={(filter) => navigation.setParams({ filter })}
              selection={selection}
            />
          )
        }
      </QueryView>
      <OptionSheet title={t('inventory.sort.title')} disclosure={sortSheet} options={sortOptions} />
    </Screen>
  );
}
