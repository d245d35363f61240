import { useTranslation } from 'react-i18next';

import { PortsSection } from '@/components/device/PortsSection';
import { Button } from '@/components/shared/Button';
import { CopyRow } from '@/components/shared/CopyRow';
import { QueryView } from '@/components/shared/QueryView';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { Screen } from '@/components/shared/Screen';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatDayAndTime } from '@/i18n/dateText';
import { joinDetails } from '@/i18n/joinDetails';
import type { TabScreenProps } from '@/navigation/types';
import { useGetObservationQuery } from '@/store/api/devicesApi';
import type { ObservationEntry } from '@/types/deviceViews';

function ObservationFacts({ observation }: { observation: ObservationEntry }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { scanTrigger, scanStatus, vendorClue, rttMs, identityUnconfirmed } = observation;

  return (
    <RowGroup>
      <Row
        title={formatDayAndTime(observation.observedAt, now)}
        details={[joinDetails(t(`scan.trigger.${scanTrigger}`), t(`scan.status.${scanStatus}`))]}
      />
      <CopyRow value={observation.ip} label={t('detail.ipAddress')} />
      <Row
        title={observation.resolvedName ?? t('observation.noName')}
        details={[t('observation.name')]}
      />
      {vendorClue !== null && <Row title={vendorClue} details={[t('clues.kind.vendor')]} />}
      <Row
        title={t(`observation.response.${observation.responseMethod}`)}
        details={[rttMs !== null && t('observation.responseTime', { rttMs })]}
      />
      <Row
        title={t(`detail.match.${observation.matchMethod}.detail`)}
        chips={
          identityUnconfirmed ? [{ label: t('device.unconfirmedIdentity'), tone: 'warning' }] : []
        }
      />
    </RowGroup>
  );
}

export function ObservationScreen({ navigation, route }: TabScreenProps<'Observation'>) {
  const { t } = useTranslation();
  const query = useGetObservationQuery(route.params);

  return (
    <Screen title={t('observation.title')}>
      <QueryView query={query}>
        {(observation) => (
          <ScrollContent>
            <ObservationFacts observation={observation} />
            {observation.responseMethod !== 'self' && <PortsSection ports={observation.ports} />}
            <Button
              variant="outlined"
              label={t('observation.openScan')}
              onPress={() => navigation.navigate('ScanResult', { scanId: observation.scanId })}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
