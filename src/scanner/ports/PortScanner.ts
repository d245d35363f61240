import PQueue from 'p-queue';

import { SCAN_PORTS, type ScanPort } from '@/config/scan';
import { EMPTY_BANNER } from '@/scanner/protocols/BannerProtocol';
import type { ScanContext } from '@/scanner/scanContext';
import type { PortState } from '@/types/probe';
import type { TcpResult } from '@/types/sockets';

import { BANNER_PROTOCOLS } from './bannerProtocols';
import {
  CONNECTION_PRIORITY,
  enqueueConnection,
  isTcpResponse,
  runConnection,
} from './connections';

/** Enough to fill the connection queue, and few enough for an abort to drain it quickly. */
const MAX_ACTIVE_SILENT_ADDRESSES = 8;

function createTarget(ip: string, port: ScanPort) {
  return { ip, port, read: BANNER_PROTOCOLS[port]?.createReadOptions(ip, port) };
}

function getPortState(firstResult: TcpResult, lastResult: TcpResult): PortState {
  if (lastResult.outcome === 'accepted') return 'open';
  if (lastResult.outcome === 'refused') return 'closed';
  const hasTwoTimeouts = firstResult.outcome === 'timeout' && lastResult.outcome === 'timeout';
  return hasTwoTimeouts ? 'filtered' : 'inconclusive';
}

export class PortScanner {
  /** Connections started while their address was silent, by `ip:port`. Each is a first attempt. */
  private readonly silentAttempts = new Map<string, Promise<TcpResult>>();
  private readonly silentAddressQueue = new PQueue({ concurrency: MAX_ACTIVE_SILENT_ADDRESSES });

  constructor(private readonly context: ScanContext) {}

  /** Records the state and banner of every port of a host that is present. */
  async scanResponder(ip: string): Promise<void> {
    await Promise.all(SCAN_PORTS.map((port) => this.probeResponderPort(ip, port)));
  }

  /** Connects once to each port, until `ip` responds or is unreachable. */
  async scanSilentAddress(ip: string, interceptedPorts: number[]): Promise<void> {
    const { connectionQueue, signal } = this.context;
    const ports = SCAN_PORTS.filter((port) => !interceptedPorts.includes(port));
    await this.silentAddressQueue.add(async () => {
      if (signal.aborted) return;
      await connectionQueue.addAll(
        ports.map((port) => () => this.probeSilentPort(ip, port)),
        { priority: CONNECTION_PRIORITY.silentAddress },
      );
    });
  }

  private async probeSilentPort(ip: string, port: ScanPort): Promise<void> {
    const { registry } = this.context;
    if (!registry.isSilent(ip)) return;

    const attempt = runConnection(this.context, createTarget(ip, port));
    this.silentAttempts.set(`${ip}:${port}`, attempt);
    const result = await attempt;
    if (isTcpResponse(result)) registry.recordResponse(ip, 'tcp', result.rttMs);
  }

  private async probeResponderPort(ip: string, port: ScanPort): Promise<void> {
    const { registry } = this.context;
    const enqueueAttempt = () =>
      enqueueConnection(this.context, createTarget(ip, port), CONNECTION_PRIORITY.responder);

    const firstResult = await (this.silentAttempts.get(`${ip}:${port}`) ?? enqueueAttempt());
    const lastResult = isTcpResponse(firstResult) ? firstResult : await enqueueAttempt();
    if (isTcpResponse(lastResult)) registry.recordResponse(ip, 'tcp', lastResult.rttMs);

    const state = getPortState(firstResult, lastResult);
    const { banner, http, clues } =
      BANNER_PROTOCOLS[port]?.parseBanner(lastResult.received) ?? EMPTY_BANNER;
    registry.recordPort(ip, { result: { port, state, banner, http }, clues });
  }
}
