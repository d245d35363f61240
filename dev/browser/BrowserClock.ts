import { FakeClock } from '@dev/fakes/FakeClock';

const STORAGE_KEY = 'clockOffsetMs';

function readOffsetMs(): number {
  return Number(localStorage.getItem(STORAGE_KEY));
}

/** Keeps its offset across a reload, which would otherwise date saved scans in the future. */
export class BrowserClock extends FakeClock {
  constructor() {
    super(() => Date.now() + readOffsetMs());
  }

  override advanceTime(durationMs: number): void {
    localStorage.setItem(STORAGE_KEY, String(readOffsetMs() + durationMs));
  }

  override resetOffset(): void {
    localStorage.removeItem(STORAGE_KEY);
  }
}
