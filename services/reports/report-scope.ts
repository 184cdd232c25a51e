import { getDayEnd, getDayStart } from '@/lib/day-bounds';

import type { LocalOrm } from '../database/local-database';
import { selectReportSeasons, type ReportScope } from '../database/queries/quantity-report-queries';
import type { ReportContext, ReportFilter } from './report-types';

export const EMPTY_FILTER: ReportFilter = { seasonId: null, startDate: null, endDate: null };

/** These sort before and after every stored date and instant. */
const MIN_BOUND = '0000-00-00';
const MAX_BOUND = '9999-99-99';

export function isRangeInverted({ startDate, endDate }: ReportFilter): boolean {
  return startDate !== null && endDate !== null && startDate > endDate;
}

/** Converts the dates to instants once, so that queries compare strings. */
export async function resolveScope(
  orm: LocalOrm,
  { seasonId, startDate, endDate }: ReportFilter,
  timeZone: string,
): Promise<ReportScope> {
  const seasons = await selectReportSeasons(orm);
  return {
    season: seasons.find(({ id }) => id === seasonId) ?? null,
    startDate: startDate ?? MIN_BOUND,
    endDate: endDate ?? MAX_BOUND,
    startAt: startDate ? getDayStart(startDate, timeZone) : MIN_BOUND,
    endAt: endDate ? getDayEnd(endDate, timeZone) : MAX_BOUND,
  };
}

export function describePeriod(
  { startDate, endDate }: ReportFilter,
  { t, formatter }: ReportContext,
): string {
  const start = startDate && formatter.formatDate(startDate);
  const end = endDate && formatter.formatDate(endDate);
  if (start && end) return start === end ? start : `${start} – ${end}`;
  if (start) return t('reports.period.from', { date: start });
  return end ? t('reports.period.until', { date: end }) : t('reports.period.all');
}

export function getFileNameDates(
  { startDate, endDate }: ReportFilter,
  { today }: ReportContext,
): string[] {
  return [...new Set([startDate ?? '', endDate ?? today])];
}
