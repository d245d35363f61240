import { useTranslation } from 'react-i18next';

import { Row } from '@/components/shared/Row';
import { describeClue, formatClueValue } from '@/i18n/clueText';
import { formatServiceGuess } from '@/i18n/portText';
import type { IdentificationEvidence } from '@/types/identification';

import { CLUE_SOURCE_ICONS } from './deviceIcons';

export function EvidenceRow({ evidence }: { evidence: IdentificationEvidence }) {
  const { t } = useTranslation();
  switch (evidence.kind) {
    case 'clue': {
      const { clue } = evidence;
      return (
        <Row
          icon={CLUE_SOURCE_ICONS[clue.source]}
          title={formatClueValue(clue)}
          details={[describeClue(clue)]}
        />
      );
    }
    case 'port': {
      const { port } = evidence;
      return (
        <Row
          icon="lan-connect"
          title={formatServiceGuess(port)}
          details={[t('detail.estimate.port', { port })]}
        />
      );
    }
    case 'gateway':
      return (
        <Row
          icon="web"
          title={t('detail.estimate.gateway.title')}
          details={[t('detail.estimate.gateway.detail')]}
        />
      );
    case 'thisPhone':
      return <Row icon="cellphone" title={t('observation.response.self')} />;
  }
}
