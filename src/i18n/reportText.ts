// A filed report is read later and elsewhere, so its times carry the year and the time zone.
const timestampFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
  timeZoneName: 'short',
});

export function formatTimestamp(time: number): string {
  return timestampFormat.format(time);
}
