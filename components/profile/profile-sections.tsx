import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, MenuRow, RowGroup, Section, ValueRow } from '@/components/design-system';
import { useRuntime } from '@/contexts/services-context';
import { useMembership } from '@/contexts/session-context';
import { useLeaveGroup } from '@/hooks/use-account-removal';
import { useLinks } from '@/hooks/use-app-navigation';
import { useMemberNames } from '@/hooks/use-members';
import { usePrivacyPolicy } from '@/hooks/use-privacy-policy';
import { useRecord } from '@/hooks/use-records';

export function PersonalDetailsSection(): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
  const { member } = useMembership();
  const email = useStore(useRuntime().account.store, ({ user }) => user?.email);
  const { data: machine } = useRecord('machines', member.machineId);
  return (
    <Section
      title={t('profile.details')}
      action={{ label: t('common.edit'), onPress: getLink('ProfileForm') }}
    >
      <RowGroup>
        <ValueRow label={t('auth.email')} value={email} />
        <ValueRow label={t('fields.phone')} value={member.phone ?? t('profile.notSet')} />
        <ValueRow
          label={t('profile.currentMachine')}
          value={machine?.name ?? t('profile.notSet')}
        />
      </RowGroup>
    </Section>
  );
}

export function WorkGroupSection(): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
  const getMemberName = useMemberNames();
  const { member, group } = useMembership();
  const { isPending, leaveGroup } = useLeaveGroup();
  return (
    <Section title={t('profile.workGroup')}>
      {member.role === 'owner' ? (
        <RowGroup>
          <MenuRow
            icon="people-outline"
            title={t('profile.staff.title')}
            details={[t('profile.staff.summary')]}
            onPress={getLink('Staff')}
          />
          <MenuRow
            icon="settings-outline"
            title={t('profile.groupSettings.title')}
            details={[t('profile.groupSettings.summary')]}
            onPress={getLink('GroupSettings')}
          />
        </RowGroup>
      ) : (
        <>
          <RowGroup>
            <ValueRow label={t('auth.group.name')} value={group.name} />
            <ValueRow label={t('common.roles.owner')} value={getMemberName(group.ownerId)} />
          </RowGroup>
          <Button
            kind="outline"
            icon="exit-outline"
            label={t('profile.leave.action')}
            isBusy={isPending}
            onPress={leaveGroup}
          />
        </>
      )}
    </Section>
  );
}

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
  const openPrivacyPolicy = usePrivacyPolicy();
  return (
    <Section title={t('profile.account')}>
      <RowGroup>
        <MenuRow
          icon="key-outline"
          title={t('profile.changePassword')}
          onPress={getLink('ChangePassword')}
        />
        <MenuRow
          icon="shield-checkmark-outline"
          title={t('profile.privacyPolicy')}
          onPress={openPrivacyPolicy}
        />
        <MenuRow
          icon="trash-outline"
          tone="danger"
          title={t('profile.deletion.title')}
          onPress={getLink('DeleteAccount')}
        />
      </RowGroup>
    </Section>
  );
}
