import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MenuRow,
  Notice,
  QueryView,
  RefreshableScreen,
  RowGroup,
  Section,
} from '@/components/design-system';
import { ConnectionNotice } from '@/components/profile/connection-notice';
import { InviteCodeCard } from '@/components/staff/invite-code-card';
import { MemberRow } from '@/components/staff/member-row';
import { useLinks } from '@/hooks/use-app-navigation';
import { useActiveMembers } from '@/hooks/use-members';

export function StaffScreen(): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
  return (
    <RefreshableScreen>
      <ConnectionNotice />
      <InviteCodeCard />
      <Section title={t('profile.staff.members')}>
        <QueryView result={useActiveMembers()}>
          {(members) => (
            <>
              <RowGroup>
                {members.map((member) => (
                  <MemberRow
                    key={member.id}
                    member={member}
                    onPress={
                      member.role === 'owner'
                        ? undefined
                        : getLink('MemberDetail', { id: member.id })
                    }
                  />
                ))}
              </RowGroup>
              {members.length === 1 && <Notice tone="brand" text={t('profile.staff.empty')} />}
            </>
          )}
        </QueryView>
      </Section>
      <Section title={t('profile.workGroup')}>
        <RowGroup>
          <MenuRow
            icon="settings-outline"
            title={t('profile.groupSettings.title')}
            onPress={getLink('GroupSettings')}
          />
          <MenuRow
            icon="swap-horizontal"
            title={t('profile.staff.transfer.action')}
            onPress={getLink('TransferOwnership')}
          />
          <MenuRow
            icon="trash-outline"
            tone="danger"
            title={t('profile.groupDeletion.title')}
            onPress={getLink('DeleteGroup')}
          />
        </RowGroup>
      </Section>
    </RefreshableScreen>
  );
}
