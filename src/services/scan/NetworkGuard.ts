import type { ProbeProgress } from '@/types/probe';
import type { ScanFailureReason } from '@/types/scan';
import type { WifiService } from '@/types/services';
import type { WifiInfo } from '@/types/wifi';

/** Roaming to another BSSID is no change. Two networks can share a subnet, so the SSID counts. */
export function detectNetworkChange(
  initial: WifiInfo,
  current: WifiInfo | null,
): ScanFailureReason | null {
  if (current === null) return 'wifiLost';
  const hasChanged = (['ip', 'prefixLength', 'gatewayIp', 'ssid'] as const).some(
    (field) =>
      initial[field] !== null && current[field] !== null && initial[field] !== current[field],
  );
  return hasChanged ? 'subnetChanged' : null;
}

function haveEqualHosts(left: ProbeProgress, right: ProbeProgress): boolean {
  return (
    left.hosts.length === right.hosts.length &&
    left.hosts.every((host, index) => host === right.hosts[index])
  );
}

/**
 * Detects that the phone left the scanned network. The system's change event can arrive after
 * hosts of the next network have responded, so hosts count only once a later check has passed.
 */
export class NetworkGuard {
  failureReason: ScanFailureReason | null = null;
  /** The latest progress whose hosts are known to belong to the scanned network. */
  verifiedProgress: ProbeProgress | null = null;
  /** The latest such progress with `areRespondersComplete`, which a late responder resets. */
  verifiedCompleteProgress: ProbeProgress | null = null;
  private pendingChecks: Promise<void> = Promise.resolve();

  constructor(
    private readonly wifiService: WifiService,
    private readonly initialWifi: WifiInfo,
    private readonly onNetworkChange: () => void,
  ) {}

  /** Resolves after this check and all earlier ones. Never rejects. */
  verifyNetwork(progress?: ProbeProgress): Promise<void> {
    this.pendingChecks = this.pendingChecks.then(() => this.runCheck(progress));
    return this.pendingChecks;
  }

  private async runCheck(progress?: ProbeProgress): Promise<void> {
    if (this.failureReason !== null) return;
    const areHostsVerified =
      progress && this.verifiedProgress && haveEqualHosts(progress, this.verifiedProgress);
    if (!areHostsVerified) {
      this.failureReason = detectNetworkChange(this.initialWifi, await this.readWifiInfo());
    }
    if (this.failureReason !== null) this.onNetworkChange();
    else if (progress) this.acceptProgress(progress);
  }

  private acceptProgress(progress: ProbeProgress): void {
    this.verifiedProgress = progress;
    if (progress.areRespondersComplete) this.verifiedCompleteProgress = progress;
  }

  /** An unreadable interface cannot confirm the network, so it counts as lost. */
  private readWifiInfo(): Promise<WifiInfo | null> {
    return this.wifiService.getWifiInfo().catch((error: unknown) => {
      console.warn('getWifiInfo failed during a scan', error);
      return null;
    });
  }
}
