import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Row } from '@/components/design-system';
import { useAction } from '@/hooks/use-action';
import { useLinks } from '@/hooks/use-app-navigation';
import { useMutationQueue } from '@/hooks/use-mutations';
import type { OutboxItem } from '@/services/database/queries/sync-queries';

import { listEditableFieldNames } from './input-fields';
import { MutationCard } from './mutation-card';
import { useRejectionReason } from './use-rejection-reason';

export function RejectedMutationCard({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation();
  const reasonText = useRejectionReason(item);
  const queue = useMutationQueue();
  const runAction = useAction();
  const getLink = useLinks();
  const { id, name, input } = item;
  const isTargetDeleted =
    item.error?.fieldErrors?.id === 'not_found' && !item.hasRejectedDependency;
  const confirmation = {
    title: t('sync.discard.title'),
    message: t('sync.discard.message'),
    confirmLabel: t('sync.discard.confirm'),
    isDestructive: true,
  };
  return (
    <MutationCard item={item}>
      <Notice tone="danger" text={reasonText} />
      <Row isWrapping>
        <Button
          size="small"
          label={t('sync.retry')}
          onPress={() => runAction(() => queue.retryMutation(id))}
        />
        {!isTargetDeleted && listEditableFieldNames(input).length > 0 && (
          <Button
            size="small"
            kind="outline"
            label={t('common.edit')}
            onPress={getLink('MutationEditor', { id, name, input, reasonText })}
          />
        )}
        <Button
          size="small"
          kind="dangerTinted"
          label={t('sync.discard.action')}
          onPress={() => runAction(() => queue.discardMutation(id), { confirmation })}
        />
      </Row>
    </MutationCard>
  );
}
