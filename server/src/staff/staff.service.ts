import { Injectable } from '@nestjs/common';
import { updateMemberAccess, type Member, type MemberAccessInput } from '@windrow/domain';

import { GroupWriteService } from '../records/group-write.service';

@Injectable()
export class StaffService {
  constructor(private readonly groupWrites: GroupWriteService) {}

  updateMemberAccess(caller: Member, memberId: string, input: MemberAccessInput): Promise<Member> {
    return this.groupWrites.runMemberWrite(caller, async (transaction) =>
      updateMemberAccess(await transaction.createContext(caller.id), memberId, input),
    );
  }
}
