import type { AppLifecycle, AppLifecycleState, Unsubscribe } from '@/types/services';
import { ListenerSet } from '@/utils/ListenerSet';

export class FakeLifecycle implements AppLifecycle {
  private readonly listeners = new ListenerSet<AppLifecycleState>();

  addStateListener(listener: (state: AppLifecycleState) => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  setState(state: AppLifecycleState): void {
    this.listeners.emit(state);
  }
}
