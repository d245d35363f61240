import { useTranslation } from 'react-i18next';

import { Card } from '@/components/shared/Card';
import { Footnote } from '@/components/shared/Footnote';
import { MAX_SPEED_TEST_MEGABYTES } from '@/config/tools';
import type { SpeedProgress } from '@/types/toolViews';

import { SpeedMeasurements } from './SpeedMeasurements';

export function SpeedReport({ speed }: { speed: Partial<SpeedProgress> }) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <SpeedMeasurements speed={speed} />
      </Card>
      <Footnote text={t('tools.speed.footnote', { megabytes: MAX_SPEED_TEST_MEGABYTES })} />
    </>
  );
}
