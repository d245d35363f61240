import { compareScans } from '@/services/history/compareScans';
import { deleteScan } from '@/services/history/deleteScan';
import { listScans } from '@/services/history/listScans';
import { getScanResult } from '@/services/scan/getScanResult';
import { saveEarlyResults } from '@/services/scan/saveEarlyResults';
import type { Page } from '@/types/page';
import type { ScanSummary } from '@/types/scanViews';

import { baseApi, createQueryFn, definePagedQuery } from './baseApi';

const providesTags = ['Inventory'] as const;
const invalidatesTags = providesTags;

const scansApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getScanResult: build.query({ queryFn: createQueryFn(getScanResult), providesTags }),
    compareScans: build.query({ queryFn: createQueryFn(compareScans), providesTags }),
    listScans: build.infiniteQuery<Page<ScanSummary>, { networkId?: string }, number>({
      ...definePagedQuery(listScans),
      providesTags,
    }),
    saveEarlyResults: build.mutation({ queryFn: createQueryFn(saveEarlyResults), invalidatesTags }),
    deleteScan: build.mutation({ queryFn: createQueryFn(deleteScan), invalidatesTags }),
  }),
});

export const {
  useGetScanResultQuery,
  useCompareScansQuery,
  useListScansInfiniteQuery,
  useSaveEarlyResultsMutation,
  useDeleteScanMutation,
} = scansApi;
