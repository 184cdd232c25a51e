import { Injectable, Logger } from '@nestjs/common';
import { DomainError, type Member } from '@windrow/domain';
import { eq } from 'drizzle-orm';

import { describeError } from '../common/describe-error';
import { DatabaseService } from '../database/database.service';
import { groupVersions } from '../database/schema';
import { PushGateway } from '../push/push-gateway';
import { RealtimeGateway } from '../realtime/realtime.gateway';
import { GroupTransaction } from './group-transaction';
import { finalizeWrite, type WriteEvents } from './write-events';

type GroupWrite<Result> = (transaction: GroupTransaction) => Promise<Result>;

/** Every write to the records of an existing group goes through this service. */
@Injectable()
export class GroupWriteService {
  private readonly logger = new Logger(GroupWriteService.name);

  constructor(
    private readonly database: DatabaseService,
    private readonly realtime: RealtimeGateway,
    private readonly push: PushGateway,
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

  /** Runs `performWrite` in one transaction, then publishes its events to the group's phones. */
  async runWrite<Result>(groupId: string, performWrite: GroupWrite<Result>): Promise<Result> {
    const isGroupRow = eq(groupVersions.groupId, groupId);
    const { result, events } = await this.database.orm.transaction(async (executor) => {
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
      if (version === counter.version && !transaction.isGroupDeleted) {
        return { result, events: null };
      }
      await executor.update(groupVersions).set({ version }).where(isGroupRow);
      return { result, events: await finalizeWrite(transaction, counter.version) };
    });

    if (events) this.publishEvents(groupId, events);
    return result;
  }

  private publishEvents(groupId: string, events: WriteEvents): void {
    if (events.isGroupDeleted) return this.realtime.disconnectSockets('group', groupId);
    for (const id of events.removedMemberIds) this.realtime.disconnectSockets('member', id);
    const room = this.realtime.getRoom('group', groupId);
    room.emit('group_changed', { version: events.version });
    for (const { memberId } of events.erasedPositions) room.emit('position_removed', { memberId });
    for (const notification of events.notifications) {
      // A failed push must not fail the committed write. The notification also arrives by sync.
      this.push
        .send([notification.memberId], notification)
        .catch((error: unknown) => this.logger.error(describeError(error)));
    }
  }
}
