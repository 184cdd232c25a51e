import { Injectable } from '@nestjs/common';
import {
  removeMember,
  replaceInviteCode,
  transferOwnership,
  updateMemberAccess,
  type Group,
  type Member,
  type MemberAccessInput,
  type Membership,
} from '@windrow/domain';

import { generateUnusedInviteCode } from '../groups/invite-codes';
import { GroupWriteService } from '../records/group-write.service';

@Injectable()
export class StaffService {
  constructor(private readonly groupWrites: GroupWriteService) {}

  updateMemberAccess(caller: Member, memberId: string, input: MemberAccessInput): Promise<Member> {
    return this.groupWrites.runMemberWrite(caller, async (transaction) =>
      updateMemberAccess(await transaction.createContext(caller.id), memberId, input),
    );
  }

  removeMember(caller: Member, memberId: string): Promise<Member> {
    return this.groupWrites.runMemberWrite(caller, async (transaction) => {
      const inviteCode = await generateUnusedInviteCode(transaction.executor);
      return removeMember(await transaction.createContext(caller.id), memberId, inviteCode);
    });
  }

  renewInviteCode(caller: Member): Promise<Group> {
    return this.groupWrites.runMemberWrite(caller, async (transaction) => {
      const inviteCode = await generateUnusedInviteCode(transaction.executor);
      return replaceInviteCode(await transaction.createContext(caller.id), inviteCode);
    });
  }

  transferOwnership(caller: Member, memberId: string): Promise<Membership> {
    return this.groupWrites.runMemberWrite(caller, async (transaction) =>
      transferOwnership(await transaction.createContext(caller.id), memberId),
    );
  }
}
