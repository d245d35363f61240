import { delay, noop } from 'es-toolkit';

import {
  SPEED_PROGRESS_INTERVAL_MS,
  STREAM_REQUEST_DURATIONS_MS,
  TRANSFER_DURATION_MS,
  TRANSFER_LIMITS,
} from '@/config/tools';
import {
  buildSpeedSamples,
  calculateNextRequestBytes,
  calculateSteadyMbps,
  MIN_REQUEST_BYTES,
  type Transfer,
} from '@/domain/tools/throughput';
import { RequestError } from '@/types/errors';
import type { SpeedApi } from '@/types/speedApi';
import type { SpeedSample } from '@/types/toolResult';
import type { TransferDirection } from '@/types/toolViews';
import { addAbortListener } from '@/utils/addAbortListener';

/** A request that is pending for longer counts as having transferred nothing. */
const STALLED_REQUEST_MS = TRANSFER_DURATION_MS / 2;

export interface Throughput {
  mbps: number;
  samples: SpeedSample[];
}

/**
 * Measures one direction, once. It counts only completed requests: progress events include bytes
 * that are still in the send buffer, and those of a captive portal's page.
 */
export class ThroughputMeter {
  private readonly abortController = new AbortController();
  private readonly transfers: Transfer[] = [];
  private readonly pendingRequests = new Set<Omit<Transfer, 'endMs'>>();
  private requestedBytes = 0;
  private completedBytes = 0;
  private startTime = 0;

  constructor(
    private readonly speedApi: SpeedApi,
    private readonly direction: TransferDirection,
    private readonly latencyMs: number,
  ) {}

  async measureThroughput(
    signal: AbortSignal,
    onProgress: (throughput: Throughput, fraction: number) => void,
  ): Promise<Throughput> {
    const stopStreams = () => this.abortController.abort();
    const removeAbortListener = addAbortListener(signal, stopStreams);
    this.startTime = performance.now();
    const deadlineTimer = setTimeout(stopStreams, TRANSFER_DURATION_MS);
    const progressTimer = setInterval(() => {
      const throughput = this.calculateThroughput();
      if (throughput) onProgress(throughput, this.calculateFraction());
    }, SPEED_PROGRESS_INTERVAL_MS);

    try {
      await Promise.all(
        STREAM_REQUEST_DURATIONS_MS.map((targetMs, index) => this.runStream(targetMs, index)),
      );
    } finally {
      stopStreams();
      clearTimeout(deadlineTimer);
      clearInterval(progressTimer);
      removeAbortListener();
    }

    if (signal.aborted) throw new RequestError('cancelled', `The ${this.direction} was aborted`);
    const throughput = this.calculateThroughput();
    if (throughput) return throughput;
    throw new RequestError('timeout', `No ${this.direction} completed in ${STALLED_REQUEST_MS} ms`);
  }

  private async runStream(targetMs: number, streamIndex: number): Promise<void> {
    const { signal } = this.abortController;
    const { maxRequestBytes, maxTotalBytes } = TRANSFER_LIMITS[this.direction];
    const sizeOptions = { targetMs, latencyMs: this.latencyMs, maxBytes: maxRequestBytes };
    let nextBytes = MIN_REQUEST_BYTES;

    // Streams that start together wait for their responses together, which leaves the link idle.
    const startDelayMs = (this.latencyMs * streamIndex) / (STREAM_REQUEST_DURATIONS_MS.length - 1);
    await delay(startDelayMs, { signal }).catch(noop);

    while (!signal.aborted && this.requestedBytes < maxTotalBytes) {
      const byteCount = Math.min(nextBytes, maxTotalBytes - this.requestedBytes);
      const request = { startMs: this.getElapsedMs(), byteCount };
      this.requestedBytes += byteCount;
      this.pendingRequests.add(request);
      try {
        await this.speedApi[`${this.direction}Bytes`](byteCount, { signal });
      } catch (error) {
        if (signal.aborted) return;
        throw error;
      }
      const transfer = { ...request, endMs: this.getElapsedMs() };
      this.pendingRequests.delete(request);
      this.transfers.push(transfer);
      this.completedBytes += byteCount;
      nextBytes = calculateNextRequestBytes(transfer, sizeOptions);
    }
  }

  /** Returns null before every stream has a result, and while all of them are stalled. */
  private calculateThroughput(): Throughput | null {
    const elapsedMs = this.getElapsedMs();
    const stallThresholdMs = elapsedMs - STALLED_REQUEST_MS;
    // The byte count is complete only until the start of the oldest pending request.
    const pendingStartTimes = [...this.pendingRequests].map(({ startMs }) => startMs);
    const durationMs = Math.max(Math.min(elapsedMs, ...pendingStartTimes), stallThresholdMs);

    const hasCompletedTransfer = this.transfers.some(({ endMs }) => endMs <= durationMs);
    const hasRecentTransfer = this.transfers.some(({ endMs }) => endMs > stallThresholdMs);
    if (!hasCompletedTransfer || !hasRecentTransfer) return null;
    return {
      mbps: calculateSteadyMbps(this.transfers, durationMs),
      samples: buildSpeedSamples(this.transfers, durationMs),
    };
  }

  private calculateFraction(): number {
    const byteFraction = this.completedBytes / TRANSFER_LIMITS[this.direction].maxTotalBytes;
    return Math.min(Math.max(this.getElapsedMs() / TRANSFER_DURATION_MS, byteFraction), 1);
  }

  private getElapsedMs(): number {
    return performance.now() - this.startTime;
  }
}
