import { deleteNetworkRow } from '@/db/networkRepository';
import { selectScan } from '@/db/scanRepository';
import { getActiveScan } from '@/services/scan/activeScan';
import { cancelActiveScan } from '@/services/scan/cancelActiveScan';
import type { Services } from '@/types/services';

/** Deletes the network with its devices and scans. */
export async function deleteNetwork(
  services: Pick<Services, 'database'>,
  networkId: string,
): Promise<void> {
  const { database } = services;
  const activeScan = getActiveScan(services);
  const runningScan =
    activeScan && (await database.withConnection((sql) => selectScan(sql, activeScan.scanId)));
  // A running scan would store the network again when it ends.
  if (runningScan?.networkId === networkId) await cancelActiveScan(services);
  await database.withTransaction((sql) => deleteNetworkRow(sql, networkId));
}
