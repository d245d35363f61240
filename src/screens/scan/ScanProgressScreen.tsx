import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveHostList } from '@/components/scan/LiveHostList';
import { ScanNotSavedState } from '@/components/scan/ScanNotSavedState';
import type { ButtonProps } from '@/components/shared/Button';
import { ButtonGroup } from '@/components/shared/ButtonGroup';
import { Screen } from '@/components/shared/Screen';
import { formatNetworkName } from '@/i18n/networkText';
import { createTabAction } from '@/navigation/createTabAction';
import type { RootScreenProps } from '@/navigation/types';
import { useFindCurrentNetworkQuery } from '@/store/api/networksApi';
import { useSaveEarlyResultsMutation } from '@/store/api/scansApi';
import { useGetWifiInfoQuery } from '@/store/api/systemApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { cancelScan } from '@/store/slices/scanSlice';

export function ScanProgressScreen({ navigation }: RootScreenProps<'ScanProgress'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { data: wifi } = useGetWifiInfoQuery();
  const { data: network } = useFindCurrentNetworkQuery();
  const outcome = useAppSelector((state) => state.scan.outcome);
  const isCancelling = useAppSelector((state) => state.scan.isCancelling);
  const hasResults = useAppSelector((state) => state.scan.progress?.areRespondersComplete ?? false);
  const [saveEarlyResults, earlyResults] = useSaveEarlyResultsMutation();
  const scanId = outcome?.kind === 'saved' ? outcome.scanId : earlyResults.data;
  const notStartedReason = outcome?.kind === 'notStarted' ? outcome.reason : null;
  const failure = outcome?.kind === 'error' ? 'error' : notStartedReason;

  useEffect(() => {
    if (scanId) navigation.dispatch(createTabAction('HomeTab', 'ScanResult', { scanId }));
  }, [navigation, scanId]);

  useEffect(() => {
    if (failure === 'accessLocked') navigation.replace('Plan');
  }, [navigation, failure]);

  if (failure) {
    return (
      <Screen title={t('scan.progress.idleTitle')} navigationIcon="close">
        {failure !== 'accessLocked' && <ScanNotSavedState reason={failure} />}
      </Screen>
    );
  }

  const buttons: ButtonProps[] = [
    {
      label: t('common.cancel'),
      variant: 'outlined',
      isLoading: isCancelling,
      onPress: () => dispatch(cancelScan()),
    },
  ];
  if (hasResults && !isCancelling) {
    buttons.push({
      label: t('scan.progress.viewResults'),
      isLoading: earlyResults.isLoading,
      onPress: saveEarlyResults,
    });
  }
  const networkName = formatNetworkName({ customName: network?.customName, ssid: wifi?.ssid });

  return (
    <Screen
      title={t('scan.progress.title', { network: networkName })}
      navigationIcon="none"
      footer={<ButtonGroup buttons={buttons} />}
    >
      <LiveHostList gatewayIp={wifi?.gatewayIp ?? null} areCluesComplete={hasResults} />
    </Screen>
  );
}
