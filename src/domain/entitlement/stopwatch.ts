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
  const intervalStart = now >= latestTime ? latestTime : previousTime;
  return {
    elapsedMs: elapsedMs + Math.max(0, now - intervalStart),
    latestTime: Math.max(latestTime, now),
    previousTime: now,
  };
}
