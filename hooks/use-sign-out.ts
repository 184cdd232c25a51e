import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/contexts/feedback-context';
import { useRuntime } from '@/contexts/services-context';
import { countUnsavedMutations } from '@/services/sync/outbox';

import { useAction } from './use-action';

/** Signs out, after a warning when the phone holds changes that the server does not have. */
export function useSignOut(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const requestConfirmation = useConfirmation();
  const runAction = useAction();

  return () =>
    runAction(async () => {
      const count = await account.store.getState().session?.database.runRead(countUnsavedMutations);
      const isConfirmed =
        !count ||
        (await requestConfirmation({
          title: t('auth.unsentWarning.title', { count }),
          message: t('auth.unsentWarning.message'),
          confirmLabel: t('auth.unsentWarning.confirm'),
          isDestructive: true,
        }));
      if (isConfirmed) await account.signOut();
    });
}
