import { useTranslation } from 'react-i18next';

import { EvidenceRow } from '@/components/device/EvidenceRow';
import { Footnote } from '@/components/shared/Footnote';
import { RowGroup } from '@/components/shared/RowGroup';
import { Section } from '@/components/shared/Section';
import { useGetDeviceDetailQuery } from '@/store/api/devicesApi';

export function ReviewClues({ deviceId }: { deviceId: string }) {
  const { t } = useTranslation();
  const evidence = useGetDeviceDetailQuery(deviceId).currentData?.identification.evidence;
  if (!evidence) return null;

  return (
    <>
      {evidence.length > 0 && (
        <Section title={t('clues.title')}>
          <RowGroup>
            {evidence.map((entry, index) => (
              <EvidenceRow key={index} evidence={entry} />
            ))}
          </RowGroup>
        </Section>
      )}
      <Footnote text={t('inventory.review.tip')} />
    </>
  );
}
