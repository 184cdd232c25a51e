import type { CalendarDate, Instant } from '../records/record-types';

// Constructing an Intl.DateTimeFormat costs far more than formatting with one.
const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

function createDateFormatter(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
}

export function getCalendarDate(instant: Instant | Date, timeZone: string): CalendarDate {
  const formatter = formatterByTimeZone.get(timeZone) ?? createDateFormatter(timeZone);
  formatterByTimeZone.set(timeZone, formatter);
  const [month, day, year] = formatter.format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

/** `times` must not be empty, and holds either calendar dates or instants. */
export function getLatestTime(times: (CalendarDate | Instant)[]): string {
  return times.reduce((latestTime, time) => (time > latestTime ? time : latestTime));
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    createDateFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}
