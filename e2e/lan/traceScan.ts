// Runs one instrumented scan in the phone's namespace and prints a `ScanTrace` as JSON.
import type { ProbeProgress } from '@/types/probe';
import type { Observation, ScanStatus } from '@/types/scan';
import { getScanResult } from '@/services/scan/getScanResult';
import { createNodeTransports } from '@dev/node/createNodeTransports';
import { createScanServices } from '@dev/scan/createScanServices';
import { runManualScan } from '@dev/scan/runManualScan';

import { applyIosLimits } from './applyIosLimits';
import { HOSTS, PHONE_IP } from './expectedHosts';
import { countOpenSockets, trackPeakConnectionCount } from './socketCounters';

export interface TraceOptions {
  hasIosLimits?: boolean;
  /** Cancels the scan when this many hosts have been reported. */
  cancelAtHostCount?: number;
}

export interface ProgressSample {
  elapsedMs: number;
  hostCount: number;
  areRespondersComplete: boolean;
}

/** Hosts and host counts exclude the phone. */
export interface ScanTrace {
  status: ScanStatus;
  /** Until the scan is saved. */
  durationMs: number;
  hosts: Observation[];
  progressSamples: ProgressSample[];
  /** The state at the moment of cancellation. */
  cancellation: { elapsedMs: number; openSocketCount: number } | null;
  peakConnectionCount: number;
  /** When the scan is saved. */
  openSocketCount: number;
}

const SCAN_ARGUMENTS = {
  localIp: PHONE_IP,
  prefixLength: 24,
  gatewayIp: HOSTS.gateway.ip,
  databasePath: ':memory:',
};

async function traceScan({
  hasIosLimits,
  cancelAtHostCount = Infinity,
}: TraceOptions): Promise<ScanTrace> {
  const transports = createNodeTransports(PHONE_IP);
  const services = createScanServices(
    SCAN_ARGUMENTS,
    hasIosLimits ? applyIosLimits(transports) : transports,
  );
  const getPeakConnectionCount = trackPeakConnectionCount();
  const controller = new AbortController();
  const progressSamples: ProgressSample[] = [];
  let cancellation: ScanTrace['cancellation'] = null;
  const startTime = performance.now();

  function recordProgress({ hosts, areRespondersComplete }: ProbeProgress): void {
    const elapsedMs = performance.now() - startTime;
    const hostCount = hosts.filter(({ ip }) => ip !== PHONE_IP).length;
    progressSamples.push({ elapsedMs, hostCount, areRespondersComplete });
    if (hostCount >= cancelAtHostCount && cancellation === null) {
      cancellation = { elapsedMs, openSocketCount: countOpenSockets() };
      controller.abort();
    }
  }

  const scanId = await runManualScan(services, {
    signal: controller.signal,
    onProgress: recordProgress,
  });
  const durationMs = performance.now() - startTime;
  const openSocketCount = countOpenSockets();
  const { scan, entries } = await getScanResult(services, scanId);
  return {
    status: scan.status,
    durationMs,
    hosts: entries
      .flatMap(({ observation }) => observation ?? [])
      .filter(({ ip }) => ip !== PHONE_IP),
    progressSamples,
    cancellation,
    peakConnectionCount: getPeakConnectionCount(),
    openSocketCount,
  };
}

const options = JSON.parse(process.argv[2] ?? '{}') as TraceOptions;
void traceScan(options).then((trace) => console.log(JSON.stringify(trace)));
