import { prepareApp } from '@/services/startup/prepareApp';

import { baseApi, createQueryFn } from './baseApi';

const systemApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    prepareApp: build.query({ queryFn: createQueryFn(prepareApp) }),
    getWifiInfo: build.query({
      queryFn: createQueryFn(({ wifi }) => wifi.getWifiInfo()),
      providesTags: ['Wifi'],
    }),
    copyText: build.mutation({
      queryFn: createQueryFn(({ system }, text: string) => system.copyText(text)),
    }),
    openUrl: build.mutation({
      queryFn: createQueryFn(({ system }, url: string) => system.openUrl(url)),
    }),
  }),
});

export const { usePrepareAppQuery, useGetWifiInfoQuery, useCopyTextMutation, useOpenUrlMutation } =
  systemApi;
