import { useTranslation } from 'react-i18next';

import { OptionSheet, type SheetOption } from '@/components/shared/OptionSheet';
import { Row } from '@/components/shared/Row';
import { SwipeToDelete } from '@/components/shared/SwipeToDelete';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatTime } from '@/i18n/dateText';
import { joinDetails } from '@/i18n/joinDetails';
import { useDeleteScanMutation } from '@/store/api/scansApi';
import type { Tone } from '@/theme/colors';
import type { ScanStatus } from '@/types/scan';
import type { ScanSummary } from '@/types/scanViews';

const STATUS_TONES: Record<ScanStatus, Tone> = {
  running: 'info',
  completed: 'primary',
  cancelled: 'neutral',
  failed: 'error',
};

export function ScanHistoryRow({ scan }: { scan: ScanSummary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const menu = useDisclosure();
  const requestConfirmation = useConfirmation();
  const [deleteScan] = useDeleteScanMutation();
  const { id: scanId, networkId, newDeviceCount } = scan;
  const time = formatTime(scan.startedAt);
  const title = joinDetails(t(`scan.trigger.${scan.trigger}`), time);

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('history.delete.title'),
      message: t('history.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteScan(scanId);
  }

  const options: SheetOption[] = [
    {
      key: 'compare',
      icon: 'compare-horizontal',
      title: t('history.compare'),
      onPress: () => navigation.navigate('Changes', { networkId, afterScanId: scanId }),
    },
    {
      key: 'report',
      icon: 'share-variant',
      title: t('reports.open'),
      onPress: () => navigation.navigate('Reports', { scanId }),
    },
    {
      key: 'delete',
      icon: 'delete-outline',
      iconTone: 'error',
      title: t('history.delete.action'),
      onPress: confirmDeletion,
    },
  ];
  const summary = joinDetails(
    t(`scan.status.${scan.status}`),
    t('device.count', { count: scan.deviceCount }),
    newDeviceCount > 0 && t('scan.result.badgeCount.new', { count: newDeviceCount }),
  );

  return (
    <SwipeToDelete onDelete={confirmDeletion}>
      <Row
        icon={scan.trigger === 'manual' ? 'radar' : 'shield-sync-outline'}
        iconTone={STATUS_TONES[scan.status]}
        title={title}
        details={[summary, scan.networkName ?? t('network.unknown')]}
        action={{
          icon: 'dots-vertical',
          label: t('history.actions', { time }),
          onPress: menu.open,
        }}
        onPress={() => navigation.navigate('ScanResult', { scanId })}
      />
      {menu.isOpen && <OptionSheet title={title} disclosure={menu} options={options} />}
    </SwipeToDelete>
  );
}
