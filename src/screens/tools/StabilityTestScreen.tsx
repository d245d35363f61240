import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/shared/Notice';
import { InternetTestLayout } from '@/components/tools/InternetTestLayout';
import { StabilityReport } from '@/components/tools/StabilityReport';
import { STABILITY_PING_COUNT } from '@/config/tools';
import { useOpenSystemSettingsMutation } from '@/store/api/permissionsApi';
import { useAppSelector } from '@/store/hooks';

export function StabilityTestScreen() {
  const { t } = useTranslation();
  const [openSystemSettings] = useOpenSystemSettingsMutation();
  const { isRunning, progress, outcome } = useAppSelector((state) => state.internetTest.stability);
  const result = outcome?.kind === 'saved' ? outcome.result : null;
  const stability = result?.kind === 'stability' ? result.payload : (progress ?? undefined);
  const pingCount = STABILITY_PING_COUNT;
  const pingNumber = progress?.samples ?? 0;

  return (
    <InternetTestLayout
      kind="stability"
      introduction={t('tools.stability.introduction', { pingCount })}
      progress={{
        label: progress
          ? t('tools.stability.progress', { pingNumber, pingCount })
          : t('tools.stability.connecting'),
        fraction: pingNumber / pingCount,
      }}
    >
      <StabilityReport stability={stability} isRunning={isRunning} />
      {!isRunning && stability?.gateway === 'permissionDenied' && (
        <Notice
          tone="info"
          icon="lan-disconnect"
          title={t('tools.stability.permission.title')}
          message={t('tools.stability.permission.message')}
          buttons={[
            { variant: 'outlined', label: t('common.openSettings'), onPress: openSystemSettings },
          ]}
        />
      )}
    </InternetTestLayout>
  );
}
