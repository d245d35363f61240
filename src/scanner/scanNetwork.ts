import { difference, partition } from 'es-toolkit';

import { SWEEP_INTERVAL_MS, SWEEP_REPEAT_DELAY_MS } from '@/config/scan';
import { calculateScanRange } from '@/domain/network/scanRange';
import type { ProbeRequest, ProbeResult } from '@/types/probe';
import type { NetworkTransports } from '@/types/sockets';

import {
  detectInterceptedPorts,
  listPossiblyInterceptedPorts,
} from './ports/detectInterceptedPorts';
import { PortScanner } from './ports/PortScanner';
import { ProgressReporter } from './ProgressReporter';
import { createScanContext, type ScanContext } from './scanContext';
import type { EvidenceSource } from './sources/EvidenceSource';
import { openBonjourSource } from './sources/openBonjourSource';
import { UNICAST_SOURCES, withSources } from './sources/withSources';
import { sendSweepRequests, sweepAddress, sweepMulticastGroups } from './sweep';

interface ScanTargets {
  /** The gateway and the addresses of known devices. */
  knownTargets: string[];
  otherTargets: string[];
}

/** Runs the overlapping stages of a scan and returns the intercepted ports. */
async function runStages(
  context: ScanContext,
  sources: EvidenceSource[],
  { knownTargets, otherTargets }: ScanTargets,
  progress: ProgressReporter,
): Promise<number[]> {
  const { registry, responderTasks, waiter } = context;
  const targets = [...knownTargets, ...otherTargets];
  const sweepDurationMs = targets.length * SWEEP_INTERVAL_MS;
  const portScanner = new PortScanner(context);

  async function scanResponder(ip: string): Promise<void> {
    await portScanner.scanResponder(ip);
    progress.markProbed(ip);
  }

  async function checkInterception(): Promise<number[]> {
    await waiter.waitForDelay(sweepDurationMs);
    const ports = await detectInterceptedPorts(context, otherTargets);
    // An abort leaves the sample incomplete.
    registry.recordInterceptedPorts(
      context.signal.aborted ? listPossiblyInterceptedPorts(registry.listHosts()) : ports,
    );
    return ports;
  }

  async function scanAddress(ip: string, sweepIndex: number): Promise<void> {
    await sweepAddress(context, sources, ip, sweepIndex);
    if (registry.isSilent(ip)) {
      // ARP has not failed, so a host is probable. Its replies arrive during the port probes.
      sendSweepRequests(context, sources, ip);
      await portScanner.scanSilentAddress(ip, await interceptedPorts);
    }
    // One lost packet must not make a known device that answers only TCP go missing.
    if (registry.isSilent(ip) && knownTargets.includes(ip)) {
      await portScanner.scanSilentAddress(ip, await interceptedPorts);
    }
    if (!registry.hasResponded(ip)) progress.markProbed(ip);
  }

  async function waitForResponders(): Promise<void> {
    const repeatReplies = waiter.waitForDelay(sweepDurationMs + 2 * SWEEP_REPEAT_DELAY_MS);
    await Promise.all([repeatReplies, interceptedPorts]);
    await responderTasks.waitUntilIdle();
    progress.markRespondersComplete();
  }

  registry.addResponderListener((ip) => responderTasks.addTask(scanResponder(ip)));
  const interceptedPorts = checkInterception();
  await Promise.all([
    sweepMulticastGroups(context, sources),
    ...targets.map(scanAddress),
    waitForResponders(),
  ]);
  return interceptedPorts;
}

export async function scanNetwork(
  transports: NetworkTransports,
  request: ProbeRequest,
): Promise<ProbeResult> {
  const { wifi, knownAddresses, onProgress } = request;
  const { addresses } = calculateScanRange(wifi);
  const [knownTargets, otherTargets] = partition(
    difference(addresses, [wifi.ip]),
    (ip) => ip === wifi.gatewayIp || knownAddresses.includes(ip),
  );
  const context = createScanContext(transports, request, addresses);
  const progress = new ProgressReporter(context, addresses.length, onProgress);
  context.registry.recordResponse(wifi.ip, 'self');
  progress.markProbed(wifi.ip);

  try {
    const interceptedPorts = await withSources(
      context,
      [...UNICAST_SOURCES, openBonjourSource],
      (sources) => runStages(context, sources, { knownTargets, otherTargets }, progress),
    );
    return {
      hostsProbed: progress.hostsProbed,
      hostsTotal: addresses.length,
      hosts: context.registry.listHosts(),
      interceptedPorts,
    };
  } finally {
    progress.close();
  }
}
