import { hasPermission, type Permission } from '@windrow/domain';

import { useMembership } from '@/contexts/session-context';

export function usePermission(permission: Permission): boolean {
  return hasPermission(useMembership().member, permission);
}
