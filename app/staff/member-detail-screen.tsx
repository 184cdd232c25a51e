import type { Member } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ChipGroup,
  DetailHeading,
  MessageView,
  QueryView,
  RefreshableScreen,
  Section,
  StatusBadge,
  Typography,
} from '@/components/design-system';
import { ConnectionNotice } from '@/components/profile/connection-notice';
import { ROLE_ICONS } from '@/components/staff/member-row';
import { PermissionSections } from '@/components/staff/permission-sections';
import { useAppNavigation, type ScreenProps } from '@/hooks/use-app-navigation';
import { usePendingAction } from '@/hooks/use-pending-action';
import { useRecord } from '@/hooks/use-records';
import { useMemberAccess, useStaffManager } from '@/hooks/use-staff';
import { useSyncStatus } from '@/hooks/use-sync';
import type { AssignableRole } from '@/services/staff/access-changes';
import { selectIsOffline } from '@/stores/sync-status-store';

const ASSIGNABLE_ROLES: AssignableRole[] = ['operator', 'manager'];

function MemberDetail({ storedMember }: { storedMember: Member }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const staff = useStaffManager();
  const isOffline = useSyncStatus(selectIsOffline);
  const { member, isSaving, changeAccess } = useMemberAccess(storedMember);
  const { isPending, runAction } = usePendingAction();
  const name = member.displayName ?? t('common.formerMember');

  async function removeMember(): Promise<void> {
    const isRemoved = await runAction(() => staff.removeMember(member), {
      confirmation: {
        title: t('profile.staff.remove.title', { name }),
        message: t('profile.staff.remove.message'),
        confirmLabel: t('profile.staff.remove.confirm'),
        isDestructive: true,
      },
      successMessage: t('profile.staff.remove.done', { name }),
    });
    if (isRemoved && navigation.isFocused()) navigation.goBack();
  }

  return (
    <RefreshableScreen footer={isOffline && <ConnectionNotice />}>
      <DetailHeading
        title={name}
        subtitle={member.phone}
        badge={isSaving && <StatusBadge tone="warning" label={t('profile.staff.saving')} />}
      />
      <Section title={t('profile.staff.role')}>
        <ChipGroup
          choices={ASSIGNABLE_ROLES.map((value) => ({
            value,
            label: t(`common.roles.${value}`),
            icon: ROLE_ICONS[value],
          }))}
          value={member.role as AssignableRole}
          onChange={(role) => changeAccess({ role })}
        />
        <Typography variant="small" tone="muted">
          {t('profile.staff.roleHint')}
        </Typography>
      </Section>
      <PermissionSections member={member} isDisabled={isOffline} onChange={changeAccess} />
      <Button
        kind="dangerTinted"
        icon="person-remove-outline"
        label={t('profile.staff.remove.action')}
        isBusy={isPending}
        isDisabled={isOffline}
        onPress={removeMember}
      />
    </RefreshableScreen>
  );
}

export function MemberDetailScreen({ route }: ScreenProps<'MemberDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView result={useRecord('members', route.params.id)}>
      {(member) =>
        member.status === 'active' ? (
          <MemberDetail storedMember={member} />
        ) : (
          <MessageView
            icon="person-remove-outline"
            tone="neutral"
            title={t('profile.staff.memberRemoved')}
          />
        )
      }
    </QueryView>
  );
}
