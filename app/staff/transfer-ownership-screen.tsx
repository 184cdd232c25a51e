import type { Member } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DetailHeading,
  LoadingView,
  MessageView,
  QueryView,
  RowGroup,
  ScrollScreen,
} from '@/components/design-system';
import { ConnectionNotice } from '@/components/profile/connection-notice';
import { MemberRow } from '@/components/staff/member-row';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useActiveMembers } from '@/hooks/use-members';
import { usePendingAction } from '@/hooks/use-pending-action';
import { useStaffManager } from '@/hooks/use-staff';

/** The screen closes after a transfer, because its route is registered only for the owner. */
export function TransferOwnershipScreen({
  navigation,
}: ScreenProps<'TransferOwnership'>): ReactElement {
  const { t } = useTranslation();
  const staff = useStaffManager();
  const result = useActiveMembers();
  const { isPending, runAction } = usePendingAction();

  function transferOwnership(member: Member): Promise<boolean> {
    const name = member.displayName;
    return runAction(() => staff.transferOwnership(member), {
      confirmation: {
        title: t('profile.staff.transfer.title', { name }),
        message: t('profile.staff.transfer.message'),
        confirmLabel: t('profile.staff.transfer.confirm'),
        isDestructive: true,
      },
      successMessage: t('profile.staff.transfer.done', { name }),
    });
  }

  if (isPending) return <LoadingView />;
  return (
    <ScrollScreen>
      <ConnectionNotice />
      <DetailHeading
        title={t('profile.deletion.chooseOwner')}
        subtitle={t('profile.staff.transfer.message')}
      />
      <QueryView result={result}>
        {(members) => {
          const candidates = members.filter(({ role }) => role !== 'owner');
          if (candidates.length === 0) {
            return (
              <MessageView
                icon="people-outline"
                title={t('profile.staff.empty')}
                action={{
                  label: t('auth.group.inviteCode'),
                  onPress: () => navigation.popTo('Staff'),
                }}
              />
            );
          }
          return (
            <RowGroup>
              {candidates.map((member) => (
                <MemberRow
                  key={member.id}
                  member={member}
                  onPress={() => transferOwnership(member)}
                />
              ))}
            </RowGroup>
          );
        }}
      </QueryView>
    </ScrollScreen>
  );
}
