import { describe, expect, it } from 'vitest';

import { ConnectionError } from '@/services/api/api-errors';
import { getOptimisticMember, getStaffManager } from '@/services/staff/staff-manager';

import { createProduct } from '../support/builders';
import { createOwnerPhone } from '../support/phone-fixtures';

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
