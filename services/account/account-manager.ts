import {
  DomainError,
  type CreateGroupInput,
  type Credentials,
  type JoinGroupInput,
  type Member,
  type Membership,
  type User,
} from '@windrow/domain';
import { Mutex } from 'async-mutex';

import { createAuthStore, type AuthState, type AuthStore } from '@/stores/auth-store';

import {
  createGroup,
  deleteAccount,
  fetchAccount,
  joinGroup,
  requestTokens,
  revokeTokens,
  type AuthenticationMode,
} from '../api/account-api';
import { ApiClient } from '../api/api-client';
import { hasErrorCode } from '../api/api-errors';
import { deleteGroup, removeMember } from '../api/staff-api';
import type { AppServices } from '../app-services';
import { getLastMutationId } from '../database/queries/member-queries';
import { countRetainedMutations, countUnsavedMutations } from '../sync/outbox';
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
      await this.clearUser(reason);
      // Sign-out must work offline. An unrevoked token is stored nowhere and expires.
      if (tokens) void revokeTokens(this.api, tokens).catch(() => undefined);

      if (!session) return;
      const isAccountDeleted = reason === 'expired' && (await this.hasUnansweredDeletion(session));
      // A restored server refuses tokens that are newer than its backup, and lacks applied mutations.
      const countMutations = reason === 'expired' ? countRetainedMutations : countUnsavedMutations;
      const mutationCount = await session.database.runRead(countMutations);
      if (mutationCount > 0 && !isAccountDeleted) await session.close();
      else await this.deleteMembershipData(user, session);
    });
  }

  /** Deletes the account on the server, then its tokens and database, unsent mutations included. */
  deleteAccount(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { user, session } = this.store.getState();
      if (!user) throw new DomainError('invalid_token', 'no user is signed in');
      const lastMutationId = await session?.database.runRead(getLastMutationId);
      await this.storage.saveDeletionMutationId(lastMutationId ?? null);
      await deleteAccount(this.api).catch(async (error: unknown) => {
        if (hasErrorCode(error, 'ownership_transfer_required')) {
          await this.storage.saveDeletionMutationId(null);
        }
        throw error;
      });
      await this.clearUser();
      await this.storage.saveActiveMemberId(null);
      if (session) await this.deleteMembershipData(user, session);
    });
  }

  /** Ends in `removed` when unsent or rejected mutations remain, so that the user can share them. */
  async leaveGroup(member: Member): Promise<void> {
    const session = await this.endMembership(() => removeMember(this.api, member));
    const unsavedCount = await session.database.runRead(countUnsavedMutations);
    if (unsavedCount === 0) await this.dismissEndedMembership();
  }

  async deleteGroup(groupId: string): Promise<void> {
    await this.endMembership(() => deleteGroup(this.api, groupId));
    await this.dismissEndedMembership();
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

  private endMembership(sendRequest: () => Promise<unknown>): Promise<MemberSession> {
    return this.mutex.runExclusive(async () => {
      const { user, session } = this.store.getState();
      if (!session) throw new DomainError('not_a_member', 'no membership is open');
      // not_a_member means that an earlier request succeeded and its reply was lost.
      await sendRequest().catch((error: unknown) => {
        if (!hasErrorCode(error, 'not_a_member')) throw error;
      });
      this.markMembershipEnded(user, session);
      return session;
    });
  }

  private markMembershipEnded(user: User, session: MemberSession): void {
    session.stopSync();
    this.setState({ status: 'removed', user, session });
    // If this write fails, the first sync after a restart reports the removal again.
    void this.storage.saveActiveMemberId(null).catch(() => undefined);
  }

  private async clearUser(reason?: 'expired'): Promise<void> {
    await this.storage.saveUser(null);
    this.store.getState().session?.stopSync();
    this.setState({ status: 'signed_out', reason });
    // If the keychain is unavailable, the next start or sign-in discards the tokens.
    await this.api.replaceTokens(null).catch(() => undefined);
  }

  /**
   * When the reply to `DELETE /me` is lost, the deletion shows only as an expired session. A mutation
   * made after the request is not covered by the user's consent, and keeps the database.
   */
  private async hasUnansweredDeletion({ database }: MemberSession): Promise<boolean> {
    const mutationId = await this.storage.loadDeletionMutationId();
    return mutationId !== null && mutationId === (await database.runRead(getLastMutationId));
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
      onMembershipEnded: () => this.markMembershipEnded(user, session),
    });
    this.setState({ status: memberId === activeMemberId ? 'active' : 'removed', user, session });
  }

  private async deleteMembershipData(user: User, session: MemberSession): Promise<void> {
    await session.deleteDatabase();
    await this.storage.saveMemberId(user.id, null);
    await this.storage.saveDeletionMutationId(null);
    this.services.files.deleteSharedFiles();
  }

  private setState(state: AuthState): void {
    this.store.setState(state, true);
  }
}
