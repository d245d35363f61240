import { findReportScan } from '@/services/reports/findReportScan';

import { baseApi, createQueryFn } from './baseApi';

const reportsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    findReportScan: build.query({
      queryFn: createQueryFn(findReportScan),
      providesTags: ['Inventory'],
    }),
  }),
});

export const { useFindReportScanQuery } = reportsApi;
