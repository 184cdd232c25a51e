import { describe, expect, it } from 'vitest';

import { correctClientTime } from './sync-protocol';

const buildInstant = (time) => `2026-07-05T${time}.000Z`;

describe('correctClientTime at server time 12:00:00', () => {
  it.each([
    ['keeps the time of an accurate clock', '08:00:00', '12:00:00', '08:00:00'],
    ['ignores a skew of 60 s', '08:00:00', '11:59:00', '08:00:00'],
    ['corrects a clock that is 61 s slow', '08:00:00', '11:58:59', '08:01:01'],
    ['corrects a clock that is 3 h fast', '14:00:00', '15:00:00', '11:00:00'],
    ['clamps an unshifted future time', '12:00:30', '12:00:30', '12:00:00'],
    ['clamps a shifted future time', '11:00:00', '09:00:00', '12:00:00'],
  ])('%s', (_title, clientTime, sentAt, expected) => {
    const now = new Date(buildInstant('12:00:00'));

    expect(correctClientTime(buildInstant(clientTime), buildInstant(sentAt), now)).toBe(
      buildInstant(expected),
    );
  });
});
