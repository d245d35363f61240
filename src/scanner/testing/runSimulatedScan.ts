import { createScanProbe } from '@/scanner/createScanProbe';
import { buildWifiInfo } from '@dev/fakes/buildHost';

export const PHONE_IP = buildWifiInfo().ip;

/** No raw multicast and no `unreachable` ping outcome. */
export const IOS_OPTIONS = { supportsMulticast: false, reportsUnreachable: false };

/** Drops ICMP and every TCP port that is not open. */
export const FIREWALL_OPTIONS = { ignoresPing: true, otherPortOutcome: 'timeout' } as const;

/** Scans `lan` to the end on Jest's fake timers, so every reported time is simulated. */
export async function runSimulatedScan(lan, options = {}) {
  const { wifi = {}, knownAddresses = [], abortTimeMs, transports = {} } = options;
  const controller = new AbortController();
  if (abortTimeMs === 0) controller.abort();
  else if (abortTimeMs) setTimeout(() => controller.abort(), abortTimeMs);

  const reports = [];
  const scan = createScanProbe({ ...lan.createTransports(), ...transports })
    .scanNetwork({
      wifi: buildWifiInfo(wifi),
      knownAddresses,
      signal: controller.signal,
      onProgress: (progress) => reports.push({ ...progress, timeMs: lan.elapsedMs }),
    })
    .then((result) => ({
      ...result,
      responders: result.hosts.filter((host) => host.responseMethod !== 'self'),
      reports,
      durationMs: lan.elapsedMs,
      leakedSocketCount: lan.openSocketCount + lan.connectionCount,
    }));
  await jest.runAllTimersAsync();
  return scan;
}

export function listIps(entries) {
  return entries.map(({ ip }) => ip);
}

export function findPort(host, port) {
  return host.ports.find((result) => result.port === port);
}
