import { useEffect } from 'react';

import { addRunEndListener } from '@/services/monitoring/backgroundRuns';
import { baseApi, TAG_TYPES } from '@/store/api/baseApi';
import { useAppDispatch } from '@/store/hooks';

import { useServices } from './useServices';

/** Reloads the open screens after a Wi-Fi change, a return to the foreground or a background run. */
export function useLiveRefresh(): void {
  const { wifi, lifecycle } = useServices();
  const dispatch = useAppDispatch();

  useEffect(
    () => wifi.addChangeListener(() => dispatch(baseApi.util.invalidateTags(['Wifi']))),
    [wifi, dispatch],
  );

  useEffect(
    () =>
      lifecycle.addStateListener((state) => {
        if (state === 'foreground') dispatch(baseApi.util.invalidateTags([...TAG_TYPES]));
      }),
    [lifecycle, dispatch],
  );

  useEffect(
    () => addRunEndListener(() => dispatch(baseApi.util.invalidateTags([...TAG_TYPES]))),
    [dispatch],
  );
}
