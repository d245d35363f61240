import { sortBy } from 'es-toolkit';

import { selectNetworkChecks, selectObservationChecks } from '@/db/checkRepository';
import { requireNetwork } from '@/db/networkRepository';
import { requireScan } from '@/db/scanRepository';
import { convertIpToNumber } from '@/domain/network/ipAddress';
import { sortChecks } from '@/domain/security/sortChecks';
import { loadDeviceLookup } from '@/services/devices/loadDeviceLookup';
import type { CheckEntry, SecurityChecks } from '@/types/securityViews';
import type { Services } from '@/types/services';

/** Reads the results that the scan stored. No rule is evaluated again. */
export function getSecurityChecks(
  { database }: Pick<Services, 'database'>,
  scanId: string,
): Promise<SecurityChecks> {
  return database.withConnection(async (sql) => {
    const scan = await requireScan(sql, scanId);
    const network = await requireNetwork(sql, scan.networkId);
    const networkChecks = await selectNetworkChecks(sql, scan.observedAt);
    const observations = await selectObservationChecks(sql, scanId);
    const getDevice = await loadDeviceLookup(sql, network, observations);

    const deviceEntries = sortBy(observations, [({ ip }) => convertIpToNumber(ip)]).flatMap(
      ({ deviceId, ip, checks }) => {
        const host = { device: getDevice(deviceId), ip };
        return checks.map((check): CheckEntry => ({ ...check, host }));
      },
    );
    const networkEntries = networkChecks.map((check): CheckEntry => ({ ...check, host: null }));
    const checks = sortChecks([...networkEntries, ...deviceEntries]);
    const gateway = observations
      .filter(({ ip }) => ip === scan.gatewayIp)
      .map(({ deviceId }) => getDevice(deviceId))
      .find(({ deleted }) => !deleted);
    return { scan, checks, gatewayDeviceId: gateway?.id ?? null };
  });
}
