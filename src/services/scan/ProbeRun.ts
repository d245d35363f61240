import { selectDeviceAddresses } from '@/db/deviceRepository';
import { findMatchingNetwork } from '@/services/networks/findMatchingNetwork';
import type { SqlExecutor } from '@/types/database';
import type { ProbeProgress, ProbeResult } from '@/types/probe';
import type { Scan, ScanFailureReason, ScanStatus, ScanTrigger } from '@/types/scan';
import type { Services, Unsubscribe } from '@/types/services';
import type { WifiInfo } from '@/types/wifi';

import { NetworkGuard } from './NetworkGuard';

export type ProbeServices = Pick<
  Services,
  'clock' | 'database' | 'lifecycle' | 'scanProbe' | 'system' | 'wifi'
>;

/** What a probe found and how it ended. */
export interface ProbeReport
  extends ProbeResult, Pick<Scan, 'trigger' | 'startedAt' | 'status' | 'failureReason'> {
  wifi: WifiInfo;
}

interface ProbeOptions {
  wifi: WifiInfo;
  trigger: ScanTrigger;
  abortController: AbortController;
  onProgress?: (progress: ProbeProgress) => void;
}

async function listKnownAddresses(sql: SqlExecutor, wifi: WifiInfo): Promise<string[]> {
  const match = await findMatchingNetwork(sql, wifi, []);
  return match ? selectDeviceAddresses(sql, match.network.id) : [];
}

/** Runs the probe once, and aborts it when the network changes or a manual scan is suspended. */
export class ProbeRun {
  private readonly startedAt: number;
  private readonly guard: NetworkGuard;
  private isSuspended = false;

  constructor(
    private readonly services: ProbeServices,
    private readonly options: ProbeOptions,
  ) {
    const { wifi, abortController } = options;
    this.startedAt = services.clock.getTime();
    this.guard = new NetworkGuard(services.wifi, wifi, () => abortController.abort());
  }

  async probeNetwork(): Promise<ProbeReport> {
    const { guard } = this;
    const result = await this.runProbe();
    const isAborted = this.options.abortController.signal.aborted;
    await guard.verifyNetwork();

    if (guard.failureReason !== null) {
      const { hosts = [], hostsProbed = 0 } = guard.verifiedProgress ?? {};
      return this.buildReport({ ...result, hosts, hostsProbed }, 'failed', guard.failureReason);
    }
    if (this.isSuspended) return this.buildReport(result, 'failed', 'appSuspended');
    if (isAborted) return this.buildReport(result, 'cancelled');
    if (result.hosts.every((host) => host.responseMethod === 'self')) {
      return this.buildReport(result, 'failed', 'noResponse');
    }
    return this.buildReport(result, 'completed');
  }

  /** Returns null while a host that responded still lacks ports or clues. */
  async getEarlyReport(): Promise<ProbeReport | null> {
    await this.guard.verifyNetwork();
    const progress = this.guard.verifiedCompleteProgress;
    return progress && this.buildReport({ ...progress, interceptedPorts: [] }, 'running');
  }

  private async runProbe(): Promise<ProbeResult> {
    const { database, scanProbe } = this.services;
    const { wifi, abortController } = this.options;
    const onProgress = (progress: ProbeProgress) => {
      void this.guard.verifyNetwork(progress);
      this.options.onProgress?.(progress);
    };
    const subscriptions = this.addSubscriptions();
    try {
      const knownAddresses = await database.withConnection((sql) => listKnownAddresses(sql, wifi));
      const request = { wifi, knownAddresses, signal: abortController.signal, onProgress };
      return await this.services.wifi.withWifiRoute(() => scanProbe.scanNetwork(request));
    } finally {
      for (const unsubscribe of subscriptions) unsubscribe();
    }
  }

  private addSubscriptions(): Unsubscribe[] {
    const { wifi, lifecycle, system } = this.services;
    const { trigger, abortController } = this.options;
    const wifiSubscription = wifi.addChangeListener(() => void this.guard.verifyNetwork());
    if (trigger === 'background') return [wifiSubscription];

    const lifecycleSubscription = lifecycle.addStateListener((state) => {
      if (state !== 'background' || abortController.signal.aborted) return;
      this.isSuspended = true;
      abortController.abort();
    });
    return [wifiSubscription, lifecycleSubscription, system.keepDisplayAwake()];
  }

  private buildReport(
    result: ProbeResult,
    status: ScanStatus,
    failureReason: ScanFailureReason | null = null,
  ): ProbeReport {
    const { wifi, trigger } = this.options;
    return { ...result, wifi, trigger, startedAt: this.startedAt, status, failureReason };
  }
}
