import { expect, it } from 'vitest';

import { buildRectangle } from '@/test/support/builders';

import { findCurrentParcel, findParcelAt, selectNextJob, selectShortcutJob } from './parcel-lookup';

const PARCEL = { geometry: buildRectangle(), areaM2: 10_000 };
const POINT = { lat: 41.0001, lng: 29.0001 };
const OPERATOR = {
  id: 'operator',
  role: 'operator',
  status: 'active',
  permissions: ['log_production'],
};
const PLANNED_JOB = { state: 'planned', operatorIds: [OPERATOR.id] };
const STARTED_JOB = { ...PLANNED_JOB, state: 'in_progress' };

it('finds the smaller of two overlapping parcels', () => {
  const innerParcel = { geometry: buildRectangle({ widthM: 50 }), areaM2: 5_000 };

  expect(findParcelAt([PARCEL, innerParcel], POINT)).toBe(innerParcel);
});

it('finds no current parcel for an approximate fix', () => {
  expect(findCurrentParcel([PARCEL], { ...POINT, accuracyM: 2_000 })).toBeUndefined();
});

it.each([
  ['a started job over a planned one', [PLANNED_JOB, STARTED_JOB], STARTED_JOB],
  [
    'the own job over that of others',
    [{ ...STARTED_JOB, operatorIds: [] }, PLANNED_JOB],
    PLANNED_JOB,
  ],
  ['no job when two are started', [STARTED_JOB, { ...STARTED_JOB }], undefined],
  ['no finished job', [{ ...PLANNED_JOB, state: 'done' }], undefined],
])('selects %s', (_, jobs, expectedJob) => {
  expect(selectShortcutJob(jobs, OPERATOR)).toBe(expectedJob);
});

it.each([
  ['the first of two planned jobs', [PLANNED_JOB, { ...PLANNED_JOB }], PLANNED_JOB],
  ['undefined for two started jobs', [STARTED_JOB, { ...STARTED_JOB }], undefined],
  ['undefined for a finished job', [{ ...PLANNED_JOB, state: 'done' }], undefined],
])('selectNextJob returns %s', (_, jobs, expectedJob) => {
  expect(selectNextJob(jobs)).toBe(expectedJob);
});
