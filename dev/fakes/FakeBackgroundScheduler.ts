import type { BackgroundScheduler } from '@/types/monitoring';

/** Records the registration. It never runs the task. */
export class FakeBackgroundScheduler implements BackgroundScheduler {
  intervalHours: number | null = null;
  registrationCount = 0;

  async getIntervalHours(): Promise<number | null> {
    return this.intervalHours;
  }

  async registerTask(intervalHours: number): Promise<void> {
    this.intervalHours = intervalHours;
    this.registrationCount += 1;
  }

  async unregisterTask(): Promise<void> {
    this.intervalHours = null;
  }
}
