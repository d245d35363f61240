import { useTranslation } from 'react-i18next';

import { InternetTestLayout } from '@/components/tools/InternetTestLayout';
import { SpeedReport } from '@/components/tools/SpeedReport';
import { useAppSelector } from '@/store/hooks';

export function SpeedTestScreen() {
  const { t } = useTranslation();
  const { progress, outcome } = useAppSelector((state) => state.internetTest.speed);
  const result = outcome?.kind === 'saved' ? outcome.result : null;

  return (
    <InternetTestLayout
      kind="speed"
      introduction={t('tools.speed.introduction')}
      progress={{
        label: t(`tools.speed.phase.${progress?.phase ?? 'latency'}`),
        fraction: progress?.fraction ?? 0,
      }}
    >
      <SpeedReport speed={result?.kind === 'speed' ? result.payload : (progress ?? {})} />
    </InternetTestLayout>
  );
}
