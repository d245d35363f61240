import { formatDay } from '@/i18n/dateText';

import type { ListGroup } from './GroupedList';

/** Groups `items` by calendar day, in order of each day's first item. */
export function groupByDay<Item>(
  items: Item[],
  getTime: (item: Item) => number,
  now: number,
): ListGroup<Item>[] {
  const groups = new Map<string, ListGroup<Item>>();
  for (const item of items) {
    const time = getTime(item);
    const key = new Date(time).toDateString();
    const group = groups.get(key) ?? { key, title: formatDay(time, now), data: [] };
    group.data.push(item);
    groups.set(key, group);
  }
  return [...groups.values()];
}
