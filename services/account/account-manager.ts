import type {
  CreateGroupInput,
  Credentials,
  JoinGroupInput,
  Membership,
  User,
} from '@windrow/domain';
import { Mutex } from 'async-mutex';

import { createAuthStore, type AuthState, type AuthStore } from '@/stores/auth-store';

import {
  createGroup,
  fetchAccount,
  joinGroup,
  requestTokens,
  revokeTokens,
  type AuthenticationMode,
} from '../api/account-api';
import { ApiClient } from '../api/api-client';
import { hasErrorCode } from '../api/api-errors';
import type { AppServices } from '../app-services';
import { countUnsavedMutations } from '../sync/outbox';
import { AccountStorage } from './account-storage';
import { MemberSession } from './member-session';

/** Moves the app between the states of `AuthState`, one transition at a time. */
export class AccountManager {
  readonly store: AuthStore = createAuthStore();
  readonly api: ApiClient;
  private readonly storage: AccountStorage;
  private readonly mutex = new Mutex();

  constructor(private readonly services: AppServices) {
    this.storage = new AccountStorage(services.deviceStorage);
    this.api = new ApiClient(services.httpClient, services.tokenStorage, () => {
      // Without a user, the queued sign-out would undo a sign-in that is in progress.
      if (this.store.getState().user) void this.signOut('expired');
    });
  }

  /** Restores the state of the last run without using the network. Later calls have no effect. */
  restoreState(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { status } = this.store.getState();
      if (status !== 'loading' && status !== 'unavailable') return;
      try {
        // iOS keeps tokens after an uninstall, so tokens without a stored user are discarded.
        const user = await this.storage.loadUser();
        if (!user) await this.api.replaceTokens(null);
        if (!user || !(await this.api.loadTokens())) return this.setState({ status: 'signed_out' });
        await this.enterAccount(user, await this.storage.loadActiveMemberId());
      } catch {
        this.setState({ status: 'unavailable' });
      }
    });
  }

  /** Has no effect while a user is signed in. */
  authenticateUser(mode: AuthenticationMode, credentials: Credentials): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.store.getState().user) return;
      // A user whose tokens were lost is still stored, and must not be paired with the new tokens.
      await this.storage.saveUser(null);
      await this.api.replaceTokens(await requestTokens(this.api, mode, credentials));
      await this.loadAccount();
    });
  }

  createGroup(input: CreateGroupInput): Promise<void> {
    return this.addMembership(() => createGroup(this.api, input));
  }

  joinGroup(input: JoinGroupInput): Promise<void> {
    return this.addMembership(() => joinGroup(this.api, input));
  }

  /** Deletes the membership's database unless it holds unsent or rejected mutations. */
  signOut(reason?: 'expired'): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { user, session } = this.store.getState();
      if (!user) return;
      const tokens = await this.api.loadTokens().catch(() => null);
      await this.storage.saveUser(null);
      session?.stopSync();
      this.setState({ status: 'signed_out', reason });
      // If the keychain is unavailable, the next start or sign-in discards the tokens.
      await this.api.replaceTokens(null).catch(() => undefined);
      // Sign-out must work offline. An unrevoked token is stored nowhere and expires.
      if (tokens) void revokeTokens(this.api, tokens).catch(() => undefined);

      if (!session) return;
      if ((await session.database.runRead(countUnsavedMutations)) > 0) await session.close();
      else await this.deleteMembershipData(user, session);
    });
  }

  /** Deletes the database of an ended membership, after the user has seen its unsent entries. */
  dismissEndedMembership(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { status, user, session } = this.store.getState();
      if (status !== 'removed') return;
      this.setState({ status: 'no_group', user });
      await this.deleteMembershipData(user, session);
      // The user may have joined another group on another phone. Offline, `addMembership` finds out.
      await this.loadAccount().catch(() => undefined);
    });
  }

  private addMembership(requestMembership: () => Promise<Membership>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.store.getState().session) return;
      // already_exists means that an earlier request succeeded and its reply was lost.
      await requestMembership().catch((error: unknown) => {
        if (!hasErrorCode(error, 'already_exists')) throw error;
      });
      await this.loadAccount();
    });
  }

  private async loadAccount(): Promise<void> {
    const { user, member } = await fetchAccount(this.api);
    const activeMemberId = member?.id ?? null;
    // The user is saved last, so that a crash cannot pair them with another user's membership.
    await this.storage.saveActiveMemberId(activeMemberId);
    await this.storage.saveUser(user);
    await this.enterAccount(user, activeMemberId);
  }

  private async enterAccount(user: User, activeMemberId: string | null): Promise<void> {
    // The database of an earlier membership comes first, because it may hold unsent entries.
    const memberId = (await this.storage.loadMemberId(user.id)) ?? activeMemberId;
    if (!memberId) return this.setState({ status: 'no_group', user });

    await this.storage.saveMemberId(user.id, memberId);
    const session: MemberSession = await MemberSession.open({
      services: this.services,
      api: this.api,
      memberId,
      onMembershipEnded: () => {
        session.stopSync();
        this.setState({ status: 'removed', user, session });
        // If this write fails, the first sync after a restart reports the removal again.
        void this.storage.saveActiveMemberId(null).catch(() => undefined);
      },
    });
    this.setState({ status: memberId === activeMemberId ? 'active' : 'removed', user, session });
  }

  private async deleteMembershipData(user: User, session: MemberSession): Promise<void> {
    await session.deleteDatabase();
    await this.storage.saveMemberId(user.id, null);
  }

  private setState(state: AuthState): void {
    this.store.setState(state, true);
  }
}
