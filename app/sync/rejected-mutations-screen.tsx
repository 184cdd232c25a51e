import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, RecordList, ScreenFooter, Typography } from '@/components/design-system';
import { RejectedMutationCard } from '@/components/sync/rejected-mutation-card';
import { useToast } from '@/contexts/feedback-context';
import { useAction } from '@/hooks/use-action';
import { useMutationQueue } from '@/hooks/use-mutations';
import { useOutboxList } from '@/hooks/use-sync';

export function RejectedMutationsScreen(): ReactElement {
  const { t } = useTranslation();
  const queue = useMutationQueue();
  const runAction = useAction();
  const showToast = useToast();
  const list = useOutboxList('rejected');
  const itemCount = list.result.data?.length ?? 0;

  async function retryAll(): Promise<void> {
    const count = await queue.retryAllMutations();
    if (count > 0) showToast(t('sync.stillRejected', { count }), 'danger');
  }

  return (
    <Column isFlexible>
      <RecordList
        list={list}
        renderItem={(item) => <RejectedMutationCard item={item} />}
        emptyState={{ icon: 'checkmark-done', title: t('sync.nothingRejected') }}
        header={
          itemCount > 0 && (
            <Typography variant="small" tone="muted">
              {t('sync.rejectedExplanation')}
            </Typography>
          )
        }
      />
      {itemCount > 1 && (
        <ScreenFooter>
          <Button size="large" label={t('sync.retryAll')} onPress={() => runAction(retryAll)} />
        </ScreenFooter>
      )}
    </Column>
  );
}
