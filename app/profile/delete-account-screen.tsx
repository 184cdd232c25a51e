import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  MenuRow,
  MessageView,
  QueryView,
  RowGroup,
  ScrollScreen,
} from '@/components/design-system';
import { DeletionLayout } from '@/components/profile/deletion-layout';
import { DataExportCard } from '@/components/reports/export-actions';
import { useMembership } from '@/contexts/session-context';
import { useDeleteAccount } from '@/hooks/use-account-removal';
import { useLinks } from '@/hooks/use-app-navigation';
import { useActiveMembers } from '@/hooks/use-members';

function OwnershipPrompt({ groupName }: { groupName: string }): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
  return (
    <ScrollScreen
      footer={
        <>
          <Button
            size="large"
            label={t('profile.deletion.chooseOwner')}
            onPress={getLink('TransferOwnership')}
          />
          <Button
            kind="dangerTinted"
            label={t('profile.groupDeletion.title')}
            onPress={getLink('DeleteGroup')}
          />
        </>
      }
    >
      <MessageView
        icon="people-outline"
        tone="warning"
        title={t('profile.deletion.ownerTitle')}
        message={t('profile.deletion.ownerMessage', { name: groupName })}
      />
    </ScrollScreen>
  );
}

/** The group named `ownedGroupName` is deleted with the account. */
function AccountDeletion({ ownedGroupName }: { ownedGroupName?: string }): ReactElement {
  const { t } = useTranslation();
  const { isPending, deleteAccount } = useDeleteAccount();
  return (
    <DeletionLayout
      title={t('profile.deletion.heading')}
      confirmationName={ownedGroupName}
      action={{ label: t('profile.deletion.action'), onPress: deleteAccount }}
      isPending={isPending}
    >
      <RowGroup>
        <MenuRow
          icon="trash-outline"
          tone="danger"
          title={t('profile.deletion.deletedTitle')}
          details={[t('profile.deletion.deleted')]}
        />
        {ownedGroupName ? (
          <MenuRow
            icon="warning-outline"
            tone="danger"
            title={t('profile.deletion.groupTitle')}
            details={[t('profile.deletion.groupDeleted', { name: ownedGroupName })]}
          />
        ) : (
          <MenuRow
            icon="archive-outline"
            title={t('profile.deletion.retainedTitle')}
            details={[t('profile.deletion.retained')]}
          />
        )}
      </RowGroup>
      {ownedGroupName ? <DataExportCard /> : null}
    </DeletionLayout>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { member, group } = useMembership();
  const result = useActiveMembers();
  if (member.role !== 'owner') return <AccountDeletion />;
  return (
    <QueryView result={result}>
      {(members) =>
        members.length > 1 ? (
          <OwnershipPrompt groupName={group.name} />
        ) : (
          <AccountDeletion ownedGroupName={group.name} />
        )
      }
    </QueryView>
  );
}
