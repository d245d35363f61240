import type {
  NotificationBatch,
  NotificationTarget,
  Notifier,
  PermissionStatus,
  Unsubscribe,
} from '@/types/services';
import { ListenerSet } from '@/utils/ListenerSet';

export class FakeNotifier implements Notifier {
  readonly scheduledBatches: NotificationBatch[] = [];
  permissionStatus: PermissionStatus = 'granted';
  /** The status after the next prompt. */
  promptResult: PermissionStatus = 'granted';
  /** The notification whose tap launched the app. */
  launchTarget: NotificationTarget | null = null;
  private readonly tapListeners = new ListenerSet<NotificationTarget>();

  async schedule(batch: NotificationBatch): Promise<void> {
    if (this.permissionStatus === 'granted') this.scheduledBatches.push(batch);
  }

  async dismissNotifications(): Promise<void> {
    this.scheduledBatches.length = 0;
  }

  async getPermissionStatus(): Promise<PermissionStatus> {
    return this.permissionStatus;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permissionStatus === 'denied') this.permissionStatus = this.promptResult;
    return this.permissionStatus;
  }

  addTapListener(listener: (target: NotificationTarget) => void): Unsubscribe {
    if (this.launchTarget) listener(this.launchTarget);
    this.launchTarget = null;
    return this.tapListeners.add(listener);
  }

  tapNotification(target: NotificationTarget): void {
    this.tapListeners.emit(target);
  }
}
