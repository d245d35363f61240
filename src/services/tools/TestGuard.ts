import { NetworkGuard } from '@/services/scan/NetworkGuard';
import type { Services, Unsubscribe } from '@/types/services';
import type { TestOutcome } from '@/types/toolViews';
import { addAbortListener } from '@/utils/addAbortListener';

import type { Connection } from './connection';

const CONNECTION_CHANGED: TestOutcome = { kind: 'failed', reason: 'connectionChanged' };

/** Aborts `signal` when the user cancels a test, or when its measurements stop being valid. */
export class TestGuard {
  /** The first cause of the abort. */
  interruption: TestOutcome | null = null;
  private readonly abortController = new AbortController();
  readonly signal = this.abortController.signal;
  private readonly networkGuard: NetworkGuard | null;

  constructor(
    private readonly services: Pick<Services, 'lifecycle' | 'wifi'>,
    private readonly connection: Connection,
  ) {
    this.networkGuard =
      connection.wifiInfo &&
      new NetworkGuard(services.wifi, connection.wifiInfo, () =>
        this.abortTest(CONNECTION_CHANGED),
      );
  }

  addListeners(cancelSignal: AbortSignal): Unsubscribe {
    const cancelTest = () => this.abortTest({ kind: 'cancelled' });
    const removeAbortListener = addAbortListener(cancelSignal, cancelTest);
    const removeWifiListener = this.services.wifi.addChangeListener(
      () => void this.verifyConnection(),
    );
    // The system suspends timers and sockets in the background.
    const removeStateListener = this.services.lifecycle.addStateListener((state) => {
      if (state === 'background') this.abortTest({ kind: 'failed', reason: 'backgrounded' });
    });

    return () => {
      removeAbortListener();
      removeWifiListener();
      removeStateListener();
    };
  }

  /** Never rejects: an unreadable connection counts as changed. */
  async verifyConnection(): Promise<void> {
    const connectionType = await this.services.wifi.getConnectionType().catch(() => null);
    if (connectionType !== this.connection.connectionType) this.abortTest(CONNECTION_CHANGED);
    await this.networkGuard?.verifyNetwork();
  }

  private abortTest(outcome: TestOutcome): void {
    this.interruption ??= outcome;
    this.abortController.abort();
  }
}
