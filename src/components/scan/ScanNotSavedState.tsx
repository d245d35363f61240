import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { useStartScan } from '@/hooks/useStartScan';
import { useOpenSystemSettingsMutation } from '@/store/api/permissionsApi';

const REASON_ICONS = {
  noWifi: 'wifi-off',
  scanInProgress: 'timer-sand',
  localNetworkDenied: 'lan-disconnect',
  error: 'alert-circle-outline',
} as const;

export function ScanNotSavedState({ reason }: { reason: keyof typeof REASON_ICONS }) {
  const { t } = useTranslation();
  const startScan = useStartScan();
  const [openSystemSettings] = useOpenSystemSettingsMutation();
  const needsPermission = reason === 'localNetworkDenied';

  return (
    <ScrollContent>
      <EmptyState
        icon={REASON_ICONS[reason]}
        tone="warning"
        title={t(`scan.notStarted.${reason}.title`)}
        message={t(`scan.notStarted.${reason}.message`)}
      >
        {needsPermission && (
          <Button label={t('common.openSettings')} onPress={openSystemSettings} />
        )}
        <Button
          variant={needsPermission ? 'outlined' : 'filled'}
          label={t('common.retry')}
          onPress={startScan}
        />
      </EmptyState>
    </ScrollContent>
  );
}
