import { hasAccess, ROLES } from '@windrow/domain';
import { useMemo, type ReactElement } from 'react';

import { useMembership } from '@/contexts/session-context';

import { MemberFrame } from './member-frame';
import { MEMBER_ROUTES } from './member-routes';
import { RouteStack } from './route-stack';

export function MemberNavigator(): ReactElement {
  const { member } = useMembership();
  const routes = useMemo(
    () =>
      MEMBER_ROUTES.filter(
        ({ access = 'member', roles = ROLES }) =>
          hasAccess(member, access) && roles.includes(member.role),
      ),
    [member],
  );
  return <RouteStack routes={routes} Frame={MemberFrame} />;
}
