import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/shared/Notice';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConfirmation } from '@/hooks/useConfirmation';
import { formatDeviceName } from '@/i18n/deviceText';
import { useConfirmIdentityMutation, useSplitIdentityMutation } from '@/store/api/devicesApi';
import type { MatchMethod } from '@/types/device';
import type { DeviceDetail } from '@/types/deviceViews';

const REASONS: Partial<Record<MatchMethod, 'ip' | 'name'>> = {
  ip: 'ip',
  hostname: 'name',
  ipAndHostname: 'name',
};

/** Asks the user to confirm or split an unconfirmed match. */
export function IdentityNotice({ device }: { device: DeviceDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const [confirmIdentity] = useConfirmIdentityMutation();
  const [splitIdentity] = useSplitIdentityMutation();

  async function splitDevice() {
    const isConfirmed = await requestConfirmation({
      title: t('detail.identity.splitTitle'),
      message: t('detail.identity.splitMessage', { name: formatDeviceName(device), ip: device.ip }),
      confirmLabel: t('detail.identity.splitConfirm'),
    });
    if (!isConfirmed) return;

    const { data: newDeviceId } = await splitIdentity(device.id);
    if (newDeviceId) navigation.replace('DeviceDetail', { deviceId: newDeviceId });
  }

  return (
    <Notice
      tone="warning"
      icon="help-circle-outline"
      title={t('device.unconfirmedIdentity')}
      message={t(`detail.identity.${REASONS[device.matchMethod] ?? 'earlier'}`)}
      buttons={[
        { label: t('detail.identity.confirm'), onPress: () => confirmIdentity(device.id) },
        { label: t('detail.identity.split'), variant: 'outlined', onPress: splitDevice },
      ]}
    />
  );
}
