import type { Unsubscribe } from '@/types/services';

/** Unlike `addEventListener`, it calls `listener` at once if `signal` is already aborted. */
export function addAbortListener(
  signal: AbortSignal | undefined,
  listener: () => void,
): Unsubscribe {
  if (signal?.aborted) listener();
  signal?.addEventListener('abort', listener);
  return () => signal?.removeEventListener('abort', listener);
}
