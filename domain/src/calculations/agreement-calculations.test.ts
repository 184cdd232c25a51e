import { describe, expect, it } from 'vitest';

import { calculateAreaVariances } from './agreement-calculations';

const AREA_BY_PARCEL_ID = new Map([
  ['west', 4000],
  ['east', 6000],
]);

function buildAgreement(id, parcelIds, contractedM2, overrides = {}) {
  return { id, parcelIds, contractedM2, seasonId: 'summer', cancelledAt: null, ...overrides };
}

function getPercentById(agreements) {
  const variances = calculateAreaVariances(agreements, AREA_BY_PARCEL_ID);
  return Object.fromEntries([...variances].map(([id, { percent }]) => [id, percent]));
}

describe('calculateAreaVariances', () => {
  it.each([
    [10_000, 9000, 11.1, true],
    [10_504, 10_000, 5, false],
    [10_505, 10_000, 5.1, true],
    [9496, 10_000, -5, false],
    [9495, 10_000, -5.1, true],
    [9999, 10_000, 0, false],
  ])(
    'compares %i m² with a contracted %i m² as %d percent',
    (markedM2, contractedM2, percent, isBeyondTolerance) => {
      const agreements = [buildAgreement('first', ['parcel'], contractedM2)];

      const variances = calculateAreaVariances(agreements, new Map([['parcel', markedM2]]));

      expect(variances.get('first')).toMatchObject({ markedM2, percent, isBeyondTolerance });
    },
  );

  it('compares agreements on different parcels separately', () => {
    const agreements = [
      buildAgreement('first', ['west'], 5000),
      buildAgreement('second', ['east'], 5000),
    ];

    expect(getPercentById(agreements)).toEqual({ first: -20, second: 20 });
  });

  it('counts each parcel once across agreements that a third one connects', () => {
    const agreements = [
      buildAgreement('first', ['west'], 2000),
      buildAgreement('second', ['east'], 2000),
      buildAgreement('third', ['west', 'east'], 4000),
    ];

    expect(getPercentById(agreements)).toEqual({ first: 25, second: 25, third: 25 });
  });

  it('compares agreements of different seasons separately', () => {
    const agreements = [
      buildAgreement('first', ['west'], 4000),
      buildAgreement('second', ['west'], 4000, { seasonId: 'autumn' }),
    ];

    expect(getPercentById(agreements)).toEqual({ first: 0, second: 0 });
  });

  it('ignores a cancelled agreement', () => {
    const cancelled = buildAgreement('second', ['west'], 4000, {
      cancelledAt: '2026-07-05T10:00:00.000Z',
    });

    expect(getPercentById([buildAgreement('first', ['west'], 4000), cancelled])).toEqual({
      first: 0,
    });
  });
});
