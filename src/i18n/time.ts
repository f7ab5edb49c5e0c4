import { DateTime, type DateTimeFormatOptions } from 'luxon';

/** A formatter keeps the zone it was made in, so the present offset is applied here instead. */
function local(iso: string, format: DateTimeFormatOptions): string {
  const at = new Date(iso);
  const shifted = at.getTime() - at.getTimezoneOffset() * 60_000;
  return DateTime.fromMillis(shifted, { zone: 'utc' }).toLocaleString(format);
}

export const time = (iso: string): string => local(iso, DateTime.DATETIME_MED);
export const date = (iso: string): string => local(iso, DateTime.DATE_MED);
