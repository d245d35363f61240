import { HOUR_MS } from '@/config/time';

import { cancelActiveScan } from '../cancelActiveScan';
import { runScan } from '../runScan';

/** Starts a scan and holds it at `fraction`. By default all `hosts` have responded by then. */
export async function startPausedScan(services, hosts, { fraction = 0.9, ...options } = {}) {
  services.clock.advanceTime(HOUR_MS);
  services.scanProbe.hosts = hosts;
  services.scanProbe.pauseNextScan(fraction);
  let outcome;
  await new Promise((onProgress) => {
    outcome = runScan(services, { trigger: 'manual', onProgress, ...options });
  });
  return { outcome };
}

export async function recordCancelledScan(services, hosts): Promise<string> {
  const { outcome } = await startPausedScan(services, hosts);
  await cancelActiveScan(services);
  return (await outcome).scanId;
}

/** Makes `hosts` respond after the last progress report of the following scans. */
export function addLateResponders({ scanProbe }, hosts) {
  const scanNetwork = scanProbe.scanNetwork.bind(scanProbe);
  scanProbe.scanNetwork = async (request) => {
    const result = await scanNetwork(request);
    return { ...result, hosts: [...result.hosts, ...hosts] };
  };
}
