import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import { noop } from 'es-toolkit';

import type { UdpClient } from '@/types/sockets';

/** Datagrams that wait for ARP occupy the send buffer, and the default size holds only 256. */
const SEND_BUFFER_BYTES = 2 * 1024 * 1024;

export function createNodeUdpClient(localIp: string): UdpClient {
  return {
    supportsMulticast: true,

    async openSocket(onDatagram) {
      const socket = createSocket({ type: 'udp4', sendBufferSize: SEND_BUFFER_BYTES });
      socket.on('message', (payload, { address, port }) =>
        onDatagram({ ip: address, port, payload }),
      );
      try {
        await once(socket.bind(0, localIp), 'listening');
        socket.setMulticastInterface(localIp);
      } catch (error) {
        socket.close();
        throw error;
      }

      let isClosed = false;
      return {
        send({ ip, port, payload }) {
          // The callback receives a send error, which `UdpSocket` defines as a dropped datagram.
          if (!isClosed) socket.send(payload, port, ip, noop);
        },
        async close() {
          if (isClosed) return;
          isClosed = true;
          await once(socket.close(), 'close');
        },
      };
    },
  };
}
