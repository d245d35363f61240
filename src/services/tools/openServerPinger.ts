import { API_TIMEOUT_MS } from '@/api/createApiClient';
import { STABILITY_PING_TIMEOUT_MS } from '@/config/tools';
import { summarizePings } from '@/domain/tools/stability';
import { RequestError } from '@/types/errors';
import type { SpeedApi } from '@/types/speedApi';
import type { PingSample, PingSeries } from '@/types/toolResult';

import { measurePingMs } from './measurePingMs';

interface ServerPinger {
  /**
   * Calls must not overlap, or they open further connections. Rejects on an error response, on a
   * foreign response, and after `API_TIMEOUT_MS` without a reply.
   */
  sendPing(): Promise<void>;
  getSummary(): PingSeries;
}

function isPacketLoss(error: unknown): boolean {
  return error instanceof RequestError && ['timeout', 'unreachable'].includes(error.failure);
}

/** Opens the connection with an uncounted request, and rejects if that fails. */
export async function openServerPinger(
  speedApi: SpeedApi,
  signal: AbortSignal,
): Promise<ServerPinger> {
  await speedApi.sendPing({ signal });
  const pings: PingSample[] = [];
  let lastReplyTime = performance.now();

  return {
    async sendPing() {
      try {
        const rttMs = await measurePingMs(speedApi, {
          signal,
          timeoutMs: STABILITY_PING_TIMEOUT_MS,
        });
        lastReplyTime = performance.now();
        // A lost request closes its connection, so the next time includes connection set-up.
        pings.push(pings.at(-1) === 'lost' ? 'untimed' : rttMs);
      } catch (error) {
        if (!isPacketLoss(error) || performance.now() - lastReplyTime >= API_TIMEOUT_MS)
          throw error;
        pings.push('lost');
      }
    },
    getSummary: () => summarizePings(pings),
  };
}
