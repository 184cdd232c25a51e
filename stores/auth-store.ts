import type { User } from '@windrow/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MemberSession } from '@/services/account/member-session';

export type AuthState =
  // `unavailable`: the keychain or the database could not be opened, and the user may try again.
  | { status: 'loading' | 'unavailable'; user?: undefined; session?: undefined }
  | { status: 'signed_out'; reason?: 'expired'; user?: undefined; session?: undefined }
  | { status: 'no_group'; user: User; session?: undefined }
  // `removed`: the membership has ended, and its database is open only to show unsent entries.
  | { status: 'active' | 'removed'; user: User; session: MemberSession };

export type AuthStore = StoreApi<AuthState>;

export function createAuthStore(): AuthStore {
  return createStore<AuthState>(() => ({ status: 'loading' }));
}
