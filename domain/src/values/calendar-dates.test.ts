import { describe, expect, it } from 'vitest';

import { getCalendarDate, isValidTimeZone } from './calendar-dates';

describe('getCalendarDate', () => {
  it.each([
    ['2026-07-05T20:30:00.000Z', 'Europe/Istanbul', '2026-07-05'],
    ['2026-07-05T21:00:00.000Z', 'Europe/Istanbul', '2026-07-06'],
    ['2027-01-01T05:59:59.999Z', 'America/Chicago', '2026-12-31'],
    ['2026-07-05T23:30:00.000Z', 'Europe/London', '2026-07-06'],
    ['2026-12-05T23:30:00.000Z', 'Europe/London', '2026-12-05'],
    ['2028-02-28T18:30:00.000Z', 'Asia/Kolkata', '2028-02-29'],
  ])('converts %s in %s to %s', (instant, timeZone, expected) => {
    expect(getCalendarDate(instant, timeZone)).toBe(expected);
  });
});

describe('isValidTimeZone', () => {
  it.each([
    ['Europe/Istanbul', true],
    ['UTC', true],
    ['Mars/Olympus', false],
    ['', false],
  ])('evaluates %j as %s', (timeZone, expected) => {
    expect(isValidTimeZone(timeZone)).toBe(expected);
  });
});
