import { useTranslation } from 'react-i18next';

import { Footnote } from '@/components/shared/Footnote';
import { RowGroup } from '@/components/shared/RowGroup';
import { Section } from '@/components/shared/Section';
import { SwitchRow } from '@/components/shared/SwitchRow';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatDayAndTime } from '@/i18n/dateText';
import { formatNetworkName } from '@/i18n/networkText';
import { useSetNetworkMonitoredMutation } from '@/store/api/monitoringApi';
import type { Network } from '@/types/network';

export function MonitoredNetworksSection({ networks }: { networks: Network[] }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const [setNetworkMonitored] = useSetNetworkMonitoredMutation();
  if (networks.length === 0) return null;

  const describeLastScan = ({ lastSeen }: Network) =>
    t('monitoring.networks.lastScanned', { time: formatDayAndTime(lastSeen, now, 'inline') });

  return (
    <Section title={t('monitoring.networks.title')}>
      <RowGroup>
        {networks.map((network) => (
          <SwitchRow
            key={network.id}
            icon="wifi"
            iconTone={network.isMonitored ? 'primary' : 'neutral'}
            title={formatNetworkName(network)}
            details={[describeLastScan(network)]}
            isChecked={network.isMonitored}
            onChange={(isMonitored) => setNetworkMonitored({ networkId: network.id, isMonitored })}
          />
        ))}
      </RowGroup>
      <Footnote text={t('monitoring.networks.detail')} />
    </Section>
  );
}
