import { getSecurityChecks } from '@/services/security/getSecurityChecks';

import { baseApi, createQueryFn } from './baseApi';

const securityApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getSecurityChecks: build.query({
      queryFn: createQueryFn(getSecurityChecks),
      providesTags: ['Inventory'],
    }),
  }),
});

export const { useGetSecurityChecksQuery } = securityApi;
