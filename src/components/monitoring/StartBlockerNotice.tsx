import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { startScan } from '@/store/slices/scanSlice';
import type { StartBlocker } from '@/types/monitoring';

interface StartBlockerNoticeProps {
  blocker: StartBlocker;
  onScanSaved: () => void;
}

export function StartBlockerNotice({ blocker, onScanSaved }: StartBlockerNoticeProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isScanning = useAppSelector((state) => state.scan.isRunning);
  const hasWifi = blocker !== 'noWifi';

  async function runFirstScan() {
    const outcome = await dispatch(startScan())
      .unwrap()
      .catch(() => null);
    if (outcome?.kind === 'saved') onScanSaved();
    // The progress screen explains why no scan was saved.
    else navigation.navigate('ScanProgress');
  }

  const scanButton: ButtonProps = {
    label: t(isScanning ? 'monitoring.notScanned.running' : 'monitoring.notScanned.action'),
    icon: 'radar',
    isLoading: isScanning,
    onPress: runFirstScan,
  };

  return (
    <Notice
      tone="info"
      icon={hasWifi ? 'wifi' : 'wifi-off'}
      title={t(`monitoring.${blocker}.title`)}
      message={t(`monitoring.${blocker}.message`)}
      buttons={hasWifi ? [scanButton] : undefined}
    />
  );
}
