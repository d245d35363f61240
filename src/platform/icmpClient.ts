import { randomInt } from 'es-toolkit';
import { Platform } from 'react-native';

import type { Datagram, IcmpClient, PingResult, PingSession } from '@/types/sockets';

import { createFailureLogger } from './createFailureLogger';
import { buildEchoRequest, parseEchoReply } from './icmpEcho';
import { openDatagramSocket, type DatagramSocket } from './openDatagramSocket';

const UINT16_RANGE = 0x10000;
const UNREACHABLE_ERRORS = ['EHOSTUNREACH', 'EHOSTDOWN'];

type EchoResponse =
  { outcome: 'reply'; receivedAtMs: number } | { outcome: 'unreachable' | 'timeout' };

interface PendingEcho {
  ip: string;
  settle(response: EchoResponse): void;
}

class IcmpPingSession implements PingSession {
  private readonly identifier = randomInt(UINT16_RANGE);
  private readonly pendingBySequence = new Map<number, PendingEcho>();
  /** The key is null for a socket that serves every address. */
  private readonly socketsByIp = new Map<string | null, Promise<DatagramSocket>>();
  private lastSequence = 0;
  private isClosed = false;

  async ping(ip: string, timeoutMs: number): Promise<PingResult> {
    if (this.isClosed) return { outcome: 'timeout' };
    const sequence = (this.lastSequence + 1) % UINT16_RANGE;
    this.lastSequence = sequence;

    const [response, sentAtMs] = await Promise.all([
      this.waitForResponse(ip, sequence, timeoutMs),
      // A local failure is no evidence about the address, so that ping times out.
      this.sendRequest(ip, sequence).catch(createFailureLogger('ICMP echo request')),
    ]);
    if (response.outcome !== 'reply') return response;
    if (sentAtMs === undefined) return { outcome: 'timeout' };
    // Native code takes both times, so a busy JavaScript thread does not inflate the result.
    return { outcome: 'reply', rttMs: response.receivedAtMs - sentAtMs };
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.pendingBySequence.forEach((echo) => echo.settle({ outcome: 'timeout' }));

    const results = await Promise.allSettled([...this.socketsByIp.values()]);
    this.socketsByIp.clear();
    const openSockets = results.filter((result) => result.status === 'fulfilled');
    await Promise.all(openSockets.map(({ value }) => value.close()));
  }

  private waitForResponse(ip: string, sequence: number, timeoutMs: number): Promise<EchoResponse> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => settle({ outcome: 'timeout' }), timeoutMs);
      const settle = (response: EchoResponse) => {
        clearTimeout(timer);
        this.pendingBySequence.delete(sequence);
        resolve(response);
      };
      this.pendingBySequence.set(sequence, { ip, settle });
    });
  }

  /** Returns the send time, or undefined if the session closed while its socket was opening. */
  private async sendRequest(ip: string, sequence: number): Promise<number | undefined> {
    const socket = await this.getSocket(ip);
    if (this.isClosed) return undefined;
    const payload = buildEchoRequest({ identifier: this.identifier, sequence });
    return socket.send({ ip, port: 0, payload });
  }

  private getSocket(ip: string): Promise<DatagramSocket> {
    // Android reports an ARP failure without its address, so each address has its own socket.
    // iOS allows about 256 descriptors and reports it on a send, so one socket serves all.
    const socketIp = Platform.OS === 'android' ? ip : null;
    const socket =
      this.socketsByIp.get(socketIp) ??
      openDatagramSocket('icmp', {
        onDatagram: (datagram, receivedAtMs) => this.handleDatagram(datagram, receivedAtMs),
        onError: (error) => this.handleError(error.errorName, error.ip ?? socketIp),
      });
    this.socketsByIp.set(socketIp, socket);
    return socket;
  }

  private handleDatagram({ ip, payload }: Datagram, receivedAtMs: number): void {
    // On iOS an ICMP socket also receives the replies to other sockets' requests.
    const reply = parseEchoReply(payload);
    if (reply?.identifier !== this.identifier) return;

    const echo = this.pendingBySequence.get(reply.sequence);
    if (echo?.ip === ip) echo.settle({ outcome: 'reply', receivedAtMs });
  }

  private handleError(errorName: string, ip: string | null): void {
    if (!UNREACHABLE_ERRORS.includes(errorName)) return;
    this.pendingBySequence.forEach((echo) => {
      if (echo.ip === ip) echo.settle({ outcome: 'unreachable' });
    });
  }
}

export const icmpClient: IcmpClient = {
  openSession: async () => new IcmpPingSession(),
};
