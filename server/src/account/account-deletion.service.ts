import { Injectable } from '@nestjs/common';
import { anonymizeMember, removeMember, requireSoleMember } from '@windrow/domain';
import { desc, eq } from 'drizzle-orm';

import { DatabaseService } from '../database/database.service';
import { members, users } from '../database/schema';
import { generateUnusedInviteCode } from '../groups/invite-codes';
import type { GroupTransaction } from '../records/group-transaction';
import { GroupWriteService } from '../records/group-write.service';

async function eraseMembership(transaction: GroupTransaction, memberId: string): Promise<void> {
  const context = await transaction.createContext(memberId);
  if (context.member.role === 'owner') {
    await requireSoleMember(context);
    return transaction.deleteGroup();
  }

  const member =
    context.member.status === 'active'
      ? await removeMember(context, memberId, await generateUnusedInviteCode(transaction.executor))
      : context.member;
  await anonymizeMember({ ...context, member });
}

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly database: DatabaseService,
    private readonly groupWrites: GroupWriteService,
  ) {}

  /**
   * Each group has its own transaction. The active membership is first, because only it can be
   * refused. The user is last, so that an interrupted deletion can be requested again.
   */
  async deleteAccount(userId: string): Promise<void> {
    const memberships = await this.database.orm
      .select({ id: members.id, groupId: members.groupId })
      .from(members)
      .where(eq(members.userId, userId))
      .orderBy(desc(eq(members.status, 'active')));
    for (const { id, groupId } of memberships) {
      await this.groupWrites.runWrite(groupId, (transaction) => eraseMembership(transaction, id));
    }
    await this.database.orm.delete(users).where(eq(users.id, userId));
  }
}
