import { loadRecord } from '@/services/entitlement/recordStorage';

import { baseApi, createQueryFn } from './baseApi';

const planApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getEntitlementRecord: build.query({
      queryFn: createQueryFn(loadRecord),
      providesTags: ['Entitlement'],
    }),
  }),
});

export const { useGetEntitlementRecordQuery } = planApi;
