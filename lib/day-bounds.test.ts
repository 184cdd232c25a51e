import { expect, it } from 'vitest';

import { getDayEnd, getDayStart, moveInstantToDate } from './day-bounds';

it.each([
  ['2026-07-05', 'Europe/Istanbul', '2026-07-04T21:00:00.000Z', '2026-07-05T20:59:59.999Z'],
  ['2026-03-08', 'America/Chicago', '2026-03-08T06:00:00.000Z', '2026-03-09T04:59:59.999Z'],
])('finds the bounds of %s in %s', (date, timeZone, ...expectedBounds) => {
  expect([getDayStart(date, timeZone), getDayEnd(date, timeZone)]).toEqual(expectedBounds);
});

it('keeps the local time of an instant that it moves to another date', () => {
  expect(moveInstantToDate('2026-07-04T22:30:00.000Z', '2026-07-01', 'Europe/Istanbul')).toBe(
    '2026-06-30T22:30:00.000Z',
  );
});
