import { markScansInterrupted } from '@/db/scanRepository';
import { type AccessServices, hasAccess } from '@/services/entitlement/access';
import type { ConfirmedWifi } from '@/types/monitoring';
import type { ProbeProgress } from '@/types/probe';
import type { ScanOutcome, ScanTrigger } from '@/types/scan';
import type { Services } from '@/types/services';

import type { ActiveScan } from './activeScan';
import { notifyNewDevices } from './notifyNewDevices';
import { type ProbeReport, ProbeRun, type ProbeServices } from './ProbeRun';
import { saveScan } from './saveScan';

export type ScanServices = ProbeServices &
  AccessServices &
  Pick<Services, 'createId' | 'database' | 'notifier' | 'permissions' | 'settingsStorage'>;

export interface ScanOptions {
  trigger: ScanTrigger;
  /** Replaces network matching: the scan is saved to `confirmedWifi.networkId`. */
  confirmedWifi?: ConfirmedWifi;
  /** Cancels the scan, which keeps its partial results. */
  signal?: AbortSignal;
  onProgress?: (progress: ProbeProgress) => void;
}

/** One scan, from its preconditions to its notification. It starts on construction. */
export class ScanSession implements ActiveScan {
  readonly scanId: string;
  readonly trigger: ScanTrigger;
  readonly outcome: Promise<ScanOutcome>;
  private readonly abortController = new AbortController();
  private probeRun: ProbeRun | null = null;

  constructor(
    private readonly services: ScanServices,
    private readonly options: ScanOptions,
  ) {
    this.scanId = services.createId();
    this.trigger = options.trigger;
    this.outcome = this.run();
  }

  cancel(): void {
    this.abortController.abort();
  }

  async saveEarlyResults(): Promise<void> {
    const report = await this.probeRun?.getEarlyReport();
    if (!report) throw new Error(`areRespondersComplete is false for scanId ${this.scanId}`);
    await saveScan(this.services, this.scanId, report);
  }

  private async run(): Promise<ScanOutcome> {
    const { services, scanId, abortController } = this;
    const { trigger, confirmedWifi, onProgress } = this.options;

    if (!(await hasAccess(services))) return { kind: 'notStarted', reason: 'accessLocked' };
    const wifi = confirmedWifi ?? (await services.wifi.getWifiInfo());
    if (wifi === null) return { kind: 'notStarted', reason: 'noWifi' };
    if (trigger === 'manual' && !(await services.permissions.requestLocalNetwork())) {
      return { kind: 'notStarted', reason: 'localNetworkDenied' };
    }

    this.probeRun = new ProbeRun(services, { wifi, trigger, abortController, onProgress });
    const { status } = await this.probeAndSave(this.probeRun);
    await notifyNewDevices(services, scanId);
    return { kind: 'saved', scanId, status };
  }

  private async probeAndSave(probeRun: ProbeRun): Promise<ProbeReport> {
    try {
      const report = await probeRun.probeNetwork();
      await saveScan(this.services, this.scanId, report);
      return report;
    } catch (error) {
      // Early results must not stay `running`.
      await this.services.database.withConnection(markScansInterrupted);
      throw error;
    }
  }
}
