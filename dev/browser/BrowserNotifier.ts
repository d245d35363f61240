import type { NotificationBatch } from '@/types/services';
import { ListenerSet } from '@/utils/ListenerSet';
import { FakeNotifier } from '@dev/fakes/FakeNotifier';

/** Reports its latest notification, so that `NotificationBanner` can draw it. */
export class BrowserNotifier extends FakeNotifier {
  readonly batchListeners = new ListenerSet<NotificationBatch | undefined>();

  override async schedule(batch: NotificationBatch): Promise<void> {
    await super.schedule(batch);
    this.batchListeners.emit(this.scheduledBatches.at(-1));
  }

  override async dismissNotifications(): Promise<void> {
    await super.dismissNotifications();
    this.batchListeners.emit(undefined);
  }
}
