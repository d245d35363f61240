import { useTranslation } from 'react-i18next';

import { Footnote } from '@/components/shared/Footnote';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { Section } from '@/components/shared/Section';
import { useDisclosure } from '@/hooks/useDisclosure';
import { joinDetails } from '@/i18n/joinDetails';
import { formatServiceGuess } from '@/i18n/portText';
import type { PortProbeResult } from '@/types/probe';

function NoOpenPortsRow({ ports }: { ports: PortProbeResult[] }) {
  const { t } = useTranslation();
  const count = ports.filter(({ state }) => state !== 'inconclusive').length;
  if (count === 0)
    return <Row title={t('ports.notChecked')} details={[t('ports.notCheckedDetail')]} />;

  const title = t(ports.some(({ state }) => state === 'closed') ? 'ports.none' : 'ports.noAnswer');
  return <Row title={title} details={[t('ports.noneDetail', { count })]} />;
}

/** The open ports, and on demand the results of the other ports. */
export function PortsSection({ ports }: { ports: PortProbeResult[] }) {
  const { t } = useTranslation();
  const allPorts = useDisclosure();
  const visiblePorts = ports.filter(({ state }) => allPorts.isOpen || state === 'open');
  const hasResults = ports.some(({ state }) => state !== 'inconclusive');

  const action = allPorts.isOpen
    ? { label: t('ports.showOpen'), onPress: allPorts.close }
    : { label: t('ports.showAll', { count: ports.length }), onPress: allPorts.open };

  return (
    <Section
      title={t(allPorts.isOpen ? 'ports.allTitle' : 'ports.title')}
      action={hasResults ? action : undefined}
    >
      <RowGroup>
        {visiblePorts.length === 0 && <NoOpenPortsRow ports={ports} />}
        {visiblePorts.map(({ port, state, banner }) => (
          <Row
            key={port}
            title={joinDetails(String(port), formatServiceGuess(port))}
            details={[banner || t(`ports.state.${state}`)]}
          />
        ))}
      </RowGroup>
      {visiblePorts.length > 0 && <Footnote text={t('ports.footnote')} />}
    </Section>
  );
}
