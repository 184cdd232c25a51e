import { beforeEach, describe, expect, it } from 'vitest';

import { createInMemoryGroup, expectRejection } from '@/test/support/in-memory-group';

import { generateInviteCode, updateMemberAccess } from './membership';

let group, owner;
beforeEach(async () => {
  group = await createInMemoryGroup();
  owner = group.owner;
});

describe('membership', () => {
  it('generates invite codes from every letter and digit except 0, O, 1 and I', () => {
    let callCount = 0;

    const codes = Array.from({ length: 6 }, () =>
      generateInviteCode((length) => callCount++ % length),
    );

    expect(codes.join('')).toMatch(/^[A-HJ-NP-Z2-9]{36}$/);
    expect(new Set(codes.join('')).size).toBe(32);
  });

  it('gives a new group the emergency number 112', async () => {
    expect(await group.getRecord('groups', group.id)).toMatchObject({ emergencyNumber: '112' });
  });

  it('notifies only the owner when a member joins', async () => {
    await group.addMember('manager');
    await group.addMember('operator');

    expect(await group.listNotifiedMemberIds('member_joined')).toEqual([owner.id, owner.id]);
  });

  it("rejects a change of the owner's role", async () => {
    const context = await group.database.createContext(owner.id);

    await expectRejection(
      updateMemberAccess(context, owner.id, { role: 'manager' }),
      'ownership_transfer_required',
    );
  });
});
