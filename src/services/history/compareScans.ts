import { requireNetwork } from '@/db/networkRepository';
import { selectScanObservations } from '@/db/observationRepository';
import { requireScan } from '@/db/scanRepository';
import { diffScans, type ScanSnapshot } from '@/domain/changes/diffScans';
import { type DeviceLookup, loadDeviceLookup } from '@/services/devices/loadDeviceLookup';
import type { Observation, Scan } from '@/types/scan';
import type { ScanComparison } from '@/types/scanViews';
import type { Services } from '@/types/services';

function buildSnapshot(
  scan: Scan,
  observations: Observation[],
  getDevice: DeviceLookup,
): ScanSnapshot {
  return {
    startedAt: scan.observedAt,
    isCompleted: scan.status === 'completed',
    entries: observations.map((observation) => {
      const { id, firstSeen } = getDevice(observation.deviceId);
      return { ...observation, deviceId: id, firstSeen };
    }),
  };
}

/** The earlier scan becomes `before`, in whichever order the ids are given. */
export function compareScans(
  { database }: Pick<Services, 'database'>,
  { beforeScanId, afterScanId }: { beforeScanId: string; afterScanId: string },
): Promise<ScanComparison> {
  return database.withConnection(async (sql) => {
    const first = await requireScan(sql, beforeScanId);
    const second = await requireScan(sql, afterScanId);
    if (first.networkId !== second.networkId) {
      throw new RangeError(
        `beforeScanId ${beforeScanId} and afterScanId ${afterScanId} must belong to one network`,
      );
    }
    const [before, after] =
      first.observedAt < second.observedAt ? [first, second] : [second, first];

    const earlier = await selectScanObservations(sql, before.id);
    const later = await selectScanObservations(sql, after.id);
    const network = await requireNetwork(sql, after.networkId);
    const getDevice = await loadDeviceLookup(sql, network, [...earlier, ...later]);
    const changes = diffScans(
      buildSnapshot(before, earlier, getDevice),
      buildSnapshot(after, later, getDevice),
    ).map((change) => ({ ...change, device: getDevice(change.deviceId) }));
    return { before, after, changes };
  });
}
