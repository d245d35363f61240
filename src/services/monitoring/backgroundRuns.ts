import type { Unsubscribe } from '@/types/services';
import { addAbortListener } from '@/utils/addAbortListener';
import { ListenerSet } from '@/utils/ListenerSet';

interface ActiveRun {
  completion: Promise<void>;
  abortRun(): void;
}

const activeRuns = new Set<ActiveRun>();
const runEndListeners = new ListenerSet();

/** Runs `operation` with a signal that `systemSignal` and `cancelBackgroundRuns` both abort. */
export async function trackBackgroundRun(
  systemSignal: AbortSignal,
  operation: (signal: AbortSignal) => Promise<void>,
): Promise<void> {
  const abortController = new AbortController();
  const abortRun = () => abortController.abort();
  const removeAbortListener = addAbortListener(systemSignal, abortRun);

  const run = { abortRun, completion: operation(abortController.signal) };
  activeRuns.add(run);
  try {
    await run.completion;
  } finally {
    removeAbortListener();
    activeRuns.delete(run);
    runEndListeners.emit();
  }
}

/** Resolves after every active run has written its last result. */
export async function cancelBackgroundRuns(): Promise<void> {
  activeRuns.forEach((run) => run.abortRun());
  await Promise.allSettled([...activeRuns].map((run) => run.completion));
}

export function addRunEndListener(listener: () => void): Unsubscribe {
  return runEndListeners.add(listener);
}
