import { getStorageUsage } from '@/services/storage/getStorageUsage';

import { baseApi, createQueryFn } from './baseApi';

const storageApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getStorageUsage: build.query({
      queryFn: createQueryFn(getStorageUsage),
      providesTags: ['Inventory'],
      // Exports change the size without invalidating a tag.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useGetStorageUsageQuery } = storageApi;
