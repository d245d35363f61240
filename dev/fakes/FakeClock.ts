import type { Clock } from '@/types/services';

/** A source of time plus an adjustable offset. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  constructor(private readonly getBaseTime: () => number = Date.now) {}

  getTime(): number {
    return this.getBaseTime() + this.offsetMs;
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  resetOffset(): void {
    this.offsetMs = 0;
  }
}
