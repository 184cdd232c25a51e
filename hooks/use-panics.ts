import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useRuntime } from '@/contexts/services-context';
import { useSession } from '@/contexts/session-context';
import {
  openPanicsQuery,
  panicDetailQuery,
  type PanicItem,
} from '@/services/database/queries/panic-queries';
import type { LocationFix } from '@/services/location/location-provider';
import { raisePanic } from '@/services/location/raise-panic';

import { useAction, type ActionOptions } from './use-action';
import { useIsScreenVisible } from './use-app-state';
import { useLocalQuery } from './use-local-query';

/** Returns the unresolved panics, newest first. */
export function useOpenPanics(): PanicItem[] {
  return useLocalQuery(openPanicsQuery, null).data ?? [];
}

export function usePanicDetail(id: string): UseQueryResult<PanicItem | null> {
  return useLocalQuery(panicDetailQuery, id);
}

export function useRaisePanic(onQueued: (id: string) => void): (options?: ActionOptions) => void {
  const runtime = useRuntime();
  const session = useSession();
  const runAction = useAction();
  return (options) =>
    void runAction(async () => onQueued(await raisePanic(runtime, session)), options);
}

/** Adds `fix` to this member's own `panic`, if it is open and has no coordinates. */
export function usePanicLocation(panic: PanicItem, fix: LocationFix | null): void {
  const { mutationQueue } = useSession();
  const { id } = panic;
  const isDue = !panic.coordinate && !panic.resolvedAt;
  useEffect(() => {
    if (!isDue || !fix) return;
    const { lat, lng, accuracyM } = fix;
    // A failure must not cover the call button with an error. The next fix tries again.
    mutationQueue.submitMutation('locatePanic', { id, lat, lng, accuracyM }).catch(() => undefined);
  }, [mutationQueue, id, isDue, fix]);
}

/** Tells the sender that this member has seen `panic`, once the calling screen is visible. */
export function usePanicAcknowledgement(panic: PanicItem): void {
  const { memberId, mutationQueue } = useSession();
  const { id } = panic;
  const isDue =
    useIsScreenVisible() &&
    !panic.resolvedAt &&
    panic.memberId !== memberId &&
    !panic.acknowledgedMemberIds.includes(memberId);
  useEffect(() => {
    // A failure must not cover the alert with an error. The next visit tries again.
    if (isDue) mutationQueue.submitMutation('acknowledgePanic', { id }).catch(() => undefined);
  }, [mutationQueue, id, isDue]);
}
