import { Injectable } from '@nestjs/common';
import {
  DEFAULT_PERMISSIONS,
  DomainError,
  idSchema,
  requireAccess,
  writeFields,
  type Member,
  type MemberAccessInput,
  type MutationContext,
} from '@windrow/domain';

import { GroupWriteService } from '../records/group-write.service';

async function requireActiveMember({ store }: MutationContext, memberId: string): Promise<Member> {
  const { data: id } = idSchema.safeParse(memberId);
  const member = id ? await store.getRecord('members', id) : null;
  if (member?.status !== 'active')
    throw new DomainError('not_found', 'memberId is not an active member of the group');
  return member;
}

@Injectable()
export class StaffService {
  constructor(private readonly groupWrites: GroupWriteService) {}

  updateMemberAccess(
    caller: Member,
    memberId: string,
    { role, permissions }: MemberAccessInput,
  ): Promise<Member> {
    return this.groupWrites.runMemberWrite(caller, async (transaction) => {
      const context = await transaction.createContext(caller.id);
      requireAccess(context.member, 'owner');
      const member = await requireActiveMember(context, memberId);
      if (member.role === 'owner')
        throw new DomainError('ownership_transfer_required', `member ${member.id} is the owner`);

      const roleDefaults = role && role !== member.role ? DEFAULT_PERMISSIONS[role] : undefined;
      return writeFields(context, 'members', member, {
        role,
        permissions: permissions ?? roleDefaults,
      });
    });
  }
}
