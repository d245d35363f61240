import { useEffect, useReducer } from 'react';

import { MINUTE_MS } from '@/config/time';

import { useServices } from './useServices';

/** Returns the clock's time, and renders again each minute and when the app returns. */
export function useCurrentTime(): number {
  const { clock, lifecycle } = useServices();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const interval = setInterval(requestRender, MINUTE_MS);
    return () => clearInterval(interval);
  }, []);
  useEffect(() => lifecycle.addStateListener(() => requestRender()), [lifecycle]);

  return clock.getTime();
}
