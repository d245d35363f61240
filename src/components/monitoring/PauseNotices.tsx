import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/shared/Notice';
import { useUnlockButton } from '@/hooks/useUnlockButton';
import { formatNetworkName } from '@/i18n/networkText';
import type { MonitoringStatus } from '@/types/monitoring';

/** Explains why runs are skipped although monitoring is on. */
export function PauseNotices({ status }: { status: MonitoringStatus }) {
  const { t } = useTranslation();
  const unlockButton = useUnlockButton();
  const monitoredNetworks = status.networks.filter(({ isMonitored }) => isMonitored);

  if (status.isAccessLocked) {
    return (
      <Notice
        tone="warning"
        icon="lock-outline"
        title={t('monitoring.locked.title')}
        message={t('monitoring.locked.message')}
        buttons={[unlockButton]}
      />
    );
  }
  if (monitoredNetworks.length === 0) {
    return (
      <Notice
        tone="info"
        icon="wifi-off"
        title={t('monitoring.noNetwork.title')}
        message={t('monitoring.noNetwork.message')}
      />
    );
  }
  return monitoredNetworks
    .filter(({ isRecognizable }) => !isRecognizable)
    .map((network) => (
      <Notice
        key={network.id}
        tone="warning"
        icon="wifi-alert"
        title={t('monitoring.unrecognizable.title', { network: formatNetworkName(network) })}
        message={t('monitoring.unrecognizable.message')}
      />
    ));
}
