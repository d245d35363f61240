import { delay } from 'es-toolkit';

import { PROGRESS_INTERVAL_MS } from '@/config/scan';
import type {
  DiscoveredHost,
  IdentityRequest,
  ProbeProgress,
  ProbeRequest,
  ProbeResult,
  ScanProbe,
} from '@/types/probe';

import { buildHost } from './buildHost';

const HOSTS_TOTAL = 254;

/** The fraction of a scan after which every host has responded and has its clues. */
const RESPONDERS_COMPLETE_FRACTION = 0.8;

/** Hosts respond in list order, and the latest responder has no clues yet. */
function buildProgress(hosts: DiscoveredHost[], fraction: number): ProbeProgress {
  const areRespondersComplete = fraction >= RESPONDERS_COMPLETE_FRACTION;
  const responderCount = Math.ceil((hosts.length * fraction) / RESPONDERS_COMPLETE_FRACTION);
  const responders = hosts
    .slice(0, responderCount)
    .map((host, index) =>
      areRespondersComplete || index < responderCount - 1 ? host : { ...host, clues: [] },
    );
  const hostsProbed = Math.round(HOSTS_TOTAL * fraction);
  return { hostsProbed, hostsTotal: HOSTS_TOTAL, hosts: responders, areRespondersComplete };
}

/** Reports the scripted `hosts` and the phone itself. It opens no socket. */
export class FakeScanProbe implements ScanProbe {
  durationMs = 0;
  scanCount = 0;
  readonly identifiedAddresses: string[] = [];
  private pauseFraction: number | null = null;
  private resolvePause: (() => void) | null = null;
  private onPause: (() => void) | null = null;

  constructor(public hosts: DiscoveredHost[] = []) {}

  /** Holds the next scan at `fraction` of its range until `resumeScan` or an abort. */
  pauseNextScan(fraction = 0.5): void {
    this.pauseFraction = fraction;
  }

  /** Resolves when a scan reaches the fraction given to `pauseNextScan`. */
  waitForPause(): Promise<void> {
    return new Promise((resolve) => {
      this.onPause = resolve;
    });
  }

  resumeScan(): void {
    this.resolvePause?.();
  }

  async scanNetwork({ wifi, signal, onProgress }: ProbeRequest): Promise<ProbeResult> {
    this.scanCount += 1;
    const phone = buildHost({
      ip: wifi.ip,
      responseMethod: 'self',
      rttMs: null,
      otherPortState: 'inconclusive',
    });
    const hosts = [phone, ...this.hosts];
    let progress = buildProgress(hosts, 0);

    for (const fraction of this.listFractions()) {
      if (signal.aborted) break;
      progress = buildProgress(hosts, fraction);
      const pause = fraction === this.pauseFraction ? this.waitForResume(signal) : null;
      onProgress(progress);
      if (fraction < 1) await (pause ?? delay(PROGRESS_INTERVAL_MS));
    }

    const { hostsProbed, hostsTotal } = progress;
    return { hostsProbed, hostsTotal, hosts: progress.hosts, interceptedPorts: [] };
  }

  async identifyHosts({ addresses }: IdentityRequest): Promise<DiscoveredHost[]> {
    this.identifiedAddresses.push(...addresses);
    return this.hosts.filter((host) => addresses.includes(host.ip));
  }

  private listFractions(): number[] {
    if (this.pauseFraction !== null) return [this.pauseFraction, 1];
    const stepCount = Math.max(1, Math.round(this.durationMs / PROGRESS_INTERVAL_MS));
    return Array.from({ length: stepCount }, (_, index) => (index + 1) / stepCount);
  }

  private waitForResume(signal: AbortSignal): Promise<void> {
    this.pauseFraction = null;
    this.onPause?.();
    return new Promise((resolve) => {
      this.resolvePause = resolve;
      signal.addEventListener('abort', () => resolve());
    });
  }
}
