import type { DeviceSummary } from '@/types/deviceViews';
import type { Estimate } from '@/types/identification';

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

/** What the device is, in words that match the confidence. Null if it would repeat the name. */
export function describeDevice(device: NameFields & Estimate): string | null {
  const { deviceType, confidence, maker, model } = device;
  const name = formatDeviceName(device);
  if (model && model !== name) return model;
  if (device.isThisPhone) return device.customName ? i18n.t('device.thisPhone') : null;
  if (deviceType === 'unknown') return maker;

  const kind = i18n.t(`device.typeWithArticle.${deviceType}`);
  if (confidence === 'low') return i18n.t('device.possibleType', { kind });
  if (confidence === 'medium') return i18n.t('device.likelyType', { kind });
  const typeName = i18n.t(`device.type.${deviceType}`);
  return typeName === name ? maker : typeName;
}

/** "last seen name" if the displayed name is one that the device no longer reports. */
export function formatHistoricalLabel(
  device: NameFields & Pick<DeviceSummary, 'nameIsHistorical'>,
): string | null {
  const isNameDisplayed = !device.customName && !device.isThisPhone;
  return isNameDisplayed && device.nameIsHistorical ? i18n.t('device.lastSeenName') : null;
}
