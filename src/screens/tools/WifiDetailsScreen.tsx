import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/EmptyState';
import { LocationNotice } from '@/components/shared/LocationNotice';
import { Screen } from '@/components/shared/Screen';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { SaveSnapshotButton } from '@/components/tools/SaveSnapshotButton';
import { ToolQueryView } from '@/components/tools/ToolQueryView';
import { WifiReport } from '@/components/tools/WifiReport';
import { WIFI_DETAILS_POLL_INTERVAL_MS } from '@/config/tools';
import { useFocusedPolling } from '@/hooks/useFocusedPolling';
import { useGetWifiDetailsQuery } from '@/store/api/toolsApi';

export function WifiDetailsScreen() {
  const { t } = useTranslation();
  const query = useGetWifiDetailsQuery(undefined, useFocusedPolling(WIFI_DETAILS_POLL_INTERVAL_MS));

  return (
    <Screen
      title={t('tools.names.wifiInfo')}
      footer={
        query.data &&
        !query.error && <SaveSnapshotButton snapshot={{ kind: 'wifiInfo', payload: query.data }} />
      }
    >
      <ToolQueryView query={query}>
        {(details) => (
          <ScrollContent>
            {details ? (
              <>
                {!details.hasLocationAccess && <LocationNotice title={t('location.title')} />}
                <WifiReport details={details} />
              </>
            ) : (
              <EmptyState
                icon="wifi-off"
                tone="neutral"
                title={t('tools.wifi.disconnected.title')}
                message={t('tools.wifi.disconnected.message')}
              />
            )}
          </ScrollContent>
        )}
      </ToolQueryView>
    </Screen>
  );
}
