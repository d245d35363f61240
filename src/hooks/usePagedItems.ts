import { useMemo } from 'react';

import type { Page } from '@/types/page';

interface InfiniteQuery<Item> {
  data?: { pages: Page<Item>[] };
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage: () => unknown;
}

export function usePagedItems<Item>(query: InfiniteQuery<Item>) {
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return { items, loadNextPage };
}
