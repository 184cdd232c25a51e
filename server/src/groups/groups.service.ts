import { Injectable } from '@nestjs/common';
import {
  addOperator,
  buildOwnerMembership,
  createUnknownInviteCodeError,
  DomainError,
  INITIAL_GROUP_VERSION,
  requireAccess,
  type CreateGroupInput,
  type JoinGroupInput,
  type Member,
  type Membership,
} from '@windrow/domain';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';

import { AttemptLimitService } from '../auth/attempt-limit.service';
import { DatabaseService, type QueryExecutor } from '../database/database.service';
import { groupVersions, members, users } from '../database/schema';
import { GroupWriteService } from '../records/group-write.service';
import { PostgresRecordStore } from '../records/postgres-record-store';
import { findGroupId, generateUnusedInviteCode } from './invite-codes';

/** Locks the user's row, so that concurrent requests cannot both add an active membership. */
async function requireNoActiveMembership(
  transaction: QueryExecutor,
  userId: string,
): Promise<void> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  const membershipCount = await transaction.$count(
    members,
    and(eq(members.userId, userId), eq(members.status, 'active')),
  );
  if (membershipCount > 0) {
    throw new DomainError('already_exists', `user ${userId} already has an active membership`);
  }
}

@Injectable()
export class GroupsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly groupWrites: GroupWriteService,
    private readonly attemptLimit: AttemptLimitService,
  ) {}

  createGroup(userId: string, input: CreateGroupInput): Promise<Membership> {
    return this.database.orm.transaction(async (transaction) => {
      await requireNoActiveMembership(transaction, userId);
      const { group, member } = buildOwnerMembership(input, {
        groupId: randomUUID(),
        memberId: randomUUID(),
        userId,
        inviteCode: await generateUnusedInviteCode(transaction),
        createdAt: new Date().toISOString(),
      });
      await transaction
        .insert(groupVersions)
        .values({ groupId: group.id, version: INITIAL_GROUP_VERSION });
      const store = new PostgresRecordStore(transaction, group.id);
      await store.saveRecord('groups', group);
      await store.saveRecord('members', member);
      return { group, member };
    });
  }

  async joinGroup(
    userId: string,
    { inviteCode, displayName }: JoinGroupInput,
  ): Promise<Membership> {
    const groupId = await this.attemptLimit.runAttempt(`invite-code:${userId}`, () =>
      findGroupId(this.database.orm, inviteCode),
    );
    if (!groupId) throw createUnknownInviteCodeError();

    return this.groupWrites.runWrite(groupId, async (transaction) => {
      await requireNoActiveMembership(transaction.executor, userId);
      // The code may have been renewed while this request waited for the lock.
      const group = await transaction.store.getRecord('groups', groupId);
      if (group?.inviteCode !== inviteCode) throw createUnknownInviteCodeError();
      return addOperator(await transaction.createContext(group.ownerId), {
        memberId: randomUUID(),
        userId,
        displayName,
      });
    });
  }

  deleteGroup(caller: Member): Promise<void> {
    return this.groupWrites.runMemberWrite(caller, async (transaction) => {
      // Ownership may have been transferred while this request waited for the lock.
      const { member } = await transaction.createContext(caller.id);
      requireAccess(member, 'owner');
      await transaction.deleteGroup();
    });
  }
}
