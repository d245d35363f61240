import { useTranslation } from 'react-i18next';

import { Footnote } from '@/components/shared/Footnote';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { Section } from '@/components/shared/Section';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { describeClue, formatClueValue } from '@/i18n/clueText';
import { formatServiceGuess } from '@/i18n/portText';
import type { DeviceDetail } from '@/types/deviceViews';
import type { IdentificationEvidence } from '@/types/identification';

import { CLUE_SOURCE_ICONS, DEVICE_TYPE_ICONS } from './deviceIcons';

function EvidenceRow({ evidence }: { evidence: IdentificationEvidence }) {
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

/** The estimated type and the clues behind it. */
export function EstimateSection({ device }: { device: DeviceDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: deviceId, customType, clues } = device;
  const { deviceType, confidence, evidence } = device.identification;
  const hasEstimate = deviceType !== 'unknown' && confidence !== 'none';

  const title = hasEstimate
    ? t(`detail.estimate.${confidence}`, { kind: t(`device.typeWithArticle.${deviceType}`) })
    : t('detail.estimate.none');
  const cluesAction = {
    label: t('detail.estimate.allClues'),
    onPress: () => navigation.push('DeviceClues', { deviceId }),
  };
  const editType = () => navigation.navigate('DeviceEdit', { deviceId });

  return (
    <Section title={title} action={clues.length > 0 ? cluesAction : undefined}>
      <RowGroup>
        {customType && (
          <Row
            icon={DEVICE_TYPE_ICONS[customType]}
            title={t(`device.type.${customType}`)}
            details={[t('detail.estimate.customType')]}
            onPress={editType}
          />
        )}
        {!customType && !hasEstimate && (
          <Row
            icon={DEVICE_TYPE_ICONS.unknown}
            iconTone="neutral"
            title={t('detail.estimate.unknown.title')}
            details={[t('detail.estimate.unknown.detail')]}
            onPress={editType}
          />
        )}
        {evidence.map((entry, index) => (
          <EvidenceRow key={index} evidence={entry} />
        ))}
      </RowGroup>
      {hasEstimate && <Footnote text={t(`detail.estimate.confidence.${confidence}`)} />}
    </Section>
  );
}
