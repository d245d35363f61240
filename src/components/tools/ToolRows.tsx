import { useTranslation } from 'react-i18next';

import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { WIFI_DETAILS_POLL_INTERVAL_MS } from '@/config/tools';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFocusedPolling } from '@/hooks/useFocusedPolling';
import { formatDay } from '@/i18n/dateText';
import { joinDetails } from '@/i18n/joinDetails';
import { formatNetworkName } from '@/i18n/networkText';
import { describeToolResult, describeWifiDetails } from '@/i18n/toolText';
import { useGetWifiDetailsQuery, useListRecentToolResultsQuery } from '@/store/api/toolsApi';

import { TOOL_ICONS } from './toolIcons';

export function ToolRows({ isOffline }: { isOffline: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const result = useListRecentToolResultsQuery('stability').data?.[0];
  const { data: wifi } = useGetWifiDetailsQuery(
    undefined,
    useFocusedPolling(WIFI_DETAILS_POLL_INTERVAL_MS),
  );
  const stabilitySummary = result
    ? joinDetails(describeToolResult(result), formatDay(result.at, now, 'inline'))
    : t('tools.stability.hint');

  return (
    <RowGroup>
      <Row
        icon={TOOL_ICONS.stability}
        iconTone={isOffline ? 'neutral' : 'primary'}
        title={t('tools.stability.title')}
        details={[isOffline ? t('tools.test.needsInternet') : stabilitySummary]}
        onPress={() => navigation.navigate('StabilityTest')}
      />
      <Row
        icon={TOOL_ICONS.wifiInfo}
        iconTone={wifi === null ? 'neutral' : 'primary'}
        title={t('tools.names.wifiInfo')}
        details={[
          wifi === null && t('tools.wifi.disconnected.title'),
          wifi && (describeWifiDetails(wifi) || formatNetworkName(wifi)),
        ]}
        onPress={() => navigation.navigate('WifiDetails')}
      />
    </RowGroup>
  );
}
