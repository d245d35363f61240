import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Button, type ButtonProps } from '@/components/shared/Button';
import { useStartScan } from '@/hooks/useStartScan';
import { useGetWifiInfoQuery } from '@/store/api/systemApi';
import { useAppSelector } from '@/store/hooks';

/** Disabled without Wi-Fi. The reason appears under it, except in Home's header, which states it. */
export function ScanButton({ variant }: Pick<ButtonProps, 'variant'>) {
  const { t } = useTranslation();
  const startScan = useStartScan();
  const isRunning = useAppSelector((state) => state.scan.isRunning);
  const isOffline = useGetWifiInfoQuery().data === null;

  return (
    <>
      <Button
        variant={variant}
        icon="radar"
        label={t(isRunning ? 'scan.showProgress' : 'scan.start')}
        isDisabled={isOffline}
        onPress={startScan}
      />
      {isOffline && variant !== 'header' && (
        <AppText variant="caption" color="secondaryText" isCentered>
          {t('home.noWifi')}
        </AppText>
      )}
    </>
  );
}
