import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/config/time';

import { formatAge, formatDay, formatDayRange } from './dateText';

const NOW = new Date(2027, 0, 8, 0, 30).getTime();

it('calls an hour before midnight "Yesterday"', () => {
  expect(formatDay(NOW - HOUR_MS, NOW)).toBe('Yesterday');
});

it('adds the year only to a date in another year', () => {
  expect(formatDay(NOW - 3 * DAY_MS, NOW)).not.toContain('2027');
  expect(formatDay(NOW - 30 * DAY_MS, NOW)).toContain('2026');
});

it('shortens a range within one day to that day', () => {
  expect(formatDayRange(NOW - MINUTE_MS, NOW, NOW)).toBe('Today');
});

it.each([
  [-HOUR_MS, 'just now'],
  [MINUTE_MS, '1 minute ago'],
  [23 * HOUR_MS, '23 hours ago'],
  [3 * DAY_MS, '3 days ago'],
])('formats an age of %i ms as %p', (ageMs, expected) => {
  expect(formatAge(NOW - ageMs, NOW)).toBe(expected);
});
