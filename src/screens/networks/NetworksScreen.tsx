import { useTranslation } from 'react-i18next';

import { NetworkRow } from '@/components/networks/NetworkRow';
import { ScanButton } from '@/components/scan/ScanButton';
import { EmptyState } from '@/components/shared/EmptyState';
import { Footnote } from '@/components/shared/Footnote';
import { GroupedList } from '@/components/shared/GroupedList';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFindCurrentNetworkQuery, useListNetworksQuery } from '@/store/api/networksApi';

export function NetworksScreen() {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const query = useListNetworksQuery();
  const { data: currentNetwork } = useFindCurrentNetworkQuery();

  return (
    <Screen title={t('network.title')}>
      <QueryView query={query}>
        {(networks) => (
          <GroupedList
            groups={[{ key: 'networks', data: networks }]}
            getKey={(network) => network.id}
            renderRow={(network) => (
              <NetworkRow
                network={network}
                otherNetworks={networks.filter((other) => other !== network)}
                isConnected={network.id === currentNetwork?.id}
                now={now}
              />
            )}
            footer={networks.length > 0 && <Footnote text={t('network.footnote')} />}
            emptyState={
              <EmptyState
                icon="wifi"
                title={t('network.empty.title')}
                message={t('network.empty.message')}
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
