import { compact, pick } from 'es-toolkit';

import { listPortsInState } from '@/domain/network/listPortsInState';
import { getDeviceDetail } from '@/services/devices/getDeviceDetail';
import { getScanResult } from '@/services/scan/getScanResult';
import { getSecurityChecks } from '@/services/security/getSecurityChecks';
import type { Observation } from '@/types/scan';

import type { ScanCommandServices } from './createScanServices';

async function buildDeviceReport(services: ScanCommandServices, observation: Observation) {
  const device = await getDeviceDetail(services, observation.deviceId);
  return {
    id: device.id,
    ip: observation.ip,
    name: device.lastKnownName,
    ...pick(device, [
      'nameIsHistorical',
      'macAddress',
      'deviceType',
      'model',
      'identityUnconfirmed',
      'isThisPhone',
    ]),
    openPorts: listPortsInState(observation.ports, 'open'),
    clues: device.clues.map((clue) => pick(clue, ['source', 'serviceType', 'kind', 'value'])),
  };
}

/** Reads a saved scan through the queries that the screens use. */
export async function buildScanReport(services: ScanCommandServices, scanId: string) {
  const { scan, entries, changes } = await getScanResult(services, scanId);
  const { checks } = await getSecurityChecks(services, scanId);
  const observations = compact(entries.map(({ observation }) => observation));
  return {
    scan: {
      ...pick(scan, ['status', 'failureReason', 'hostsProbed', 'hostsTotal', 'score']),
      startedAt: new Date(scan.startedAt).toISOString(),
      endedAt: scan.endedAt === null ? null : new Date(scan.endedAt).toISOString(),
    },
    devices: await Promise.all(
      observations.map((observation) => buildDeviceReport(services, observation)),
    ),
    changes: changes.map((change) => pick(change, ['kind', 'deviceId', 'before', 'after'])),
    checks: checks.map((check) => ({
      deviceId: check.host?.device.id ?? null,
      ...pick(check, ['ruleId', 'outcome', 'weight']),
    })),
    notifications: services.notifier.scheduledBatches.map(({ deviceIds }) => ({ deviceIds })),
  };
}

export type ScanReport = Awaited<ReturnType<typeof buildScanReport>>;
