import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow, RowGroup } from '@/components/design-system';
import { DeletionLayout } from '@/components/profile/deletion-layout';
import { DataExportCard } from '@/components/reports/export-actions';
import { useRuntime } from '@/contexts/services-context';
import { useMembership } from '@/contexts/session-context';
import { usePendingAction } from '@/hooks/use-pending-action';

export function DeleteGroupScreen(): ReactElement {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const { id, name } = useMembership().group;
  const { isPending, runAction } = usePendingAction();
  const successMessage = t('profile.groupDeletion.done');
  return (
    <DeletionLayout
      title={t('profile.groupDeletion.heading', { name })}
      confirmationName={name}
      action={{
        label: t('profile.groupDeletion.action'),
        onPress: () => runAction(() => account.deleteGroup(id), { successMessage }),
      }}
      isPending={isPending}
    >
      <RowGroup>
        <MenuRow
          icon="trash-outline"
          tone="danger"
          title={t('profile.groupDeletion.recordsTitle')}
          details={[t('profile.groupDeletion.records')]}
        />
        <MenuRow
          icon="people-outline"
          tone="warning"
          title={t('profile.groupDeletion.membersTitle')}
          details={[t('profile.groupDeletion.members')]}
        />
      </RowGroup>
      <DataExportCard />
    </DeletionLayout>
  );
}
