import type { BackgroundScheduler } from '@/types/monitoring';

/** SCAFFOLD */
export class FakeBackgroundScheduler implements BackgroundScheduler {
  async unregisterTask() {}
}
