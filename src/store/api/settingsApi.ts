import { getSettings, updateSettings } from '@/services/settings/settings';
import type { Settings } from '@/types/settings';

import { baseApi, createQueryFn } from './baseApi';

const settingsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getSettings: build.query({ queryFn: createQueryFn(getSettings), providesTags: ['Settings'] }),
    updateSettings: build.mutation<Settings, Partial<Settings>>({
      queryFn: createQueryFn(updateSettings),
      invalidatesTags: ['Settings'],
      // A controlled switch snaps back unless its value changes at once.
      onQueryStarted(changes, { dispatch }) {
        dispatch(
          settingsApi.util.updateQueryData('getSettings', undefined, (settings) => ({
            ...settings,
            ...changes,
          })),
        );
      },
    }),
  }),
});

export const { useGetSettingsQuery, useUpdateSettingsMutation } = settingsApi;
