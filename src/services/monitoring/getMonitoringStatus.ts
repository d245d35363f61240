import { selectNetworkDevices } from '@/db/deviceRepository';
import { selectNetworks } from '@/db/networkRepository';
import { selectScan } from '@/db/scanRepository';
import { isRecognizable } from '@/domain/monitoring/confirmNetwork';
import { hasAccess } from '@/services/entitlement/access';
import { getSettings } from '@/services/settings/settings';
import type { SqlExecutor } from '@/types/database';
import type { MonitoringNetwork, MonitoringStatus } from '@/types/monitoring';
import type { Services } from '@/types/services';

import { findStartBlocker } from './startMonitoring';

async function listMonitoringNetworks(sql: SqlExecutor): Promise<MonitoringNetwork[]> {
  const networks: MonitoringNetwork[] = [];
  for (const network of await selectNetworks(sql)) {
    const devices = await selectNetworkDevices(sql, network.id);
    networks.push({ ...network, isRecognizable: isRecognizable({ network, devices }) });
  }
  return networks;
}

export async function getMonitoringStatus(services: Services): Promise<MonitoringStatus> {
  const { database } = services;
  const { monitoringEnabled, intervalHours, lastBackgroundRun } = await getSettings(services);
  const outcome = lastBackgroundRun?.outcome;
  return {
    isEnabled: monitoringEnabled,
    intervalHours,
    isAccessLocked: !(await hasAccess(services)),
    startBlocker: await findStartBlocker(services),
    networks: await database.withConnection(listMonitoringNetworks),
    lastRun: lastBackgroundRun,
    lastRunScan:
      outcome?.kind === 'saved'
        ? await database.withConnection((sql) => selectScan(sql, outcome.scanId))
        : null,
  };
}
