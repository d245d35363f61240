import { delay } from 'es-toolkit';

import { API_TIMEOUT_MS } from '@/api/createApiClient';
import { RequestError, type RequestFailure } from '@/types/errors';
import type { SpeedApi, SpeedRequestOptions } from '@/types/speedApi';
import type { TransferDirection } from '@/types/toolViews';

const TRANSFER_STEP_MS = 20;

/** Simulates a link whose bandwidth the pending transfers share equally. */
export class FakeSpeedApi implements SpeedApi {
  serverName = 'api.example.com';
  mbps = { download: 80, upload: 20 };
  /** The round-trip time of a ping by its index, or null for no reply. */
  getRttMs: (pingIndex: number) => number | null = () => 14;
  /** The part of each transfer in which it uses no bandwidth. */
  transferLatencyMs = 0;
  /** While set, each request fails with it. */
  failure: RequestFailure | null = null;
  pingCount = 0;
  readonly requestedSizes: Record<TransferDirection, number[]> = { download: [], upload: [] };
  pendingTransferCount = 0;

  async sendPing({ signal, timeoutMs = API_TIMEOUT_MS }: SpeedRequestOptions): Promise<void> {
    const rttMs = this.getRttMs(this.pingCount) ?? Infinity;
    this.pingCount += 1;
    await this.simulateDelay(Math.min(rttMs, timeoutMs), signal);
    if (rttMs > timeoutMs) throw new RequestError('timeout', `No reply in ${timeoutMs} ms`);
  }

  downloadBytes(byteCount: number, { signal }: SpeedRequestOptions): Promise<void> {
    return this.transferBytes('download', byteCount, signal);
  }

  uploadBytes(byteCount: number, { signal }: SpeedRequestOptions): Promise<void> {
    return this.transferBytes('upload', byteCount, signal);
  }

  private async transferBytes(
    direction: TransferDirection,
    byteCount: number,
    signal: AbortSignal,
  ): Promise<void> {
    this.requestedSizes[direction].push(byteCount);
    if (this.transferLatencyMs > 0) await this.simulateDelay(this.transferLatencyMs, signal);
    this.pendingTransferCount += 1;
    try {
      let remainingBytes = byteCount;
      while (remainingBytes > 0) {
        const startTime = performance.now();
        await this.simulateDelay(TRANSFER_STEP_MS, signal);
        const bytesPerMs = (this.mbps[direction] * 1000) / 8 / this.pendingTransferCount;
        remainingBytes -= bytesPerMs * (performance.now() - startTime);
      }
    } finally {
      this.pendingTransferCount -= 1;
    }
  }

  private async simulateDelay(durationMs: number, signal: AbortSignal): Promise<void> {
    await delay(durationMs, { signal }).catch(() => {
      throw new RequestError('cancelled', 'signal was aborted');
    });
    if (this.failure) throw new RequestError(this.failure, `failure is set to ${this.failure}`);
  }
}
