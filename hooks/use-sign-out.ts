import { useTranslation } from 'react-i18next';

import { joinParagraphs, useConfirmation } from '@/contexts/feedback-context';
import { useRuntime } from '@/contexts/services-context';
import type { MemberSession } from '@/services/account/member-session';
import { countUnsavedMutations } from '@/services/sync/outbox';
import { selectIsOffline } from '@/stores/sync-status-store';

import { useAction } from './use-action';

/** Signs out, after a warning when the phone is offline or holds unsent or rejected mutations. */
export function useSignOut(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const requestConfirmation = useConfirmation();
  const runAction = useAction();

  async function confirmSignOut({ database, statusStore }: MemberSession): Promise<boolean> {
    const count = await database.runRead(countUnsavedMutations);
    const isOffline = selectIsOffline(statusStore.getState());
    if (count === 0 && !isOffline) return true;
    return requestConfirmation({
      title:
        count > 0
          ? t('auth.signOutWarning.unsentTitle', { count })
          : t('auth.signOutWarning.offlineTitle'),
      message: joinParagraphs(
        count > 0 && t('auth.signOutWarning.unsent'),
        isOffline && t('auth.signOutWarning.offline'),
      ),
      confirmLabel: t('auth.signOutWarning.confirm'),
      isDestructive: true,
    });
  }

  return () =>
    runAction(async () => {
      const { session } = account.store.getState();
      if (!session || (await confirmSignOut(session))) await account.signOut();
    });
}
