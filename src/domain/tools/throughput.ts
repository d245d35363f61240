import { clamp, range, round, sortBy, sumBy } from 'es-toolkit';

import type { SpeedSample } from '@/types/toolResult';

export const MIN_REQUEST_BYTES = 8000;

const MAX_REQUEST_GROWTH = 4;
const RAMP_UP_BYTE_FRACTION = 0.2;
const SAMPLE_COUNT = 24;

/** A completed request. Times count from the start of its direction. */
export interface Transfer {
  startMs: number;
  endMs: number;
  byteCount: number;
}

/** The size whose bytes would take `targetMs` at the speed of `previous`. */
export function calculateNextRequestBytes(
  previous: Transfer,
  { targetMs, latencyMs, maxBytes }: { targetMs: number; latencyMs: number; maxBytes: number },
): number {
  // Counting the round trip would keep requests small on a distant server or a satellite link.
  const transferMs = Math.max(previous.endMs - previous.startMs - latencyMs, 0);
  const growth = Math.min(targetMs / transferMs, MAX_REQUEST_GROWTH);
  return clamp(Math.round(previous.byteCount * growth), MIN_REQUEST_BYTES, maxBytes);
}

/** Spreads each transfer's bytes evenly over its duration. */
function countBytesUntil(transfers: Transfer[], timeMs: number): number {
  return sumBy(transfers, ({ startMs, endMs, byteCount }) => {
    if (timeMs >= endMs) return byteCount;
    return timeMs > startMs ? (byteCount * (timeMs - startMs)) / (endMs - startMs) : 0;
  });
}

function calculateMeanMbps(transfers: Transfer[], startMs: number, endMs: number): number {
  const byteCount = countBytesUntil(transfers, endMs) - countBytesUntil(transfers, startMs);
  return round((byteCount * 8) / (endMs - startMs) / 1000, 3);
}

/** Defined by bytes, since a fast connection reaches its byte limit within a fixed ramp-up time. */
function findRampUpEnd(transfers: Transfer[], durationMs: number): number {
  const rampUpBytes = countBytesUntil(transfers, durationMs) * RAMP_UP_BYTE_FRACTION;
  const lastTransfer = sortBy(transfers, ['endMs']).find(
    ({ endMs }) => countBytesUntil(transfers, endMs) >= rampUpBytes,
  );
  return Math.min(lastTransfer?.endMs ?? 0, durationMs / 2);
}

/** The mean speed from the end of the ramp-up until `durationMs`, which must be positive. */
export function calculateSteadyMbps(transfers: Transfer[], durationMs: number): number {
  return calculateMeanMbps(transfers, findRampUpEnd(transfers, durationMs), durationMs);
}

/** The earliest start among the transfers that overlap the last one. */
function findFinalTransfersStart(transfers: Transfer[]): number {
  const lastStartMs = Math.max(...transfers.map(({ startMs }) => startMs));
  const finalTransfers = transfers.filter(({ endMs }) => endMs >= lastStartMs);
  return Math.min(...finalTransfers.map(({ startMs }) => startMs));
}

export function buildSpeedSamples(transfers: Transfer[], durationMs: number): SpeedSample[] {
  const intervalMs = durationMs / SAMPLE_COUNT;
  // The final transfers accelerate as other streams end, so only their joint mean is known.
  const finalStartMs = findFinalTransfersStart(transfers);
  return range(SAMPLE_COUNT).map((index) => {
    const startMs = index * intervalMs;
    const mbps =
      startMs > finalStartMs
        ? calculateMeanMbps(transfers, finalStartMs, durationMs)
        : calculateMeanMbps(transfers, startMs, startMs + intervalMs);
    return { elapsedMs: Math.round(startMs + intervalMs), mbps };
  });
}
