import {
  ARCHIVABLE_ENTITY_NAMES,
  type ArchivableCollection,
  type ArchivableRecord,
  type ArchiveStatus,
} from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/design-system';
import { useConfirmation, useToast } from '@/contexts/feedback-context';
import { useAction } from '@/hooks/use-action';
import { FORCED_BACK_ACTION, useAppNavigation } from '@/hooks/use-app-navigation';
import { useMutationQueue } from '@/hooks/use-mutations';
import { hasErrorCode } from '@/services/api/api-errors';

/** Deletes `record`, offers archiving when other records link to it, or restores an archived one. */
export function RemoveRecordButton({
  collection,
  record,
}: {
  collection: ArchivableCollection;
  record: ArchivableRecord;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const queue = useMutationQueue();
  const runAction = useAction();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { id, name } = record;
  const entityName = ARCHIVABLE_ENTITY_NAMES[collection];

  async function setStatus(status: ArchiveStatus): Promise<void> {
    await queue.submitMutation(`update${entityName}`, { id, status });
    showToast(t(status === 'archived' ? 'records.archived' : 'records.restored', { name }));
  }

  async function deleteOrArchive(): Promise<void> {
    try {
      await queue.submitMutation(`delete${entityName}`, { id });
      showToast(t('records.deleted', { name }));
      navigation.dispatch(FORCED_BACK_ACTION);
    } catch (error) {
      if (!hasErrorCode(error, 'has_linked_records')) throw error;
      const offer = {
        title: t('records.archiveOffer.title', { name }),
        message: t('records.archiveOffer.message'),
        confirmLabel: t('records.archive'),
      };
      if (await requestConfirmation(offer)) await setStatus('archived');
    }
  }

  if (record.status === 'archived') {
    return (
      <Button
        kind="outline"
        icon="archive-outline"
        label={t('records.restore')}
        onPress={() => runAction(() => setStatus('active'))}
      />
    );
  }
  const confirmation = {
    title: t('records.deleteQuestion.title', { name }),
    message: t('records.deleteQuestion.message'),
    confirmLabel: t('records.deleteQuestion.confirm'),
    isDestructive: true,
  };
  return (
    <Button
      kind="dangerTinted"
      icon="trash-outline"
      label={t('common.delete')}
      onPress={() => runAction(deleteOrArchive, { confirmation })}
    />
  );
}
