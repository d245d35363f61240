import { decode } from 'dns-packet';
import { delay } from 'es-toolkit';

import type { NetworkTransports } from '@/types/sockets';

import { buildDnsResponse } from './packets';

const ARP_FAILURE_MS = 3070;
const DEFAULT_LATENCY_MS = 5;

export interface SimulatedHost {
  ip: string;
  ignoresPing?: boolean;
  /** Echo requests before this time after the start of the scan are lost. */
  pingLossEndMs?: number;
  latencyMs?: number;
  /** The host drops every packet until this time after the start of the scan. */
  wakeTimeMs?: number;
  /** The bytes that each open TCP port sends. */
  tcp?: Record<number, string | Uint8Array>;
  otherPortOutcome?: 'refused' | 'timeout' | 'error';
  /** Each handler returns the replies to a datagram on its port. */
  udp?: Record<number, (payload: Uint8Array, isMulticast: boolean) => Uint8Array[]>;
}

/** p-queue advances through `queueMicrotask`, which therefore stays real. */
export function installFakeTimers() {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
}

/** A UDP handler that returns only the records asked for, without additional records. */
export function serveDnsRecords(records) {
  return (payload) => {
    const { questions } = decode(Buffer.from(payload));
    const [{ type, name }] = questions;
    const answers = records.filter((record) => record.type === type && record.name === name);
    return answers.length > 0 ? [buildDnsResponse(answers, questions)] : [];
  };
}

/** In-memory transports for use after `installFakeTimers`. */
export class SimulatedLan {
  supportsMulticast = true;
  reportsUnreachable = true;
  bonjourServices = [];
  /** The bytes that a port sends for every address. */
  interceptedPorts = {};

  readonly pings = [];
  readonly datagrams = [];
  readonly connections = [];
  openSocketCount = 0;
  connectionCount = 0;
  maxConnectionCount = 0;
  private readonly startTime = Date.now();

  constructor(
    private readonly hosts: SimulatedHost[],
    options: Partial<SimulatedLan> = {},
  ) {
    Object.assign(this, options);
  }

  get elapsedMs() {
    return Date.now() - this.startTime;
  }

  createTransports(): NetworkTransports {
    return {
      tcp: { probePort: (request) => this.probePort(request) },
      udp: {
        supportsMulticast: this.supportsMulticast,
        openSocket: async (onDatagram) => this.openUdpSocket(onDatagram),
      },
      icmp: { openSession: async () => this.openPingSession() },
      bonjour: { browseServices: (_types, onService) => this.browseServices(onService) },
    };
  }

  private listAwakeHosts() {
    return this.hosts.filter(({ wakeTimeMs = 0 }) => wakeTimeMs <= this.elapsedMs);
  }

  private openSocket() {
    let isOpen = true;
    this.openSocketCount += 1;
    return {
      scheduleEvent: (emitEvent, delayMs = DEFAULT_LATENCY_MS) =>
        setTimeout(() => isOpen && emitEvent(), delayMs),
      close: async () => {
        isOpen = false;
        this.openSocketCount -= 1;
      },
    };
  }

  private browseServices(onService) {
    const { scheduleEvent, close } = this.openSocket();
    scheduleEvent(() => this.bonjourServices.forEach((service) => onService(service)));
    return close;
  }

  private openUdpSocket(onDatagram) {
    const { scheduleEvent, close } = this.openSocket();
    const send = ({ ip, port, payload }) => {
      this.datagrams.push({ ip, port, timeMs: this.elapsedMs });
      const isMulticast = Number.parseInt(ip, 10) >= 224;
      const receivers = this.listAwakeHosts().filter((host) => isMulticast || host.ip === ip);
      for (const host of receivers) {
        for (const reply of host.udp?.[port]?.(payload, isMulticast) ?? []) {
          scheduleEvent(() => onDatagram({ ip: host.ip, port, payload: reply }), host.latencyMs);
        }
      }
    };
    return { send, close };
  }

  private openPingSession() {
    const { scheduleEvent, close } = this.openSocket();
    const ping = (ip, timeoutMs) => {
      this.pings.push({ ip, timeMs: this.elapsedMs });
      const { delayMs, ...result } = this.getPingResult(ip, timeoutMs);
      return new Promise((resolve) => scheduleEvent(() => resolve(result), delayMs));
    };
    return { ping, close };
  }

  private getPingResult(ip, timeoutMs) {
    const host = this.listAwakeHosts().find((candidate) => candidate.ip === ip);
    const rttMs = host?.latencyMs ?? DEFAULT_LATENCY_MS;
    const isLost = this.elapsedMs < (host?.pingLossEndMs ?? 0);
    if (host && !host.ignoresPing && !isLost) return { outcome: 'reply', rttMs, delayMs: rttMs };

    const isAbsent = this.hosts.every((candidate) => candidate.ip !== ip);
    return isAbsent && this.reportsUnreachable
      ? { outcome: 'unreachable', delayMs: ARP_FAILURE_MS }
      : { outcome: 'timeout', delayMs: timeoutMs };
  }

  private async probePort({ ip, port, connectTimeoutMs, read }) {
    const host = this.listAwakeHosts().find((candidate) => candidate.ip === ip);
    const response = this.interceptedPorts[port] ?? host?.tcp?.[port];
    const otherPortOutcome = host ? (host.otherPortOutcome ?? 'refused') : 'timeout';
    const outcome = response === undefined ? otherPortOutcome : 'accepted';
    const writtenText = outcome === 'accepted' ? Buffer.from(read?.request ?? '').toString() : '';
    this.connections.push({ ip, port, writtenText, timeMs: this.elapsedMs });

    this.connectionCount += 1;
    this.maxConnectionCount = Math.max(this.maxConnectionCount, this.connectionCount);
    await delay(outcome === 'timeout' ? connectTimeoutMs : DEFAULT_LATENCY_MS);
    this.connectionCount -= 1;

    const rttMs = ['accepted', 'refused'].includes(outcome) ? DEFAULT_LATENCY_MS : null;
    return {
      outcome,
      rttMs,
      received: Buffer.from(response ?? '').subarray(0, read?.maxBytes ?? 0),
    };
  }
}
