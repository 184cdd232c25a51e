import { describe, expect, it } from 'vitest';

import { ConnectionError } from '@/services/api/api-errors';
import { getOptimisticMember, getStaffManager } from '@/services/staff/staff-manager';

import { createProduct, logProduction } from '../support/builders';
import { createOwnerPhone, createPhoneWithUnsentLog } from '../support/phone-fixtures';
import { throwTimeout } from '../support/sync-interception';

async function createStaffFixture(permissions = []) {
  const { phone, owner, addMember } = await createOwnerPhone();
  const { member } = await addMember('operator', { permissions });
  return {
    phone,
    owner,
    member,
    staff: getStaffManager(phone.account.api, phone.session),
    fetchPermissions: async () => (await owner.getRecord('members', member.id)).permissions.sort(),
  };
}

function dropNextReply({ device: { network } }) {
  const { interceptRequest } = network;
  network.interceptRequest = (_config, sendRequest) => {
    network.interceptRequest = interceptRequest;
    return sendRequest().then(throwTimeout);
  };
}

describe('changeAccess', () => {
  it('grants view_finance with manage_finance', async () => {
    const { staff, member, fetchPermissions } = await createStaffFixture();

    await staff.changeAccess(member, { permission: 'manage_finance', isGranted: true });

    expect(await fetchPermissions()).toEqual(['manage_finance', 'view_finance']);
  });

  it('keeps every one of concurrent changes to a stale member', async () => {
    const { staff, member, fetchPermissions } = await createStaffFixture(['view_finance']);

    await Promise.all([
      staff.changeAccess(member, { permission: 'view_finance', isGranted: false }),
      staff.changeAccess(member, { permission: 'manage_jobs', isGranted: true }),
      staff.changeAccess(member, { permission: 'manage_stock', isGranted: true }),
    ]);

    expect(await fetchPermissions()).toEqual(['manage_jobs', 'manage_stock']);
  });

  it('reverts the optimistic member when the request fails', async () => {
    const { phone, staff, member } = await createStaffFixture();
    phone.device.network.setConnected(false);

    await expect(staff.changeAccess(member, { role: 'manager' })).rejects.toThrow(ConnectionError);

    expect(getOptimisticMember(staff.store.getState(), member).role).toBe('operator');
  });
});

describe('transferOwnership', () => {
  it('first sends the mutations that a manager may not make', async () => {
    const { phone, owner, staff, member } = await createStaffFixture();
    await createProduct(phone);

    await staff.transferOwnership(member);

    expect(await owner.listRecords('products')).toHaveLength(1);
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

describe('deleteAccount', () => {
  it('deletes a database with unsent mutations after a lost reply and a restart', async () => {
    const { phone } = await createPhoneWithUnsentLog();
    dropNextReply(phone);
    await expect(phone.account.deleteAccount()).rejects.toThrow(ConnectionError);
    await phone.restartApp();

    await expect(phone.runSync()).rejects.toMatchObject({ code: 'invalid_token' });

    await expect.poll(() => phone.listDatabaseFiles()).toEqual([]);
  });

  it('keeps the database on expiry when a mutation follows a failed request', async () => {
    const { phone, job } = await createPhoneWithUnsentLog();
    phone.device.network.setConnected(false);
    await expect(phone.account.deleteAccount()).rejects.toThrow(ConnectionError);
    await logProduction(phone, job.id, 25);

    await phone.account.signOut('expired');

    expect(phone.listDatabaseFiles()).toHaveLength(1);
  });
});
