import { useEffect } from 'react';

import { baseApi, TAG_TYPES } from '@/store/api/baseApi';
import { useAppDispatch } from '@/store/hooks';

import { useServices } from './useServices';

/** Reloads the open screens after a Wi-Fi change, and when the app returns to the foreground. */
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
}
