import { ARP_TIMEOUT_MS, SWEEP_INTERVAL_MS, SWEEP_REPEAT_DELAY_MS } from '@/config/scan';

import type { ScanContext } from './scanContext';
import type { EvidenceSource } from './sources/EvidenceSource';

/** The wait after the first requests to an address, and after their one repeat. */
const UNICAST_TIMEOUTS_MS = [SWEEP_REPEAT_DELAY_MS, ARP_TIMEOUT_MS - SWEEP_REPEAT_DELAY_MS];

const MULTICAST_ATTEMPT_COUNT = 2;

export function sendSweepRequests(
  { signal }: ScanContext,
  sources: EvidenceSource[],
  ip: string,
): void {
  if (!signal.aborted) sources.forEach((source) => source.probeAddress?.(ip));
}

/** Resolves when `ip` responds, is unreachable, or has been silent for `ARP_TIMEOUT_MS`. */
export async function sweepAddress(
  context: ScanContext,
  sources: EvidenceSource[],
  ip: string,
  sweepIndex: number,
): Promise<void> {
  const { registry, waiter } = context;
  await waiter.waitForDelay(sweepIndex * SWEEP_INTERVAL_MS);

  for (const timeoutMs of UNICAST_TIMEOUTS_MS) {
    sendSweepRequests(context, sources, ip);
    await waiter.waitUntil(() => !registry.isSilent(ip), timeoutMs, ip);
    if (!registry.isSilent(ip)) return;
  }
}

/** Sends the multicast queries twice, and resolves when the replies to the repeat are due. */
export async function sweepMulticastGroups(
  { signal, transports, waiter }: ScanContext,
  sources: EvidenceSource[],
): Promise<void> {
  if (!transports.udp.supportsMulticast) return;

  for (let attempt = 0; attempt < MULTICAST_ATTEMPT_COUNT && !signal.aborted; attempt += 1) {
    sources.forEach((source) => source.probeMulticastGroup?.());
    await waiter.waitForDelay(SWEEP_REPEAT_DELAY_MS);
  }
}
