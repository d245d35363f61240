import { PROGRESS_INTERVAL_MS } from '@/config/scan';
import type { DiscoveredHost, ProbeProgress } from '@/types/probe';

import type { ScanContext } from './scanContext';

/** Calls `onProgress` after a change, at most every `PROGRESS_INTERVAL_MS`. */
export class ProgressReporter {
  private readonly probedAddresses = new Set<string>();
  private hosts: DiscoveredHost[] = [];
  private areRespondersComplete = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(
    private readonly context: ScanContext,
    private readonly hostsTotal: number,
    private readonly onProgress: (progress: ProbeProgress) => void,
  ) {
    context.registry.addChangeListener(() => this.scheduleReport());
  }

  get hostsProbed(): number {
    return this.probedAddresses.size;
  }

  markProbed(ip: string): void {
    // An abort ends the probes of every remaining address without running them.
    if (this.context.signal.aborted) return;
    this.probedAddresses.add(ip);
    this.scheduleReport();
  }

  markRespondersComplete(): void {
    this.hosts = this.context.registry.listHosts();
    this.areRespondersComplete = true;
    this.scheduleReport();
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.timer);
  }

  private scheduleReport(): void {
    if (this.isClosed) return;
    this.timer ??= setTimeout(() => this.reportProgress(), PROGRESS_INTERVAL_MS);
  }

  private reportProgress(): void {
    const { registry, responderTasks, signal } = this.context;
    this.timer = undefined;
    if (signal.aborted) return;

    // A late responder is withheld until it is complete, so `areRespondersComplete` stays true.
    if (!this.areRespondersComplete || responderTasks.isIdle) this.hosts = registry.listHosts();
    const { hostsProbed, hostsTotal, hosts, areRespondersComplete } = this;
    this.onProgress({ hostsProbed, hostsTotal, hosts, areRespondersComplete });
  }
}
