interface PendingWait {
  isSatisfied: () => boolean;
  finishWait: () => void;
}

/** Owns the timers of one scan, so that `close` ends every wait at once. */
export class ConditionWaiter {
  /** Grouped by address, so that the cost of a packet does not grow with the number of hosts. */
  private readonly waitsByIp = new Map<string | null, Set<PendingWait>>();
  private isClosed = false;

  /** Resolves when `isSatisfied` is true at a check of `ip`, after `timeoutMs`, or on `close`. */
  async waitUntil(isSatisfied: () => boolean, timeoutMs: number, ip: string | null): Promise<void> {
    if (this.isClosed || isSatisfied()) return;

    const pendingWaits = this.waitsByIp.get(ip) ?? new Set();
    this.waitsByIp.set(ip, pendingWaits);
    await new Promise<void>((resolve) => {
      const finishWait = () => {
        clearTimeout(timer);
        pendingWaits.delete(pendingWait);
        resolve();
      };
      const timer = setTimeout(finishWait, timeoutMs);
      const pendingWait = { isSatisfied, finishWait };
      pendingWaits.add(pendingWait);
    });
  }

  waitForDelay(delayMs: number): Promise<void> {
    return this.waitUntil(() => false, delayMs, null);
  }

  /** Call it after each change to state that a condition of `ip` reads. */
  checkConditions(ip: string): void {
    for (const { isSatisfied, finishWait } of this.waitsByIp.get(ip) ?? []) {
      if (isSatisfied()) finishWait();
    }
  }

  close(): void {
    this.isClosed = true;
    for (const pendingWaits of this.waitsByIp.values()) {
      pendingWaits.forEach(({ finishWait }) => finishWait());
    }
  }
}
