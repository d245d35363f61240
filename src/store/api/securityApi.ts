import { getSecurityChecks } from '@/services/security/getSecurityChecks';

import { baseApi, createQueryFn } from './baseApi';

const securityApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getSecurityChecks: build.query({
      queryFn: createQueryFn(getSecurityChecks),
      // Every check refers to its device, which structural sharing would compare once for each.
      structuralSharing: false,
      providesTags: ['Inventory'],
    }),
  }),
});

export const { useGetSecurityChecksQuery } = securityApi;
