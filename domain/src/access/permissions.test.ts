import { describe, expect, it } from 'vitest';

import { PERMISSIONS } from '../records/enums';
import { DEFAULT_PERMISSIONS, hasAccess, hasPermission } from './permissions';

function listEffectivePermissions(role, permissions = DEFAULT_PERMISSIONS[role]) {
  return PERMISSIONS.filter((permission) => hasPermission({ role, permissions }, permission));
}

describe('hasPermission', () => {
  it('grants the owner every permission, whatever is stored', () => {
    expect(listEffectivePermissions('owner', [])).toEqual(PERMISSIONS);
  });

  it('grants a new manager every permission except manage_seasons', () => {
    const grantedPermissions = listEffectivePermissions('manager');

    expect(PERMISSIONS.filter((permission) => !grantedPermissions.includes(permission))).toEqual([
      'manage_seasons',
    ]);
  });

  it('grants a new operator log_production and drive_shipments', () => {
    expect(listEffectivePermissions('operator')).toEqual(['log_production', 'drive_shipments']);
  });

  it('denies manage_finance without view_finance', () => {
    expect(listEffectivePermissions('manager', ['manage_finance'])).toEqual([]);
  });
});

describe('hasAccess', () => {
  it.each([
    ['member', true],
    ['owner', false],
    [['manage_stock'], false],
    [['manage_stock', 'manage_jobs'], true],
  ])('evaluates %j as %s for a manager with manage_jobs', (rule, expected) => {
    expect(hasAccess({ role: 'manager', permissions: ['manage_jobs'] }, rule)).toBe(expected);
  });
});
