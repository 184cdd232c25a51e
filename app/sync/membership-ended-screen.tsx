import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/auth-layout';
import { Button, Notice, QueryView, Typography } from '@/components/design-system';
import { useMutationDescription } from '@/components/sync/mutation-card';
import type { ConfirmationRequest } from '@/contexts/feedback-context';
import { useRuntime, useServices } from '@/contexts/services-context';
import { useAction } from '@/hooks/use-action';
import { useUnsavedMutations } from '@/hooks/use-sync';

/** `confirmation` is asked before the group's data is deleted from the phone. */
export function MembershipEndedNotice({
  confirmation,
  children,
}: {
  confirmation?: ConfirmationRequest;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const runAction = useAction();
  return (
    <AuthLayout
      title={t('sync.ended.title')}
      subtitle={t('sync.ended.subtitle')}
      footerAction={{
        kind: confirmation ? 'text' : 'primary',
        label: t('common.continue'),
        onPress: () => runAction(() => account.dismissEndedMembership(), { confirmation }),
      }}
    >
      {children}
    </AuthLayout>
  );
}

export function MembershipEndedScreen(): ReactElement {
  const { t } = useTranslation();
  const { shareText } = useServices();
  const runAction = useAction();
  const describeMutation = useMutationDescription();
  const confirmation = {
    title: t('sync.ended.deleteTitle'),
    message: t('sync.discard.message'),
    confirmLabel: t('sync.ended.deleteConfirm'),
    isDestructive: true,
  };
  return (
    <QueryView result={useUnsavedMutations()}>
      {(items) => {
        if (items.length === 0) return <MembershipEndedNotice />;
        const text = items.map((item) => describeMutation(item).join('\n')).join('\n\n');
        return (
          <MembershipEndedNotice confirmation={confirmation}>
            <Notice tone="warning" text={t('sync.ended.unsent', { count: items.length })} />
            <Button
              icon="share-outline"
              label={t('sync.ended.share')}
              onPress={() => runAction(() => shareText(text))}
            />
            <Typography selectable variant="small">
              {text}
            </Typography>
          </MembershipEndedNotice>
        );
      }}
    </QueryView>
  );
}
