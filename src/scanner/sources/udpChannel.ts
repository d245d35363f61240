import { MAX_DATAGRAM_BYTES, UDP_ATTEMPT_COUNT, UDP_REPLY_TIMEOUT_MS } from '@/config/scan';
import type { ScanContext } from '@/scanner/scanContext';
import type { ResponseMethod } from '@/types/probe';
import type { Datagram } from '@/types/sockets';

/** One socket whose requests all go to one remote port. */
interface UdpChannel {
  sendPayload(ip: string, payload: Uint8Array): void;
  /** Waits for the answer to a `payload` that is already sent, and sends it again if none comes. */
  repeatUnlessAnswered(ip: string, payload: Uint8Array, isAnswered: () => boolean): Promise<void>;
  /** Sends `payload` at most `UDP_ATTEMPT_COUNT` times, until `isAnswered` returns true. */
  requestAnswer(ip: string, payload: Uint8Array, isAnswered: () => boolean): Promise<void>;
  close(): Promise<void>;
}

interface SweepProtocol {
  method: ResponseMethod;
  port: number;
  encodeRequest(ip: string): Uint8Array;
  onReply(reply: Datagram): void;
}

interface SweepChannel extends UdpChannel {
  probeAddress(ip: string): void;
  /** Repeats the sweep's request unless `ip` has replied on this channel. */
  inspectHost(ip: string): Promise<void>;
}

export async function openUdpChannel(
  { signal, transports, waiter }: ScanContext,
  port: number,
  onReply: (reply: Datagram) => void,
): Promise<UdpChannel> {
  const socket = await transports.udp.openSocket((datagram) => {
    onReply({ ...datagram, payload: datagram.payload.subarray(0, MAX_DATAGRAM_BYTES) });
    waiter.checkConditions(datagram.ip);
  });

  const channel: UdpChannel = {
    sendPayload(ip, payload) {
      if (!signal.aborted) socket.send({ ip, port, payload });
    },
    async repeatUnlessAnswered(ip, payload, isAnswered) {
      await waiter.waitUntil(isAnswered, UDP_REPLY_TIMEOUT_MS, ip);
      for (let attempt = 1; attempt < UDP_ATTEMPT_COUNT && !isAnswered(); attempt += 1) {
        channel.sendPayload(ip, payload);
        await waiter.waitUntil(isAnswered, UDP_REPLY_TIMEOUT_MS, ip);
      }
    },
    async requestAnswer(ip, payload, isAnswered) {
      if (isAnswered()) return;
      channel.sendPayload(ip, payload);
      await channel.repeatUnlessAnswered(ip, payload, isAnswered);
    },
    close: () => socket.close(),
  };
  return channel;
}

/** Opens a channel on which any reply from a scanned address, even a malformed one, proves a host. */
export async function openSweepChannel(
  context: ScanContext,
  { method, port, encodeRequest, onReply }: SweepProtocol,
): Promise<SweepChannel> {
  const senders = new Set<string>();
  const channel = await openUdpChannel(context, port, (reply) => {
    if (!context.registry.isTarget(reply.ip)) return;
    senders.add(reply.ip);
    onReply(reply);
    context.registry.recordResponse(reply.ip, method);
  });

  return {
    ...channel,
    probeAddress: (ip) => channel.sendPayload(ip, encodeRequest(ip)),
    inspectHost: (ip) => channel.repeatUnlessAnswered(ip, encodeRequest(ip), () => senders.has(ip)),
  };
}
