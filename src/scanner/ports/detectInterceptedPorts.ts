import { range, uniq } from 'es-toolkit';

import { SCAN_PORTS, SWEEP_REPEAT_DELAY_MS } from '@/config/scan';
import type { ScanContext } from '@/scanner/scanContext';
import type { DiscoveredHost } from '@/types/probe';

import { CONNECTION_PRIORITY, enqueueConnection, isTcpResponse } from './connections';

const SAMPLE_SIZE = 6;

/** Fewer responses are more probably firewalled hosts in a small subnet. */
const MIN_RESPONSE_COUNT = 3;

/** Spaces the sample evenly, because DHCP servers assign neighbouring addresses. */
function selectSample(addresses: string[]): string[] {
  const step = addresses.length / SAMPLE_SIZE;
  const indexes = uniq(range(SAMPLE_SIZE).map((index) => Math.floor((index + 0.5) * step)));
  return indexes.flatMap((index) => addresses[index] ?? []);
}

async function isPortIntercepted(
  context: ScanContext,
  sample: string[],
  port: number,
): Promise<boolean> {
  const probes = await Promise.all(
    sample.map(async (ip) => ({
      ip,
      result: await enqueueConnection(context, { ip, port }, CONNECTION_PRIORITY.silentAddress),
    })),
  );
  function hasSilentMajorityResponded(): boolean {
    const silentProbes = probes.filter(({ ip }) => !context.registry.hasResponded(ip));
    const responseCount = silentProbes.filter(({ result }) => isTcpResponse(result)).length;
    return responseCount >= MIN_RESPONSE_COUNT && responseCount > silentProbes.length / 2;
  }

  if (!hasSilentMajorityResponded()) return false;
  // In a full subnet, most silent addresses are hosts that lost a request and answer its repeat.
  await context.waiter.waitForDelay(2 * SWEEP_REPEAT_DELAY_MS);
  return hasSilentMajorityResponded();
}

/**
 * Returns the ports that respond for most of a sample of the otherwise silent `addresses`.
 * Unreachable addresses stay in the sample: a VPN on the phone responds without ARP.
 */
export async function detectInterceptedPorts(
  context: ScanContext,
  addresses: string[],
): Promise<number[]> {
  const sample = selectSample(addresses.filter((ip) => !context.registry.hasResponded(ip)));
  const isIntercepted = await Promise.all(
    SCAN_PORTS.map((port) => isPortIntercepted(context, sample, port)),
  );
  return SCAN_PORTS.filter((_, index) => isIntercepted[index]);
}

/** An intercepted port is open on every host, so one closed or filtered result clears a port. */
export function listPossiblyInterceptedPorts(hosts: DiscoveredHost[]): number[] {
  const results = hosts
    .flatMap(({ ports }) => ports)
    .filter(({ state }) => state !== 'inconclusive');
  return SCAN_PORTS.filter((port) =>
    results.every((result) => result.port !== port || result.state === 'open'),
  );
}
