import { describe, expect, it } from 'vitest';

import { ConnectionError } from '@/services/api/api-errors';

import { removeMember } from '../support/api-requests';
import { createPhoneWithUnsentLog } from '../support/phone-fixtures';
import { dropNextReply } from '../support/sync-interception';
import { TestDevice } from '../support/test-device';
import { createTestGroup, createTestUser } from '../support/test-group';
import { TestPhone } from '../support/test-phone';

const GROUP_INPUT = { name: 'Second Baling', displayName: 'Okan' };

async function createRemovedPhone({ hasNewGroup = false } = {}) {
  const { operator, phone } = await createPhoneWithUnsentLog();
  await removeMember(operator);
  if (hasNewGroup) {
    const { inviteCode } = (await createTestGroup(GROUP_INPUT)).group;
    await operator.enterGroup('/groups/join', { inviteCode, displayName: 'Okan' });
  }
  await expect(phone.runSync()).rejects.toMatchObject({ code: 'not_a_member' });
  return { operator, phone };
}

async function expectUnsentLogShown(phone) {
  expect(phone.status).toBe('removed');
  expect(await phone.listOutboxEntries('pending')).toMatchObject([{ input: { qty: 40 } }]);
}

describe.each([false, true])('an ended membership, with hasNewGroup %s', (hasNewGroup) => {
  it('shows the unsent entries after a sync', async () => {
    const { phone } = await createRemovedPhone({ hasNewGroup });

    await expectUnsentLogShown(phone);
  });

  it('stays ended after an offline restart', async () => {
    const { phone } = await createRemovedPhone({ hasNewGroup });
    phone.device.network.setConnected(false);

    await phone.restartApp();

    await expectUnsentLogShown(phone);
  });

  it('shows the unsent entries after the next sign-in', async () => {
    const { operator, phone } = await createRemovedPhone({ hasNewGroup });

    await phone.account.signOut();
    await phone.signIn(operator);

    await expectUnsentLogShown(phone);
  });
});

describe('dismissEndedMembership', () => {
  it('deletes the database and leaves the user signed in', async () => {
    const { phone } = await createRemovedPhone();

    await phone.account.dismissEndedMembership();

    expect(phone.status).toBe('no_group');
    expect(phone.listDatabaseFiles()).toEqual([]);
  });

  it('opens the group that the user has since joined', async () => {
    const { phone } = await createRemovedPhone({ hasNewGroup: true });

    await phone.account.dismissEndedMembership();
    await phone.runSync();

    expect(await phone.listRecords('groups')).toMatchObject([{ name: GROUP_INPUT.name }]);
    expect(phone.listDatabaseFiles()).toHaveLength(1);
  });

  it('keeps the outbox of an active membership', async () => {
    const { phone } = await createPhoneWithUnsentLog();

    await phone.account.dismissEndedMembership();

    expect(await phone.listOutboxEntries('pending')).toHaveLength(1);
  });
});

describe('createGroup', () => {
  it('enters the group when it is repeated after a lost reply', async () => {
    const phone = new TestPhone(new TestDevice());
    await phone.signIn(await createTestUser());
    dropNextReply(phone);
    await expect(phone.account.createGroup(GROUP_INPUT)).rejects.toThrow('timeout');

    await phone.account.createGroup(GROUP_INPUT);

    expect(phone.status).toBe('active');
  });
});

describe('leaveGroup', () => {
  it('succeeds on a retry after a lost reply', async () => {
    const { phone, operator } = await createPhoneWithUnsentLog();
    dropNextReply(phone);
    await expect(phone.account.leaveGroup(operator.member)).rejects.toThrow(ConnectionError);

    await phone.account.leaveGroup(operator.member);

    expect(phone.status).toBe('removed');
  });
});
