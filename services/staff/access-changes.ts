import {
  DEFAULT_PERMISSIONS,
  hasPermission,
  PERMISSIONS,
  type Member,
  type Permission,
  type Role,
} from '@windrow/domain';

export type AssignableRole = Exclude<Role, 'owner'>;
export type AccessChange =
  { role: AssignableRole } | { permission: Permission; isGranted: boolean };

/** Keeps the invariant that manage_finance requires view_finance. */
export function applyAccessChange(member: Member, change: AccessChange): Member {
  if ('role' in change) {
    const { role } = change;
    return role === member.role
      ? member
      : { ...member, role, permissions: DEFAULT_PERMISSIONS[role] };
  }

  const permissions = new Set(
    PERMISSIONS.filter((permission) => hasPermission(member, permission)),
  );
  if (change.isGranted) {
    permissions.add(change.permission);
    if (change.permission === 'manage_finance') permissions.add('view_finance');
  } else {
    permissions.delete(change.permission);
    if (change.permission === 'view_finance') permissions.delete('manage_finance');
  }
  return { ...member, permissions: [...permissions] };
}

export function hasCustomPermissions(member: Member): boolean {
  const defaults = DEFAULT_PERMISSIONS[member.role];
  return PERMISSIONS.some(
    (permission) => hasPermission(member, permission) !== defaults.includes(permission),
  );
}
