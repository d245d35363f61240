import { Buffer } from 'buffer';

import type { Datagram } from '@/types/sockets';

import { LocalNetwork } from '../../modules/local-network';
import type { SocketErrorEvent, SocketProtocol } from '../../modules/local-network';

interface DatagramHandlers {
  onDatagram(datagram: Datagram, receivedAtMs: number): void;
  onError?(error: SocketErrorEvent): void;
}

export interface DatagramSocket {
  /** Returns the send time, on the clock of `receivedAtMs`. */
  send(datagram: Datagram): Promise<number>;
  close(): Promise<void>;
}

export async function openDatagramSocket(
  protocol: SocketProtocol,
  { onDatagram, onError }: DatagramHandlers,
): Promise<DatagramSocket> {
  const socketId = await LocalNetwork.openSocket(protocol);
  const subscriptions = [
    LocalNetwork.addListener('onDatagram', (event) => {
      if (event.socketId !== socketId) return;
      const payload = Buffer.from(event.payloadBase64, 'base64');
      onDatagram({ ip: event.ip, port: event.port, payload }, event.receivedAtMs);
    }),
    LocalNetwork.addListener('onSocketError', (event) => {
      if (event.socketId === socketId) onError?.(event);
    }),
  ];

  return {
    send: ({ ip, port, payload }) =>
      LocalNetwork.sendDatagram(socketId, ip, port, Buffer.from(payload).toString('base64')),
    close: () => {
      subscriptions.forEach((subscription) => subscription.remove());
      return LocalNetwork.closeSocket(socketId);
    },
  };
}
