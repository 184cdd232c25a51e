import type { Member } from '@windrow/domain';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MemberSession } from '../account/member-session';
import type { ApiClient } from '../api/api-client';
import {
  fetchMember,
  removeMember,
  renewInviteCode,
  transferOwnership,
  updateMemberAccess,
} from '../api/staff-api';
import { applyAccessChange, type AccessChange } from './access-changes';

interface StaffState {
  pendingChanges: { memberId: string; change: AccessChange }[];
  /** The latest reply by member id, which is newer than the database until the next sync. */
  savedMembers: Record<string, Member | undefined>;
}

/** Returns `member` with the saved and pending changes that the database does not have yet. */
export function getOptimisticMember(
  { pendingChanges, savedMembers }: StaffState,
  member: Member,
): Member {
  const savedMember = savedMembers[member.id];
  const latestMember = savedMember && savedMember.version > member.version ? savedMember : member;
  return pendingChanges
    .filter(({ memberId }) => memberId === member.id)
    .reduce((result, { change }) => applyAccessChange(result, change), latestMember);
}

/** Sends the owner's staff requests one at a time, in order. They bypass the outbox. */
export class StaffManager {
  readonly store: StoreApi<StaffState> = createStore<StaffState>(() => ({
    pendingChanges: [],
    savedMembers: {},
  }));
  private readonly mutex = new Mutex();

  constructor(
    private readonly api: ApiClient,
    private readonly session: MemberSession,
  ) {}

  changeAccess(member: Member, change: AccessChange): Promise<void> {
    this.store.setState(({ pendingChanges }) => ({
      pendingChanges: [...pendingChanges, { memberId: member.id, change }],
    }));
    return this.mutex.runExclusive(async () => {
      try {
        const savedMember = await this.sendAccessChange(member, change);
        this.store.setState(({ savedMembers }) => ({
          savedMembers: { ...savedMembers, [member.id]: savedMember },
        }));
      } finally {
        this.store.setState(({ pendingChanges }) => ({ pendingChanges: pendingChanges.slice(1) }));
        this.session.requestSync();
      }
    });
  }

  removeMember(member: Member): Promise<void> {
    return this.sendAndSync(() => removeMember(this.api, member));
  }

  renewInviteCode(groupId: string): Promise<void> {
    return this.sendAndSync(() => renewInviteCode(this.api, groupId));
  }

  async transferOwnership(member: Member): Promise<void> {
    // Queued mutations that need the owner role would be rejected after the transfer.
    await this.session.syncEngine.runSync();
    await this.sendAndSync(() => transferOwnership(this.api, member));
  }

  private async sendAccessChange(member: Member, change: AccessChange): Promise<Member> {
    if ('role' in change) return updateMemberAccess(this.api, member, change);
    // The request replaces the whole list, so a stale local copy would revert earlier changes.
    const { permissions } = applyAccessChange(await fetchMember(this.api, member), change);
    return updateMemberAccess(this.api, member, { permissions });
  }

  private async sendAndSync(sendRequest: () => Promise<unknown>): Promise<void> {
    await this.mutex.runExclusive(sendRequest);
    // The request succeeded, so a failed sync is retried instead of reported.
    await this.session.syncEngine.runSync().catch(() => this.session.requestSync());
  }
}

const managerBySession = new WeakMap<MemberSession, StaffManager>();

/** The queue belongs to the session, so that it outlives the screen that started a request. */
export function getStaffManager(api: ApiClient, session: MemberSession): StaffManager {
  const manager = managerBySession.get(session) ?? new StaffManager(api, session);
  managerBySession.set(session, manager);
  return manager;
}
