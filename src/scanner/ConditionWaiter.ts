interface PendingWait {
  isSatisfied: () => boolean;
  finishWait: () => void;
}

/** Owns the timers of one scan, so that `close` ends every wait at once. */
export class ConditionWaiter {
  private readonly pendingWaits = new Set<PendingWait>();
  private isClosed = false;

  /** Resolves when `isSatisfied` returns true, after `timeoutMs`, or on `close`. */
  async waitUntil(isSatisfied: () => boolean, timeoutMs: number): Promise<void> {
    if (this.isClosed || isSatisfied()) return;

    await new Promise<void>((resolve) => {
      const finishWait = () => {
        clearTimeout(timer);
        this.pendingWaits.delete(pendingWait);
        resolve();
      };
      const timer = setTimeout(finishWait, timeoutMs);
      const pendingWait = { isSatisfied, finishWait };
      this.pendingWaits.add(pendingWait);
    });
  }

  waitForDelay(delayMs: number): Promise<void> {
    return this.waitUntil(() => false, delayMs);
  }

  /** Call it after each change to state that a condition reads. */
  checkConditions(): void {
    for (const { isSatisfied, finishWait } of this.pendingWaits) {
      if (this.isClosed || isSatisfied()) finishWait();
    }
  }

  close(): void {
    this.isClosed = true;
    this.checkConditions();
  }
}
