import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { LastScanSection } from '@/components/home/LastScanSection';
import { NetworkHero } from '@/components/home/NetworkHero';
import { RecentChangesSection } from '@/components/home/RecentChangesSection';
import { PlanBadge } from '@/components/plan/PlanBadge';
import { PlanNotice } from '@/components/plan/PlanNotice';
import { ReviewLink } from '@/components/review/ReviewLink';
import { EmptyState } from '@/components/shared/EmptyState';
import { LocationNotice } from '@/components/shared/LocationNotice';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useListDevicesQuery } from '@/store/api/devicesApi';
import { useGetHomeOverviewQuery } from '@/store/api/networksApi';
import { useGetWifiInfoQuery } from '@/store/api/systemApi';
import type { NetworkOverview } from '@/types/scanViews';

function Overview({ overview, hasWifi }: { overview: NetworkOverview | null; hasWifi: boolean }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { currentData: devices = [] } = useListDevicesQuery(
    overview?.network.reviewCount ? overview.network.id : skipToken,
  );

  if (!overview?.lastScan) {
    const firstUseKey = hasWifi ? 'empty' : 'emptyOffline';
    const key = overview ? 'noSavedScans' : firstUseKey;
    return (
      <EmptyState icon="radar" title={t(`home.${key}.title`)} message={t(`home.${key}.message`)} />
    );
  }

  const { network, lastScan, recentChanges } = overview;
  return (
    <>
      <LastScanSection scan={lastScan} reviewCount={network.reviewCount} now={now} />
      <ReviewLink devices={devices} />
      <RecentChangesSection networkId={network.id} changes={recentChanges} now={now} />
    </>
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const wifiQuery = useGetWifiInfoQuery();
  const overviewQuery = useGetHomeOverviewQuery();
  const customName = overviewQuery.data?.network.customName ?? null;

  return (
    <Screen title={t('common.appName')} navigationIcon="none" accessory={<PlanBadge />}>
      <QueryView query={wifiQuery}>
        {(wifi) => (
          <ScrollContent hero={<NetworkHero wifi={wifi} customName={customName} />}>
            <PlanNotice />
            <QueryView query={overviewQuery}>
              {(overview) => <Overview overview={overview} hasWifi={wifi !== null} />}
            </QueryView>
            {wifi && !wifi.ssid && !customName && <LocationNotice title={t('location.title')} />}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
