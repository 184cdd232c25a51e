import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';

import { createAgreement, submitWithId } from '@/test/support/builders';
import { createInMemoryGroup, expectRejection } from '@/test/support/in-memory-group';

let group, owner;
beforeEach(async () => {
  group = await createInMemoryGroup();
  owner = group.owner;
});

describe('updateGroup', () => {
  it('changes the currency while the ledger is empty', async () => {
    await owner.submitMutation('updateGroup', { currency: 'eur' });

    expect(await group.getRecord('groups', group.id)).toMatchObject({ currency: 'EUR' });
  });

  it('rejects a new currency once a ledger entry exists', async () => {
    await createAgreement(owner);

    await expectRejection(
      owner.submitMutation('updateGroup', { currency: 'EUR' }),
      'invalid_state',
    );
  });

  it.each([{ timeZone: 'Mars/Olympus' }, { emergencyNumber: 'police' }, { areaUnit: 'acre' }])(
    'rejects %j',
    async (input) => {
      await expectRejection(owner.submitMutation('updateGroup', input), 'validation_failed');
    },
  );
});

describe('updateProfile', () => {
  it("changes only the author's record", async () => {
    const operator = await group.addMember('operator');

    await operator.submitMutation('updateProfile', { sharingLocation: true });

    expect(await group.listRecords('members', { sharingLocation: true })).toMatchObject([
      { id: operator.id },
    ]);
  });

  it.each([{ role: 'owner' }, { permissions: ['view_finance'] }])('rejects %j', async (input) => {
    const operator = await group.addMember('operator');

    await expectRejection(operator.submitMutation('updateProfile', input), 'validation_failed');
  });

  it('rejects an unknown machineId', async () => {
    await expectRejection(
      owner.submitMutation('updateProfile', { machineId: randomUUID() }),
      'not_found',
    );
  });
});

describe('markNotificationsRead', () => {
  it("ignores unknown ids and other members' notifications", async () => {
    const operator = await group.addMember('operator');
    await submitWithId(owner, 'raisePanic', {});
    const ids = (await group.listRecords('notifications')).map(({ id }) => id);

    await operator.submitMutation('markNotificationsRead', { ids: [...ids, randomUUID()] });

    expect(await group.listRecords('notifications', { readAt: null })).toMatchObject([
      { memberId: owner.id },
    ]);
  });
});
