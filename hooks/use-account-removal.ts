import { useTranslation } from 'react-i18next';

import { joinParagraphs, useConfirmation, useToast } from '@/contexts/feedback-context';
import { useRuntime } from '@/contexts/services-context';
import { useMembership, useSession } from '@/contexts/session-context';
import type { MemberSession } from '@/services/account/member-session';
import { membershipQuery } from '@/services/database/queries/record-queries';
import { countUnsavedMutations } from '@/services/sync/outbox';

import { usePendingAction } from './use-pending-action';

/** Tries to send the outbox, and returns the number of mutations that remain unsent or rejected. */
async function flushOutbox({ syncEngine, database }: MemberSession): Promise<number> {
  await syncEngine.runSync().catch(() => undefined);
  return database.runRead(countUnsavedMutations);
}

export function useLeaveGroup(): { isPending: boolean; leaveGroup(): Promise<boolean> } {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const session = useSession();
  const { member, group } = useMembership();
  const requestConfirmation = useConfirmation();
  const { isPending, runAction } = usePendingAction();

  async function confirmAndLeave(): Promise<void> {
    const count = await flushOutbox(session);
    const isConfirmed = await requestConfirmation({
      title: t('profile.leave.title', { name: group.name }),
      message: joinParagraphs(
        count > 0 && t('profile.leave.unsent', { count }),
        t('profile.leave.message'),
      ),
      confirmLabel: t(count > 0 ? 'profile.leave.confirmUnsent' : 'profile.leave.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await account.leaveGroup(member);
  }

  return { isPending, leaveGroup: () => runAction(confirmAndLeave) };
}

/** Works with and without a membership. */
export function useDeleteAccount(): { isPending: boolean; deleteAccount(): Promise<boolean> } {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { isPending, runAction } = usePendingAction();

  async function confirmAndDelete(): Promise<void> {
    const { session } = account.store.getState();
    const count = session ? await flushOutbox(session) : 0;
    // Read after the sync, which may have made this member the owner.
    const membership = await session?.database.runRead((orm) =>
      membershipQuery.readResult(orm, session.memberId),
    );
    const isConfirmed = await requestConfirmation({
      title: t('profile.deletion.confirmTitle'),
      message: joinParagraphs(
        count > 0 && t('profile.deletion.unsent', { count }),
        t('profile.deletion.deleted'),
        membership?.member.role === 'owner'
          ? t('profile.deletion.groupDeleted', { name: membership.group.name })
          : t('profile.deletion.retained'),
      ),
      confirmLabel: t('profile.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await account.deleteAccount();
    showToast(t('profile.deletion.done'));
  }

  return { isPending, deleteAccount: () => runAction(confirmAndDelete) };
}
