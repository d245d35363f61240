import type { FakeClock } from '@dev/fakes/FakeClock';

/** Returns the panel's status message. */
export function advanceClock(clock: FakeClock, durationMs: number): string {
  clock.advanceTime(durationMs);
  return `The clock reads ${new Date(clock.getTime()).toLocaleString()}.`;
}
