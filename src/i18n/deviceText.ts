import type { DeviceSummary } from '@/types/deviceViews';

import { i18n } from './index';

type NameFields = Pick<
  DeviceSummary,
  'customName' | 'isThisPhone' | 'lastKnownName' | 'model' | 'deviceType'
>;

export function formatDeviceName(device: NameFields): string {
  if (device.customName) return device.customName;
  if (device.isThisPhone) return i18n.t('device.thisPhone');
  return device.lastKnownName ?? device.model ?? i18n.t(`device.type.${device.deviceType}`);
}
