import { groupBy, sortBy, uniqBy } from 'es-toolkit';

import { selectScanEvents } from '@/db/changeEventRepository';
import { requireNetwork } from '@/db/networkRepository';
import { selectScanObservations } from '@/db/observationRepository';
import { requireScan, selectPreviousCompletedScan } from '@/db/scanRepository';
import { convertIpToNumber } from '@/domain/network/ipAddress';
import { type DeviceLookup, loadDeviceLookup } from '@/services/devices/loadDeviceLookup';
import type { Change, Observation } from '@/types/scan';
import type { ChangeEntry, ScanBadge, ScanResult, ScanResultEntry } from '@/types/scanViews';
import type { Services } from '@/types/services';

const BADGE_ORDER: (ScanBadge | null)[] = ['new', 'changed', null, 'missing'];

/** Equal for the events of merged records that are one change of their device. */
function getChangeKey({ deviceId, kind, before, after }: Change): string {
  const isPresenceChange = kind === 'added' || kind === 'missing';
  return JSON.stringify(isPresenceChange ? [deviceId, kind] : [deviceId, kind, before, after]);
}

function selectBadge(deviceChanges: Change[] = []): ScanBadge | null {
  if (deviceChanges.some(({ kind }) => kind === 'added')) return 'new';
  return deviceChanges.length > 0 ? 'changed' : null;
}

function buildEntries(
  observations: Observation[],
  changes: ChangeEntry[],
  getDevice: DeviceLookup,
): ScanResultEntry[] {
  const changesByDeviceId = groupBy(changes, ({ deviceId }) => deviceId);
  const entries = observations.map((observation): ScanResultEntry => {
    const device = getDevice(observation.deviceId);
    const badge = selectBadge(changesByDeviceId[device.id]);
    return { device, ip: observation.ip, observation, badge };
  });
  for (const { device, before } of changes.filter(({ kind }) => kind === 'missing')) {
    entries.push({ device, ip: before ?? device.ip, observation: null, badge: 'missing' });
  }
  return sortBy(entries, [
    ({ badge }) => BADGE_ORDER.indexOf(badge),
    ({ ip }) => convertIpToNumber(ip),
  ]);
}

export function getScanResult(
  { database }: Pick<Services, 'database'>,
  scanId: string,
): Promise<ScanResult> {
  return database.withConnection(async (sql) => {
    const scan = await requireScan(sql, scanId);
    const network = await requireNetwork(sql, scan.networkId);
    const observations = await selectScanObservations(sql, scanId);
    const events = uniqBy(await selectScanEvents(sql, scanId), getChangeKey);
    const getDevice = await loadDeviceLookup(sql, network, [...observations, ...events]);
    const changes = events.map((event) => ({ ...event, device: getDevice(event.deviceId) }));
    return {
      scan,
      network,
      entries: buildEntries(observations, changes, getDevice),
      changes,
      previousScan: await selectPreviousCompletedScan(sql, scan),
    };
  });
}
