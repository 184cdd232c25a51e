import type { CalendarDate, Season } from '@windrow/domain';

export function getCalendarYearSeason(date: CalendarDate): Pick<Season, 'name' | 'start' | 'end'> {
  const year = date.slice(0, 4);
  return { name: year, start: `${year}-01-01`, end: `${year}-12-31` };
}

/** Returns the season to preselect in a form, which exists when exactly one is active. */
export function getDefaultSeasonId(seasons: Season[]): string | undefined {
  const activeSeasons = seasons.filter(({ active }) => active);
  return activeSeasons.length === 1 ? activeSeasons[0].id : undefined;
}
