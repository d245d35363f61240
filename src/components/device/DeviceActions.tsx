import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { OptionSheet, type SheetOption } from '@/components/shared/OptionSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConfirmation } from '@/hooks/useConfirmation';
import type { Disclosure } from '@/hooks/useDisclosure';
import { formatDeviceName } from '@/i18n/deviceText';
import { useDeleteDeviceMutation } from '@/store/api/devicesApi';
import type { DeviceSummary } from '@/types/deviceViews';

/** The buttons at the end of Device detail, and its overflow menu. */
export function DeviceActions({ device, menu }: { device: DeviceSummary; menu: Disclosure }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const [deleteDevice] = useDeleteDeviceMutation();
  const { id: deviceId, networkId } = device;

  const openGuidance = () => navigation.navigate('RouterGuidance', { deviceId });
  const openMerge = () => navigation.navigate('MergeDevice', { deviceId, networkId });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('detail.delete.title', { name: formatDeviceName(device) }),
      message: t('detail.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const { error } = await deleteDevice(deviceId);
    if (!error) navigation.goBack();
  }

  const options: SheetOption[] = [
    {
      key: 'guidance',
      icon: 'router-wireless-settings',
      title: t('guidance.title'),
      onPress: openGuidance,
    },
    {
      key: 'merge',
      icon: 'set-merge',
      title: t('detail.merge.action'),
      details: [t('detail.merge.actionDetail')],
      onPress: openMerge,
    },
    {
      key: 'delete',
      icon: 'delete-outline',
      iconTone: 'error',
      title: t('detail.delete.action'),
      onPress: confirmDeletion,
    },
  ];

  return (
    <>
      <Button
        variant="outlined"
        icon="router-wireless-settings"
        label={t('guidance.title')}
        onPress={openGuidance}
      />
      <Button variant="destructive" label={t('detail.delete.action')} onPress={confirmDeletion} />
      <OptionSheet title={formatDeviceName(device)} disclosure={menu} options={options} />
    </>
  );
}
