import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { useStartScan } from '@/hooks/useStartScan';
import type { StartBlocker } from '@/types/monitoring';

export function StartBlockerNotice({ blocker }: { blocker: StartBlocker }) {
  const { t } = useTranslation();
  const startScan = useStartScan();
  const hasWifi = blocker !== 'noWifi';
  const scanButton: ButtonProps = { label: t('scan.start'), icon: 'radar', onPress: startScan };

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
