import { createStore, type StoreApi } from 'zustand/vanilla';

export type SyncFailure = 'connection' | 'server' | 'storage';

export interface SyncStatus {
  isNetworkConnected: boolean;
  isSyncing: boolean;
  /** The cause of the last attempt's failure. */
  failure: SyncFailure | null;
  /** The version of the last received page. With `latestVersion`, it gives the pull's progress. */
  receivedVersion: number;
  latestVersion: number;
}

export type SyncStatusStore = StoreApi<SyncStatus>;

export function createSyncStatusStore(): SyncStatusStore {
  return createStore<SyncStatus>(() => ({
    isNetworkConnected: true,
    isSyncing: false,
    failure: null,
    receivedVersion: 0,
    latestVersion: 0,
  }));
}

export function selectIsOffline({ isNetworkConnected, failure }: SyncStatus): boolean {
  return !isNetworkConnected || failure === 'connection';
}
