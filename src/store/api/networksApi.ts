import { deleteNetwork } from '@/services/networks/deleteNetwork';
import { findCurrentNetwork } from '@/services/networks/findCurrentNetwork';
import { getHomeOverview } from '@/services/home/getHomeOverview';
import { listNetworks } from '@/services/networks/listNetworks';
import { mergeNetworks } from '@/services/networks/mergeNetworks';
import { renameNetwork } from '@/services/networks/renameNetwork';

import { baseApi, createQueryFn } from './baseApi';

const invalidatesTags = ['Inventory'] as const;

const networksApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listNetworks: build.query({
      queryFn: createQueryFn(listNetworks),
      providesTags: ['Inventory'],
    }),
    findCurrentNetwork: build.query({
      queryFn: createQueryFn(findCurrentNetwork),
      providesTags: ['Inventory', 'Wifi'],
    }),
    getHomeOverview: build.query({
      queryFn: createQueryFn(getHomeOverview),
      providesTags: ['Inventory', 'Wifi'],
    }),
    renameNetwork: build.mutation({ queryFn: createQueryFn(renameNetwork), invalidatesTags }),
    mergeNetworks: build.mutation({ queryFn: createQueryFn(mergeNetworks), invalidatesTags }),
    deleteNetwork: build.mutation({ queryFn: createQueryFn(deleteNetwork), invalidatesTags }),
  }),
});

export const {
  useListNetworksQuery,
  useFindCurrentNetworkQuery,
  useGetHomeOverviewQuery,
  useRenameNetworkMutation,
  useMergeNetworksMutation,
  useDeleteNetworkMutation,
} = networksApi;
