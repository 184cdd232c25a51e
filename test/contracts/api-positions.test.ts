import { beforeEach, describe, expect, it } from 'vitest';

import { listPositions, reportPosition, sharePosition } from '../support/api-requests';
import { createFarmer } from '../support/builders';
import { createTestGroup } from '../support/test-group';
import { API_IMPLEMENTATIONS } from './api-implementations';

describe.each(API_IMPLEMENTATIONS)('position routes of the $name', ({ createHttpClient }) => {
  let owner, operator;
  beforeEach(async () => {
    const testGroup = await createTestGroup({}, createHttpClient());
    owner = testGroup.owner;
    operator = await testGroup.addMember('operator');
  });

  it('lists the newest fix when an older one arrives later', async () => {
    const fix = { lat: 41.5, lng: 29.25, heading: 90, at: '2026-07-05T10:01:00.000Z' };
    await sharePosition(operator, fix);

    await reportPosition(operator, { at: '2026-07-05T10:00:00.000Z' });

    expect(await listPositions(owner)).toEqual([
      { ...fix, memberId: operator.member.id, speed: null, accuracyM: null },
    ]);
  });

  it("returns the group's version without raising it", async () => {
    await sharePosition(operator);
    const { version } = await owner.getRecord('farmers', (await createFarmer(owner)).id);

    expect(await reportPosition(operator)).toEqual({ version });
  });

  it('rejects a fix while sharing is off', async () => {
    await expect(reportPosition(operator)).rejects.toMatchObject({ code: 'invalid_state' });
    expect(await listPositions(owner)).toEqual([]);
  });

  it('rejects a latitude out of range', async () => {
    await expect(sharePosition(operator, { lat: 91 })).rejects.toMatchObject({
      fieldErrors: { lat: 'too_large' },
    });
  });

  it.each([
    [
      'sharing turns off',
      () => operator.submitMutation('updateProfile', { sharingLocation: false }),
    ],
    ['the account is deleted', () => operator.requestBody('DELETE', '/me')],
  ])('erases the position when %s', async (_title, endSharing) => {
    await sharePosition(operator);

    await endSharing();

    expect(await listPositions(owner)).toEqual([]);
  });
});
