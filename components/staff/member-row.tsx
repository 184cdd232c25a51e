import type { Member, Role } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow, type IconName } from '@/components/design-system';
import { useMembership } from '@/contexts/session-context';
import { joinDetails } from '@/lib/formatter';
import { hasCustomPermissions } from '@/services/staff/access-changes';

export const ROLE_ICONS: Record<Role, IconName> = {
  owner: 'ribbon-outline',
  manager: 'briefcase-outline',
  operator: 'tractor',
};

export function MemberRow({
  member,
  onPress,
}: {
  member: Member;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const isCurrentMember = useMembership().member.id === member.id;
  const summary = joinDetails(
    t(`common.roles.${member.role}`),
    isCurrentMember ? t('profile.staff.you') : null,
    hasCustomPermissions(member) ? t('profile.staff.customPermissions') : null,
  );
  return (
    <MenuRow
      icon={ROLE_ICONS[member.role]}
      title={member.displayName ?? t('common.formerMember')}
      details={[summary, member.phone]}
      onPress={onPress}
    />
  );
}
