import { pick } from 'es-toolkit';

import { type AccessServices, requireAccess } from '@/services/entitlement/access';
import type { Services } from '@/types/services';
import type { WifiDetails } from '@/types/toolResult';

import { hasLocationAccess } from './hasLocationAccess';

/** Returns null without Wi-Fi. */
export async function getWifiDetails(
  services: AccessServices & Pick<Services, 'permissions' | 'wifi'>,
): Promise<WifiDetails | null> {
  await requireAccess(services);
  const wifiInfo = await services.wifi.getWifiInfo();
  if (wifiInfo === null) return null;
  return {
    ...pick(wifiInfo, ['ssid', 'bssid', 'rssiDbm', 'frequencyMhz', 'linkSpeedMbps']),
    hasLocationAccess: await hasLocationAccess(services),
  };
}
