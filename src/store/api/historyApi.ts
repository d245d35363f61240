import { listHistory } from '@/services/history/listHistory';
import type { Page } from '@/types/page';
import type { HistoryEntry } from '@/types/toolViews';

import { baseApi, definePagedQuery } from './baseApi';

const historyApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listHistory: build.infiniteQuery<Page<HistoryEntry>, object, number>({
      ...definePagedQuery<HistoryEntry, object>(listHistory),
      providesTags: ['Inventory'],
    }),
  }),
});

export const { useListHistoryInfiniteQuery } = historyApi;
