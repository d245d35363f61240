import { useTranslation } from 'react-i18next';

import { Card } from '@/components/shared/Card';
import { Footnote } from '@/components/shared/Footnote';
import type { StabilityPayload } from '@/types/toolResult';

import { StabilityMeasurements } from './StabilityMeasurements';
import { StabilityVerdictNotice } from './StabilityVerdictNotice';

interface StabilityReportProps {
  stability: StabilityPayload | undefined;
  isRunning?: boolean;
}

export function StabilityReport({ stability, isRunning }: StabilityReportProps) {
  const { t } = useTranslation();
  return (
    <>
      {stability && !isRunning && <StabilityVerdictNotice stability={stability} />}
      <Card>
        <StabilityMeasurements stability={stability} />
      </Card>
      <Footnote text={t('tools.stability.footnote')} />
    </>
  );
}
