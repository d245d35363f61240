import type { Unsubscribe } from '@/types/services';

interface ActiveRun {
  completion: Promise<void>;
  abort(): void;
}

const activeRuns = new Set<ActiveRun>();
const runEndListeners = new Set<() => void>();

/** Runs `operation` with a signal that `systemSignal` and `cancelBackgroundRuns` both abort. */
export async function trackBackgroundRun(
  systemSignal: AbortSignal,
  operation: (signal: AbortSignal) => Promise<void>,
): Promise<void> {
  const abortController = new AbortController();
  const abort = () => abortController.abort();
  if (systemSignal.aborted) abort();
  systemSignal.addEventListener('abort', abort);

  const run = { abort, completion: operation(abortController.signal) };
  activeRuns.add(run);
  try {
    await run.completion;
  } finally {
    activeRuns.delete(run);
    runEndListeners.forEach((listener) => listener());
  }
}

/** Resolves after every active run has written its last result. */
export async function cancelBackgroundRuns(): Promise<void> {
  activeRuns.forEach((run) => run.abort());
  await Promise.allSettled([...activeRuns].map((run) => run.completion));
}

export function addRunEndListener(listener: () => void): Unsubscribe {
  runEndListeners.add(listener);
  return () => void runEndListeners.delete(listener);
}
