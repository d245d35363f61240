import { type AccessServices, requireAccess } from '@/services/entitlement/access';
import type { Services } from '@/types/services';
import type { ConnectionType, WifiInfo } from '@/types/wifi';

export interface Connection {
  connectionType: ConnectionType;
  /** The Wi-Fi that is measured, or null. */
  wifiInfo: WifiInfo | null;
}

/** Describes the route to the internet. A joined Wi-Fi without internet is not part of it. */
export async function getInternetConnection(
  services: AccessServices & Pick<Services, 'wifi'>,
): Promise<Connection> {
  await requireAccess(services);
  const connectionType = await services.wifi.getConnectionType();
  const wifiInfo = await services.wifi.getWifiInfo();
  const isOverWifi =
    connectionType === 'wifi' || (connectionType === 'other' && wifiInfo?.isVpnActive);
  return { connectionType, wifiInfo: isOverWifi ? wifiInfo : null };
}
