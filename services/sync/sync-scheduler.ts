import type { QueryClient } from '@tanstack/react-query';

import type { SyncEngine } from './sync-engine';

const SYNC_QUERY_KEY = ['sync'];
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;
const PANIC_RETRY_DELAY_MS = 2_000;

export function getRetryDelay(failureCount: number, isPanicPending: boolean): number {
  if (isPanicPending) return PANIC_RETRY_DELAY_MS;
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  // Jitter keeps phones from retrying together after a server restart.
  return delayMs * (0.5 + Math.random() / 2);
}

/** Starts a sync now, replacing any scheduled retry, and retries with backoff until it succeeds. */
export async function scheduleSync(queryClient: QueryClient, engine: SyncEngine): Promise<void> {
  await queryClient.cancelQueries({ queryKey: SYNC_QUERY_KEY });
  await queryClient.prefetchQuery({
    queryKey: SYNC_QUERY_KEY,
    queryFn: () => engine.runSync().then(() => null),
    staleTime: 0,
    gcTime: Infinity,
    retry: true,
    retryDelay: (failureCount) => getRetryDelay(failureCount, engine.isPanicPending),
  });
}
