import { getCalendarDate, type CalendarDate, type Instant } from '@windrow/domain';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

const MAX_UTC_OFFSET_MS = 14 * millisecondsInHour;
/** Every UTC offset is a multiple of this. */
const UTC_OFFSET_STEP_MS = 15 * millisecondsInMinute;

function findDayStartMs(utcMidnightMs: number, timeZone: string): number {
  let timeMs = utcMidnightMs - MAX_UTC_OFFSET_MS;
  while (Date.parse(getCalendarDate(new Date(timeMs), timeZone)) < utcMidnightMs) {
    timeMs += UTC_OFFSET_STEP_MS;
  }
  return timeMs;
}

export function getDayStart(date: CalendarDate, timeZone: string): Instant {
  return new Date(findDayStartMs(Date.parse(date), timeZone)).toISOString();
}

/** Returns the last millisecond of `date` in `timeZone`. */
export function getDayEnd(date: CalendarDate, timeZone: string): Instant {
  return new Date(findDayStartMs(Date.parse(date) + millisecondsInDay, timeZone) - 1).toISOString();
}

/** Returns the instant of `date` that is as long after local midnight as `instant` is. */
export function moveInstantToDate(instant: Instant, date: CalendarDate, timeZone: string): Instant {
  const sinceMidnightMs =
    Date.parse(instant) - Date.parse(getDayStart(getCalendarDate(instant, timeZone), timeZone));
  const movedMs = Date.parse(getDayStart(date, timeZone)) + sinceMidnightMs;
  return new Date(Math.min(movedMs, Date.parse(getDayEnd(date, timeZone)))).toISOString();
}
