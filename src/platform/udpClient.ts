import { Platform } from 'react-native';

import type { UdpClient } from '@/types/sockets';

import { createFailureLogger } from './createFailureLogger';
import { openDatagramSocket } from './openDatagramSocket';

export const udpClient: UdpClient = {
  supportsMulticast: Platform.OS === 'android',

  async openSocket(onDatagram) {
    const socket = await openDatagramSocket('udp', { onDatagram });
    return {
      send: (datagram) => {
        socket.send(datagram).catch(createFailureLogger('sendDatagram'));
      },
      close: () => socket.close(),
    };
  },
};
