import type { Network } from '@/types/network';
import type { Services } from '@/types/services';

import { findMatchingNetwork } from './findMatchingNetwork';

/** Returns the stored network that the present Wi-Fi most likely is. It probes nothing. */
export async function findCurrentNetwork({
  database,
  wifi,
}: Pick<Services, 'database' | 'wifi'>): Promise<Network | null> {
  const wifiInfo = await wifi.getWifiInfo();
  if (wifiInfo === null) return null;
  const match = await database.withConnection((sql) => findMatchingNetwork(sql, wifiInfo, []));
  return match?.network ?? null;
}
