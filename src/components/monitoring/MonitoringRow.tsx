import { useTranslation } from 'react-i18next';

import { Row } from '@/components/shared/Row';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { joinDetails } from '@/i18n/joinDetails';
import { useGetMonitoringStatusQuery } from '@/store/api/monitoringApi';
import { useGetNotificationStatusQuery } from '@/store/api/permissionsApi';
import { useGetSettingsQuery } from '@/store/api/settingsApi';
import type { MonitoringStatus } from '@/types/monitoring';
import type { PermissionStatus } from '@/types/services';

function getAlertState(areAlertsEnabled: boolean, permission: PermissionStatus = 'granted') {
  if (!areAlertsEnabled) return 'alertsOff';
  return permission === 'granted' ? 'alertsOn' : 'alertsBlocked';
}

function getMonitoringState({ isEnabled, isAccessLocked, networks }: MonitoringStatus) {
  if (!isEnabled) return 'monitoringOff';
  const hasNetwork = networks.some((network) => network.isMonitored && network.isRecognizable);
  return hasNetwork && !isAccessLocked ? 'monitoringOn' : 'monitoringPaused';
}

/** The Settings row that summarizes and opens Alerts & monitoring. */
export function MonitoringRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: settings } = useGetSettingsQuery();
  const { data: permission } = useGetNotificationStatusQuery();
  const { data: status } = useGetMonitoringStatusQuery();
  const summary = joinDetails(
    settings && t(`monitoring.summary.${getAlertState(settings.newDeviceAlerts, permission)}`),
    status &&
      t(`monitoring.summary.${getMonitoringState(status)}`, { count: status.intervalHours }),
  );

  return (
    <Row
      icon="bell-outline"
      title={t('monitoring.title')}
      details={[summary]}
      onPress={() => navigation.navigate('Monitoring')}
    />
  );
}
