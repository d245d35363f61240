import { selectNetworkChecks } from '@/db/checkRepository';
import { evaluateDeviceChecks } from '@/domain/security/evaluateChecks';
import { sortChecks } from '@/domain/security/sortChecks';
import type { SqlExecutor } from '@/types/database';
import type { Device } from '@/types/device';
import type { CheckResult } from '@/types/security';

/**
 * Evaluates the ports of the inventory record, so a partial or deleted scan hides no finding.
 * The gateway also gets the network's checks from the scan that last observed it.
 */
export async function listDeviceChecks(sql: SqlExecutor, device: Device): Promise<CheckResult[]> {
  if (device.isThisPhone) return [];
  const networkChecks = device.isGateway ? await selectNetworkChecks(sql, device.lastSeen) : [];
  return sortChecks([...networkChecks, ...evaluateDeviceChecks(device)]);
}
