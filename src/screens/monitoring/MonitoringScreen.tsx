import { useTranslation } from 'react-i18next';

import { IntervalSection } from '@/components/monitoring/IntervalSection';
import { LastRunRow } from '@/components/monitoring/LastRunRow';
import { MonitoredNetworksSection } from '@/components/monitoring/MonitoredNetworksSection';
import { NotificationNotice } from '@/components/monitoring/NotificationNotice';
import { PauseNotices } from '@/components/monitoring/PauseNotices';
import { StartBlockerNotice } from '@/components/monitoring/StartBlockerNotice';
import { Footnote } from '@/components/shared/Footnote';
import { QueryView } from '@/components/shared/QueryView';
import { RowGroup } from '@/components/shared/RowGroup';
import { Screen } from '@/components/shared/Screen';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { SwitchRow } from '@/components/shared/SwitchRow';
import { useAccessGuard } from '@/hooks/useAccessGuard';
import {
  useGetMonitoringStatusQuery,
  useStartMonitoringMutation,
  useStopMonitoringMutation,
} from '@/store/api/monitoringApi';
import { useGetSettingsQuery, useUpdateSettingsMutation } from '@/store/api/settingsApi';

export function MonitoringScreen() {
  const { t } = useTranslation();
  const runWithAccess = useAccessGuard();
  const query = useGetMonitoringStatusQuery();
  const areAlertsEnabled = useGetSettingsQuery().data?.newDeviceAlerts ?? false;
  const [updateSettings] = useUpdateSettingsMutation();
  const [startMonitoring, startResult] = useStartMonitoringMutation();
  const [stopMonitoring] = useStopMonitoringMutation();
  const wasStartBlocked = Boolean(startResult.data);
  // Until the reload, the status lacks the network that `startMonitoring` chooses.
  const isStarting = (startResult.startedTimeStamp ?? 0) > (query.fulfilledTimeStamp ?? 0);

  return (
    <Screen title={t('monitoring.title')}>
      <QueryView query={query}>
        {(status) => (
          <ScrollContent>
            <RowGroup>
              <SwitchRow
                icon="bell-outline"
                title={t('monitoring.alerts.title')}
                details={[t('monitoring.alerts.detail')]}
                isChecked={areAlertsEnabled}
                onChange={(newDeviceAlerts) => updateSettings({ newDeviceAlerts })}
              />
              <SwitchRow
                icon="shield-sync-outline"
                title={t('monitoring.toggle.title')}
                details={[t('monitoring.toggle.detail')]}
                isChecked={status.isEnabled}
                onChange={(isChecked) =>
                  isChecked ? runWithAccess(startMonitoring) : stopMonitoring()
                }
              />
            </RowGroup>
            {status.isEnabled && !isStarting && <PauseNotices status={status} />}
            {wasStartBlocked && status.startBlocker && (
              <StartBlockerNotice blocker={status.startBlocker} onScanSaved={startMonitoring} />
            )}
            {areAlertsEnabled && <NotificationNotice />}
            <IntervalSection intervalHours={status.intervalHours} />
            {status.isEnabled && <MonitoredNetworksSection networks={status.networks} />}
            <RowGroup>
              <LastRunRow run={status.lastRun} scan={status.lastRunScan} />
            </RowGroup>
            <Footnote text={t('monitoring.footnote')} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
