import { DomainError } from '../errors';
import { PERMISSIONS, type Permission, type Role } from '../records/enums';
import type { Member } from '../records/record-types';

export type MemberAccess = Pick<Member, 'id' | 'role' | 'permissions'>;

/** Any active member, the owner only, or a member who has at least one listed permission. */
export type AccessRule = 'member' | 'owner' | readonly Permission[];

export const DEFAULT_PERMISSIONS: Record<Role, Permission[]> = {
  owner: [...PERMISSIONS],
  manager: PERMISSIONS.filter((permission) => permission !== 'manage_seasons'),
  operator: ['log_production', 'drive_shipments'],
};

export function hasPermission(member: MemberAccess, permission: Permission): boolean {
  if (member.role === 'owner') return true;
  if (permission === 'manage_finance' && !member.permissions.includes('view_finance')) return false;
  return member.permissions.includes(permission);
}

export function hasAccess(member: MemberAccess, rule: AccessRule): boolean {
  if (rule === 'member') return true;
  if (rule === 'owner') return member.role === 'owner';
  return rule.some((permission) => hasPermission(member, permission));
}

export function requireAccess(member: MemberAccess, rule: AccessRule): void {
  if (hasAccess(member, rule)) return;
  const requirement = typeof rule === 'string' ? `role ${rule}` : `permission ${rule.join(' or ')}`;
  throw new DomainError('permission_denied', `member ${member.id} lacks ${requirement}`);
}
