import { setTimeout as delay } from 'node:timers/promises';

import type { NetworkTransports, PingSession, TcpClient } from '@/types/sockets';

/** Models the worst case on iOS: no multicast, and a full timeout in place of `unreachable`. */
export function applyIosLimits({ tcp, udp, icmp, bonjour }: NetworkTransports): NetworkTransports {
  return {
    tcp: suppressTcpUnreachable(tcp),
    udp: { ...udp, supportsMulticast: false },
    icmp: { openSession: async () => suppressPingUnreachable(await icmp.openSession()) },
    bonjour,
  };
}

function suppressTcpUnreachable(tcp: TcpClient): TcpClient {
  return {
    async probePort(request) {
      const timeout = delay(request.connectTimeoutMs);
      const result = await tcp.probePort(request);
      if (result.outcome !== 'unreachable') return result;
      await timeout;
      return { ...result, outcome: 'timeout' };
    },
  };
}

function suppressPingUnreachable(session: PingSession): PingSession {
  const expiryCallbacks: (() => void)[] = [];
  return {
    async ping(ip, timeoutMs) {
      const timeout = new Promise<void>((resolve) => {
        expiryCallbacks.push(resolve);
        setTimeout(resolve, timeoutMs);
      });
      const result = await session.ping(ip, timeoutMs);
      if (result.outcome !== 'unreachable') return result;
      await timeout;
      return { outcome: 'timeout' };
    },
    close() {
      expiryCallbacks.forEach((expireTimeout) => expireTimeout());
      return session.close();
    },
  };
}
