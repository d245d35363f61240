import type { Page } from '@/types/page';

const PAGE_SIZE = 30;

/** The row after the last one of a page shows that another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** `rows` is the result of a query with `LIMIT PAGE_QUERY_LIMIT OFFSET offset`. */
export function createPage<Item>(rows: Item[], offset: number): Page<Item> {
  return {
    items: rows.slice(0, PAGE_SIZE),
    nextOffset: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}
