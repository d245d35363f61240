import { HOUR_MS } from '@/config/time';
import { getMonitoringStatus } from '@/services/monitoring/getMonitoringStatus';
import { runBackgroundTask } from '@/services/monitoring/runBackgroundTask';
import { startMonitoring } from '@/services/monitoring/startMonitoring';
import type { DiscoveredHost } from '@/types/probe';
import { withoutLocationAccess } from '@dev/fakes/withoutLocationAccess';

import { createTestServices, type TestServices } from './createTestServices';
import { recordScan } from './recordScan';
import { GATEWAY, PRINTER, TV } from './testHosts';

export const HOME_HOSTS = [GATEWAY, PRINTER, TV];

/** Creates services with one scan of `HOME_HOSTS`, whose network is monitored. */
export async function createMonitoredServices(): Promise<TestServices> {
  const services = createTestServices();
  await recordScan(services, HOME_HOSTS);
  await startMonitoring(services);
  return services;
}

/** Advances the clock by an hour and runs the task without SSID and BSSID while `hosts` respond. */
export async function recordBackgroundRun(
  services: TestServices,
  hosts: DiscoveredHost[],
  signal = new AbortController().signal,
) {
  services.clock.advanceTime(HOUR_MS);
  services.scanProbe.hosts = hosts;
  await withoutLocationAccess(services, () => runBackgroundTask(services, signal));
  const { lastRun, lastRunScan } = await getMonitoringStatus(services);
  return { outcome: lastRun?.outcome, scan: lastRunScan };
}

/** Starts a background run and holds its scan after all `hosts` have responded. */
export async function startPausedRun(
  services: TestServices,
  hosts: DiscoveredHost[],
  signal?: AbortSignal,
) {
  services.scanProbe.pauseNextScan(0.9);
  const result = recordBackgroundRun(services, hosts, signal);
  await services.scanProbe.waitForPause();
  return { result };
}
