import { DEFAULT_TIME_ZONE, getCalendarDate } from '@windrow/domain';
import { addHours } from 'date-fns';
import { randomUUID } from 'node:crypto';

import { CROPS } from './demo-catalog';

export interface DemoSeason {
  name: string;
  isCurrent: boolean;
  /** Days from today. */
  startDay: number;
  endDay: number;
  priceRatio: number;
  idByProductId: Record<string, string>;
}

export function getLocalDate(time: Date): string {
  return getCalendarDate(time, DEFAULT_TIME_ZONE);
}

/** Returns 08:00 in Çumra, `day` days from today. */
export function getWorkdayStart(day: number): Date {
  return addHours(new Date(`${getLocalDate(new Date())}T08:00:00+03:00`), 24 * day);
}

function buildSeason(middleDay: number, priceRatio: number): DemoSeason {
  return {
    name: getLocalDate(getWorkdayStart(middleDay)).slice(0, 4),
    isCurrent: middleDay === 0,
    startDay: middleDay - 65,
    endDay: middleDay + 65,
    priceRatio,
    idByProductId: Object.fromEntries(
      Object.values(CROPS).map(({ product }) => [product.id, randomUUID()]),
    ),
  };
}

export const PREVIOUS_SEASON = buildSeason(-365, 0.8);
export const CURRENT_SEASON = buildSeason(0, 1);
/** When the owner enters the machines, parties and parcels. */
export const SETUP_TIME = getWorkdayStart(PREVIOUS_SEASON.startDay - 7);
