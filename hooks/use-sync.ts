import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useToast } from '@/contexts/feedback-context';
import { useSession } from '@/contexts/session-context';
import { hasErrorCode } from '@/services/api/api-errors';
import {
  outboxListQuery,
  syncSummaryQuery,
  type OutboxItem,
  type OutboxSubset,
  type SyncSummary,
} from '@/services/database/queries/sync-queries';
import { NO_LIMIT } from '@/services/database/record-rows';
import type { SyncStatus } from '@/stores/sync-status-store';

import { useLocalList, useLocalQuery, type LocalList } from './use-local-query';

export function useSyncStatus<Selected>(selectValue: (status: SyncStatus) => Selected): Selected {
  return useStore(useSession().statusStore, selectValue);
}

export function useSyncSummary(): SyncSummary | undefined {
  return useLocalQuery(syncSummaryQuery, null).data;
}

export function useOutboxList(subset: OutboxSubset): LocalList<OutboxItem> {
  return useLocalList(outboxListQuery, { subset });
}

export function useUnsavedMutations(): UseQueryResult<OutboxItem[]> {
  return useLocalQuery(outboxListQuery, { subset: 'unsaved', limit: NO_LIMIT });
}

/** A sync that the user asked for, whose failure is therefore reported. */
export function useManualSync(): { isSyncing: boolean; runSync(): void } {
  const { t } = useTranslation();
  const { syncEngine, statusStore } = useSession();
  const showToast = useToast();
  const { isPending, mutate } = useMutation({
    mutationFn: () => syncEngine.runSync(),
    onError(error) {
      // These errors replace the current screen with one that explains them.
      if (hasErrorCode(error, 'not_a_member') || hasErrorCode(error, 'invalid_token')) return;
      showToast(t(`sync.failures.${statusStore.getState().failure ?? 'server'}.title`), 'danger');
    },
  });
  return { isSyncing: isPending, runSync: () => mutate() };
}
