import { calculateScanRange } from '@/domain/network/scanRange';
import type { Device } from '@/types/device';
import type { ScanHint } from '@/types/scan';

import type { ProbeReport } from './ProbeRun';

/** Fewer devices than this can plausibly all be asleep or away. */
const MIN_DEVICES_FOR_ISOLATION = 3;

function isPossiblyIsolated({ status, hosts, wifi }: ProbeReport, knownDevices: Device[]): boolean {
  const hasPeerResponded = hosts.some(({ ip }) => ip !== wifi.ip && ip !== wifi.gatewayIp);
  const knownPeers = knownDevices.filter(
    (device) => !device.isThisPhone && !device.isGateway && device.mergedIntoDeviceId === null,
  );
  return (
    status === 'completed' && !hasPeerResponded && knownPeers.length >= MIN_DEVICES_FOR_ISOLATION
  );
}

export function listScanHints(report: ProbeReport, knownDevices: Device[]): ScanHint[] {
  const hints: ScanHint[] = [];
  if (calculateScanRange(report.wifi).isCapped) hints.push('rangeCapped');
  if (isPossiblyIsolated(report, knownDevices)) hints.push('possibleIsolation');
  if (report.interceptedPorts.length > 0) hints.push('portsIntercepted');
  if (report.wifi.isVpnActive) hints.push('vpnActive');
  return hints;
}
