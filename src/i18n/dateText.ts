import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/config/time';

import { i18n } from './index';

/** `inline` is for the middle of a sentence: "today", not "Today". */
type TextPosition = 'start' | 'inline';

// An undefined locale selects the date order and hour cycle of the phone's locale.
const timeFormat = new Intl.DateTimeFormat(undefined, { timeStyle: 'short' });
const dayFormat = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const dateFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

export function formatTime(time: number): string {
  return timeFormat.format(time);
}

export function formatDate(time: number): string {
  return dateFormat.format(time);
}

/** "Today", "Yesterday", or the date, with the year only if it is not the current one. */
export function formatDay(time: number, now: number, position: TextPosition = 'start'): string {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === 0) return i18n.t(`time.today.${position}`);
  if (dayCount === 1) return i18n.t(`time.yesterday.${position}`);
  return isSameYear(time, now) ? dayFormat.format(time) : formatDate(time);
}

export function formatDayAndTime(time: number, now: number, position?: TextPosition): string {
  return i18n.t('time.dayAndTime', { day: formatDay(time, now, position), time: formatTime(time) });
}

export function formatDayRange(startTime: number, endTime: number, now: number): string {
  const start = formatDay(startTime, now);
  if (differenceInCalendarDays(endTime, startTime) === 0) return start;
  return i18n.t('time.range', { start, end: formatDay(endTime, now, 'inline') });
}

/** "just now", "5 minutes ago", "2 hours ago" or "3 days ago". */
export function formatAge(time: number, now: number): string {
  const ageMs = now - time;
  if (ageMs < MINUTE_MS) return i18n.t('time.justNow');
  if (ageMs < HOUR_MS) return i18n.t('time.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return i18n.t('time.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
  return i18n.t('time.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
}
