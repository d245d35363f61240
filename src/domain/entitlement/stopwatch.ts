import type { Stopwatch } from '@/types/entitlement';

export function startStopwatch(now: number): Stopwatch {
  return { elapsedMs: 0, latestTime: now, previousTime: now };
}

/**
 * Adds a clock reading. `elapsedMs` never decreases, and keeps increasing while the clock is set
 * back. The jump with which such a clock returns to `latestTime` is not counted.
 */
export function advanceStopwatch(stopwatch: Stopwatch, now: number): Stopwatch {
  const { elapsedMs, latestTime, previousTime } = stopwatch;
  // A corrected clock can read less than `latestTime`, so the nearer reading starts the interval.
  const intervalStart = latestTime - now < now - previousTime ? latestTime : previousTime;
  return {
    elapsedMs: elapsedMs + Math.max(0, now - intervalStart),
    latestTime: Math.max(latestTime, now),
    previousTime: now,
  };
}
