import { getInternetConnection } from '@/services/tools/connection';
import { getWifiDetails } from '@/services/tools/getWifiDetails';
import { saveSnapshot } from '@/services/tools/saveSnapshot';
import { surveyChannels } from '@/services/tools/surveyChannels';
import {
  deleteToolResult,
  getToolResult,
  listRecentToolResults,
} from '@/services/tools/toolResults';

import { baseApi, createQueryFn } from './baseApi';

const LIVE_TAGS = ['Wifi', 'Permissions', 'Entitlement'] as const;

/** Renaming, merging or deleting a network changes its results too. */
const RESULT_TAGS = ['Inventory'] as const;

const toolsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getInternetConnection: build.query({
      queryFn: createQueryFn(getInternetConnection),
      providesTags: LIVE_TAGS,
    }),
    getWifiDetails: build.query({
      queryFn: createQueryFn(getWifiDetails),
      providesTags: LIVE_TAGS,
    }),
    surveyChannels: build.query({
      queryFn: createQueryFn(surveyChannels),
      providesTags: LIVE_TAGS,
    }),
    getToolResult: build.query({
      queryFn: createQueryFn(getToolResult),
      providesTags: RESULT_TAGS,
    }),
    listRecentToolResults: build.query({
      queryFn: createQueryFn(listRecentToolResults),
      providesTags: RESULT_TAGS,
    }),
    saveSnapshot: build.mutation({
      queryFn: createQueryFn(saveSnapshot),
      invalidatesTags: RESULT_TAGS,
    }),
    deleteToolResult: build.mutation({
      queryFn: createQueryFn(deleteToolResult),
      invalidatesTags: RESULT_TAGS,
    }),
  }),
});

export const {
  useGetInternetConnectionQuery,
  useGetWifiDetailsQuery,
  useSurveyChannelsQuery,
  useGetToolResultQuery,
  useListRecentToolResultsQuery,
  useSaveSnapshotMutation,
  useDeleteToolResultMutation,
} = toolsApi;
