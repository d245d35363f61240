import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { useAppSelector } from '@/store/hooks';

export function ScanProgressBar() {
  const { t } = useTranslation();
  const hostsProbed = useAppSelector((state) => state.scan.progress?.hostsProbed ?? 0);
  const hostsTotal = useAppSelector((state) => state.scan.progress?.hostsTotal ?? 0);

  return (
    <>
      <ProgressBar
        label={t('scan.progress.label')}
        fraction={hostsTotal > 0 ? hostsProbed / hostsTotal : 0}
      />
      <AppText variant="caption" color="secondaryText">
        {hostsTotal > 0
          ? t('scan.progress.addresses', { hostsProbed, hostsTotal })
          : t('scan.progress.starting')}
      </AppText>
    </>
  );
}
