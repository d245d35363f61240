import { useTranslation } from 'react-i18next';

import { DeviceRow } from '@/components/device/DeviceRow';
import { useReportAction } from '@/components/reports/useReportAction';
import { ReviewLink } from '@/components/review/ReviewLink';
import { ChangesLink } from '@/components/scan/ChangesLink';
import { ScanNotices } from '@/components/scan/ScanNotices';
import { ScoreLink } from '@/components/security/ScoreLink';
import { AppText } from '@/components/shared/AppText';
import { Footnote } from '@/components/shared/Footnote';
import { GroupedList } from '@/components/shared/GroupedList';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatDayAndTime } from '@/i18n/dateText';
import { describeDevice, formatHistoricalLabel } from '@/i18n/deviceText';
import { joinDetails } from '@/i18n/joinDetails';
import { formatNetworkName } from '@/i18n/networkText';
import { formatOpenPortCount } from '@/i18n/observationText';
import type { TabScreenProps } from '@/navigation/types';
import { useGetScanResultQuery } from '@/store/api/scansApi';
import type { ScanResultEntry } from '@/types/scanViews';

function ScanResultRow({ entry: { device, ip, observation, badge } }: { entry: ScanResultEntry }) {
  const { t } = useTranslation();
  const address = observation
    ? joinDetails(ip, formatOpenPortCount(observation))
    : t('scan.result.previousAddress', { ip });
  const description = joinDetails(formatHistoricalLabel(device), describeDevice(device));
  return <DeviceRow device={device} badge={badge} details={[address, description]} />;
}

export function ScanResultScreen({ route }: TabScreenProps<'ScanResult'>) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const reportAction = useReportAction(route.params.scanId);
  const query = useGetScanResultQuery(route.params.scanId);

  return (
    <Screen title={t('scan.result.title')} actions={query.error ? [] : [reportAction]}>
      <QueryView query={query}>
        {(result) => (
          <GroupedList
            key={result.scan.id}
            header={
              <>
                <AppText color="secondaryText">
                  {joinDetails(
                    formatNetworkName(result.network),
                    formatDayAndTime(result.scan.startedAt, now),
                  )}
                </AppText>
                <ScanNotices scan={result.scan} />
                <ScoreLink scan={result.scan} />
                <ChangesLink result={result} now={now} />
                {!result.previousScan && (
                  <ReviewLink devices={result.entries.map(({ device }) => device)} />
                )}
              </>
            }
            groups={[
              {
                key: 'devices',
                title: t('device.count', { count: result.scan.deviceCount }),
                data: result.entries,
              },
            ]}
            getKey={({ device, ip }) => `${device.id}:${ip}`}
            renderRow={(entry) => <ScanResultRow entry={entry} />}
            footer={<Footnote text={t('scan.result.footnote')} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
