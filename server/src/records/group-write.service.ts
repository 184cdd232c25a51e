import { Injectable } from '@nestjs/common';
import { DomainError, type Member } from '@windrow/domain';
import { eq } from 'drizzle-orm';

import { DatabaseService } from '../database/database.service';
import { groupVersions } from '../database/schema';
import { RealtimeGateway } from '../realtime/realtime.gateway';
import { GroupTransaction } from './group-transaction';

type GroupWrite<Result> = (transaction: GroupTransaction) => Promise<Result>;

/** Every write to the records of an existing group goes through this service. */
@Injectable()
export class GroupWriteService {
  constructor(
    private readonly database: DatabaseService,
    private readonly realtime: RealtimeGateway,
  ) {}

  /** Like `runWrite`, and confirms under the lock that `member` is still active. */
  runMemberWrite<Result>(
    { id, groupId }: Member,
    performWrite: GroupWrite<Result>,
  ): Promise<Result> {
    return this.runWrite(groupId, async (transaction) => {
      const member = await transaction.store.getRecord('members', id);
      if (member?.status !== 'active') {
        throw new DomainError('not_a_member', `member ${id} is removed`);
      }
      return performWrite(transaction);
    });
  }

  /** Runs `performWrite` in one transaction, then signals the new version to the group's phones. */
  async runWrite<Result>(groupId: string, performWrite: GroupWrite<Result>): Promise<Result> {
    const isGroupRow = eq(groupVersions.groupId, groupId);
    const { result, version, isChanged } = await this.database.orm.transaction(async (executor) => {
      // Lock the counter first so that versions commit in ascending order.
      const [counter] = await executor
        .select()
        .from(groupVersions)
        .where(isGroupRow)
        .for('no key update');
      if (!counter) throw new DomainError('not_a_member', `group ${groupId} is deleted`);

      const transaction = new GroupTransaction(executor, groupId, counter.version);
      const result = await performWrite(transaction);
      const { version } = transaction;
      const isChanged = version > counter.version;
      if (isChanged) await executor.update(groupVersions).set({ version }).where(isGroupRow);
      return { result, version, isChanged };
    });

    if (isChanged) this.realtime.getRoom('group', groupId).emit('group_changed', { version });
    return result;
  }
}
