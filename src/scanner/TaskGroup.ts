/** Tracks concurrent tasks that can add further tasks. A failed task does not affect the others. */
export class TaskGroup {
  private readonly pendingTasks = new Set<Promise<unknown>>();

  get isIdle(): boolean {
    return this.pendingTasks.size === 0;
  }

  addTask(task: Promise<unknown>): void {
    const trackedTask = task
      .catch((error: unknown) => console.warn('Host inspection task failed', error))
      .finally(() => this.pendingTasks.delete(trackedTask));
    this.pendingTasks.add(trackedTask);
  }

  async waitUntilIdle(): Promise<void> {
    while (!this.isIdle) await Promise.all([...this.pendingTasks]);
  }
}
