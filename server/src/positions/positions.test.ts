import { beforeEach, describe, expect, it } from 'vitest';

import {
  listPositions,
  reportPosition,
  sharePosition,
  syncMutation,
} from '@/test/support/api-requests';
import { createTestGroup } from '@/test/support/test-group';
import { recordSocketEvents } from '@/test/support/test-socket';

const SHARING_OFF = ['updateProfile', { sharingLocation: false }];
const getInstant = (offsetMinutes) => new Date(Date.now() + offsetMinutes * 60_000).toISOString();

let owner, operator;
beforeEach(async () => {
  const testGroup = await createTestGroup();
  owner = testGroup.owner;
  operator = await testGroup.addMember('operator');
});

describe('POST /positions', () => {
  it('lists and emits the fix in its own group only', async () => {
    const { events } = await recordSocketEvents(owner, 'position_updated');
    const fix = { lat: 41.5, lng: 29.25, heading: 90, accuracyM: 4.5, at: getInstant(-1) };

    await sharePosition((await createTestGroup()).owner);
    await sharePosition(operator, fix);

    const expected = [{ ...fix, memberId: operator.member.id, speed: null }];
    expect(await listPositions(owner)).toEqual(expected);
    await expect.poll(() => events).toEqual(expected);
  });

  it('neither stores nor emits an older fix', async () => {
    const { events } = await recordSocketEvents(owner, 'position_updated');
    await sharePosition(operator, { lat: 2, at: getInstant(-2) });

    await reportPosition(operator, { lat: 1, at: getInstant(-3) });

    expect(await listPositions(owner)).toMatchObject([{ lat: 2 }]);
    await reportPosition(operator, { lat: 3 });
    await expect.poll(() => events).toMatchObject([{ lat: 2 }, { lat: 3 }]);
  });

  it('accepts a later fix after one from a clock that was a day ahead', async () => {
    await sharePosition(operator, { lat: 1, at: getInstant(1439), sentAt: getInstant(1440) });

    await reportPosition(operator, { lat: 2 });

    expect(await listPositions(owner)).toMatchObject([{ lat: 2 }]);
  });
});

describe('updateProfile', () => {
  it.each([
    ['REST', () => operator.submitMutation(...SHARING_OFF)],
    ['sync', () => syncMutation(operator, ...SHARING_OFF)],
  ])('erases the position when sharing turns off through %s', async (_path, stopSharing) => {
    await sharePosition(operator);
    await sharePosition(owner);
    const { events } = await recordSocketEvents(owner, 'position_removed');

    await stopSharing();

    expect(await listPositions(owner)).toMatchObject([{ memberId: owner.member.id }]);
    await expect.poll(() => events).toEqual([{ memberId: operator.member.id }]);
  });

  it('leaves no position when fixes arrive while sharing turns off', async () => {
    await sharePosition(operator);
    const reportUntilRejected = () => reportPosition(operator).then(reportUntilRejected);

    await Promise.allSettled([
      ...Array.from({ length: 4 }, reportUntilRejected),
      operator.submitMutation(...SHARING_OFF),
    ]);

    expect(await listPositions(owner)).toEqual([]);
  });

  it('keeps the position when another field changes', async () => {
    await sharePosition(operator);

    await operator.submitMutation('updateProfile', { displayName: 'Okan Kaya' });

    expect(await listPositions(owner)).toHaveLength(1);
  });
});
