import type { AccessServices } from '@/services/entitlement/access';
import type { Services } from '@/types/services';
import type { ToolMeasurement, ToolResult } from '@/types/toolResult';

import { getInternetConnection } from './connection';
import { saveToolResult } from './toolResults';

export type Snapshot = Extract<ToolMeasurement, { kind: 'wifiInfo' | 'channels' }>;

export async function saveSnapshot(
  services: AccessServices & Pick<Services, 'clock' | 'createId' | 'database' | 'wifi'>,
  snapshot: Snapshot,
): Promise<ToolResult> {
  const connection = await getInternetConnection(services);
  // A snapshot describes the joined Wi-Fi, also when internet traffic takes another route.
  const wifiInfo = await services.wifi.getWifiInfo();
  return saveToolResult(
    services,
    snapshot,
    wifiInfo ? { connectionType: 'wifi', wifiInfo } : connection,
  );
}
