import { useTranslation } from 'react-i18next';

import { formatDeviceName } from '@/i18n/deviceText';
import { useMergeDevicesMutation } from '@/store/api/devicesApi';
import type { DeviceSummary } from '@/types/deviceViews';

import { useConfirmation } from './useConfirmation';
import { useShowMessage } from './useShowMessage';

/** The entry that the user named, or else the older one, keeps its name and review status. */
function selectPrimary(device: DeviceSummary, other: DeviceSummary): DeviceSummary {
  if (Boolean(device.customName) !== Boolean(other.customName)) {
    return device.customName ? device : other;
  }
  return device.firstSeen <= other.firstSeen ? device : other;
}

/** Returns a function that merges two entries after a confirmation, and resolves with its success. */
export function useMergeDevices() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const showMessage = useShowMessage();
  const [mergeDevices] = useMergeDevicesMutation();

  return async (device: DeviceSummary, other: DeviceSummary): Promise<boolean> => {
    const primary = selectPrimary(device, other);
    const secondary = primary === device ? other : device;
    const isConfirmed = await requestConfirmation({
      title: t('detail.merge.confirmTitle', { name: formatDeviceName(primary) }),
      message: t('detail.merge.confirmMessage', { ip: primary.ip, otherIp: secondary.ip }),
      confirmLabel: t('detail.merge.title'),
    });
    if (!isConfirmed) return false;

    const { error } = await mergeDevices({ deviceId: secondary.id, intoDeviceId: primary.id });
    if (!error) showMessage(t('detail.merge.done'));
    return !error;
  };
}
