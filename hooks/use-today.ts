import { getCalendarDate, type CalendarDate } from '@windrow/domain';

import { useServices } from '@/contexts/services-context';
import { useMembership } from '@/contexts/session-context';

/** Returns the current date in the group's time zone. */
export function useToday(): CalendarDate {
  return getCalendarDate(useServices().clock.getCurrentTime(), useMembership().group.timeZone);
}
