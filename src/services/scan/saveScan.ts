import { uniqBy } from 'es-toolkit';

import { selectNetworkDevices } from '@/db/deviceRepository';
import { requireNetwork, selectNetworks, upsertNetwork } from '@/db/networkRepository';
import { selectScanObservations } from '@/db/observationRepository';
import { selectScan } from '@/db/scanRepository';
import { upsertScan } from '@/db/upsertScan';
import { updateNetwork } from '@/domain/inventory/updateNetwork';
import { evaluateDeviceChecks, evaluateNetworkChecks } from '@/domain/security/evaluateChecks';
import { RULES_VERSION } from '@/domain/security/rulesVersion';
import { summarizeChecks } from '@/domain/security/summarizeChecks';
import {
  findMatchingNetwork,
  type NetworkInventory,
} from '@/services/networks/findMatchingNetwork';
import type { SqlExecutor } from '@/types/database';
import type { Network } from '@/types/network';
import type { Scan } from '@/types/scan';
import type { CheckResult } from '@/types/security';
import type { Services } from '@/types/services';

import { listScanHints } from './listScanHints';
import type { ProbeReport } from './ProbeRun';
import { saveHosts } from './saveHosts';

/** The inventory rules order observations by time, so it must increase whatever the clock does. */
async function calculateObservedAt(sql: SqlExecutor, startedAt: number): Promise<number> {
  const [latestNetwork] = await selectNetworks(sql);
  return latestNetwork ? Math.max(startedAt, latestNetwork.lastSeen + 1) : startedAt;
}

async function loadInventory(sql: SqlExecutor, networkId: string): Promise<NetworkInventory> {
  const network = await requireNetwork(sql, networkId);
  return { network, devices: await selectNetworkDevices(sql, networkId) };
}

function buildNetwork(
  known: Network | null,
  report: ProbeReport,
  { observedAt, createId }: { observedAt: number; createId: () => string },
): Network {
  const isCompleted = report.status === 'completed';
  // A partial scan can match `known` on little evidence, and a stored BSSID would make that final.
  const wifi = known && !isCompleted ? { ...report.wifi, ssid: null, bssid: null } : report.wifi;
  const network = updateNetwork({ network: known, wifi, observedAt, createId });
  if (!isCompleted) return network;
  const firstCompletedScanAt = network.firstCompletedScanAt ?? observedAt;
  return { ...network, firstCompletedScanAt, lastCompletedScanAt: observedAt };
}

function buildScan(
  { startedAt, trigger, status, failureReason, hostsProbed, hostsTotal }: ProbeReport,
  { id: networkId, subnetCidr, gatewayIp }: Network,
  checks: CheckResult[],
  fields: Pick<Scan, 'id' | 'observedAt' | 'endedAt' | 'hints' | 'observationCount'>,
): Scan {
  const reportFields = { startedAt, trigger, status, failureReason, hostsProbed, hostsTotal };
  return {
    ...fields,
    ...reportFields,
    ...summarizeChecks(checks),
    networkId,
    subnetCidr,
    gatewayIp,
    rulesVersion: RULES_VERSION,
  };
}

/** Stores `report` in one transaction. A `running` scan with `scanId` is continued. */
export function saveScan(
  { database, clock, createId }: Pick<Services, 'database' | 'clock' | 'createId'>,
  scanId: string,
  report: ProbeReport,
): Promise<void> {
  const { wifi, hosts, startedAt, status } = report;
  return database.withTransaction(async (sql) => {
    const storedScan = await selectScan(sql, scanId);
    // Early results that were requested as the scan ended can arrive after the final ones.
    if (storedScan && storedScan.status !== 'running') return;

    const observedAt = storedScan?.observedAt ?? (await calculateObservedAt(sql, startedAt));
    const known = storedScan
      ? await loadInventory(sql, storedScan.networkId)
      : await findMatchingNetwork(sql, wifi, hosts);
    const devices = known?.devices ?? [];
    const network = buildNetwork(known?.network ?? null, report, { observedAt, createId });
    const savedObservations = await selectScanObservations(sql, scanId);
    // An observation of the early results stays as it is, so the score uses it and not its host.
    const scoredHosts = uniqBy([...savedObservations, ...hosts], ({ ip }) => ip);
    const networkChecks = evaluateNetworkChecks(report);
    const checks = [...networkChecks, ...scoredHosts.flatMap(evaluateDeviceChecks)];
    const scan = buildScan(report, network, checks, {
      id: scanId,
      observationCount: scoredHosts.length,
      observedAt,
      endedAt: status === 'running' ? null : Math.max(startedAt, clock.getTime()),
      hints: listScanHints(report, devices),
    });

    await upsertNetwork(sql, network);
    await upsertScan(sql, scan, networkChecks);
    await saveHosts(sql, { scan, network, devices, hosts, savedObservations, createId });
  });
}
