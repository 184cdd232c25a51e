import { getCalendarDate, type Instant } from '@windrow/domain';

import { useFormatter } from '@/contexts/session-context';

import { useToday } from './use-today';

/** `formatEventTime` omits the date of an instant that is today. */
export function useEventTimeFormat(): (instant: Instant) => string {
  const formatter = useFormatter();
  const today = useToday();
  return (instant) =>
    getCalendarDate(new Date(instant), formatter.group.timeZone) === today
      ? formatter.formatTime(instant)
      : formatter.formatDateTime(instant);
}
