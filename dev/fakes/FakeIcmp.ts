import { delay } from 'es-toolkit';

import type { IcmpClient, PingSession } from '@/types/sockets';

export class FakeIcmp implements IcmpClient {
  /** The round-trip time of a session's ping by its index, or null for no reply. */
  getRttMs: (pingIndex: number) => number | null = () => 3;
  readonly pingedAddresses: string[] = [];
  openSessionCount = 0;

  async openSession(): Promise<PingSession> {
    let pingCount = 0;
    this.openSessionCount += 1;
    return {
      ping: async (ip, timeoutMs) => {
        const rttMs = this.getRttMs(pingCount);
        pingCount += 1;
        this.pingedAddresses.push(ip);
        await delay(rttMs ?? timeoutMs);
        return rttMs === null ? { outcome: 'timeout' } : { outcome: 'reply', rttMs };
      },
      close: async () => {
        this.openSessionCount -= 1;
      },
    };
  }
}
