import type { User } from '@windrow/domain';

import type { DeviceStorage } from '../app-services';

const USER_KEY = 'account.user';
const ACTIVE_MEMBER_ID_KEY = 'account.active-member-id';
const DELETION_MUTATION_ID_KEY = 'account.deletion-mutation-id';

function getMemberIdKey(userId: string): string {
  return `account.member-id.${userId}`;
}

/** Remembers who is signed in and which database file each user has, so the app opens offline. */
export class AccountStorage {
  constructor(private readonly storage: DeviceStorage) {}

  async loadUser(): Promise<User | null> {
    return JSON.parse((await this.storage.getItem(USER_KEY)) ?? 'null');
  }

  saveUser(user: User | null): Promise<void> {
    return this.saveItem(USER_KEY, user && JSON.stringify(user));
  }

  loadMemberId(userId: string): Promise<string | null> {
    return this.storage.getItem(getMemberIdKey(userId));
  }

  saveMemberId(userId: string, memberId: string | null): Promise<void> {
    return this.saveItem(getMemberIdKey(userId), memberId);
  }

  /** Returns the signed-in user's active membership, as last reported by the server. */
  loadActiveMemberId(): Promise<string | null> {
    return this.storage.getItem(ACTIVE_MEMBER_ID_KEY);
  }

  saveActiveMemberId(memberId: string | null): Promise<void> {
    return this.saveItem(ACTIVE_MEMBER_ID_KEY, memberId);
  }

  /** Returns the id of the last outbox entry at the time of an unanswered `DELETE /me`. */
  loadDeletionMutationId(): Promise<string | null> {
    return this.storage.getItem(DELETION_MUTATION_ID_KEY);
  }

  saveDeletionMutationId(mutationId: string | null): Promise<void> {
    return this.saveItem(DELETION_MUTATION_ID_KEY, mutationId);
  }

  private saveItem(key: string, value: string | null): Promise<void> {
    return value === null ? this.storage.removeItem(key) : this.storage.setItem(key, value);
  }
}
