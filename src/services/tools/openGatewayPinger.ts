import { asyncNoop, round } from 'es-toolkit';

import { STABILITY_PING_TIMEOUT_MS } from '@/config/tools';
import { summarizePings } from '@/domain/tools/stability';
import type { Services } from '@/types/services';
import type { PingSample, StabilityPayload, UnmeasuredReason } from '@/types/toolResult';

interface GatewayPinger {
  /** Calls can overlap. Never rejects. */
  sendPing(): Promise<void>;
  getSummary(): StabilityPayload['gateway'];
  close(): Promise<void>;
}

function createInactivePinger(reason: UnmeasuredReason): GatewayPinger {
  return { sendPing: asyncNoop, getSummary: () => reason, close: asyncNoop };
}

export async function openGatewayPinger(
  { icmp, permissions }: Pick<Services, 'icmp' | 'permissions'>,
  gatewayIp: string | null,
): Promise<GatewayPinger> {
  if (gatewayIp === null) return createInactivePinger('noGateway');
  if (!(await permissions.requestLocalNetwork())) return createInactivePinger('permissionDenied');

  const session = await icmp.openSession();
  // In order of sending. A pending ping is null.
  const pings: (PingSample | null)[] = [];

  return {
    async sendPing() {
      const index = pings.push(null) - 1;
      const result = await session.ping(gatewayIp, STABILITY_PING_TIMEOUT_MS);
      pings[index] = result.outcome === 'reply' ? round(result.rttMs, 2) : 'lost';
    },
    getSummary() {
      const settledPings = pings.filter((ping) => ping !== null);
      return settledPings.every((ping) => ping === 'lost')
        ? 'noReply'
        : summarizePings(settledPings);
    },
    close: () => session.close(),
  };
}
