import { useTranslation } from 'react-i18next';

import { Footnote } from '@/components/shared/Footnote';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { Section } from '@/components/shared/Section';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { DeviceDetail } from '@/types/deviceViews';

import { DEVICE_TYPE_ICONS } from './deviceIcons';
import { EvidenceRow } from './EvidenceRow';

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
    onPress: () => navigation.navigate('DeviceClues', { deviceId }),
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
