import { Body, Controller, Param, Patch } from '@nestjs/common';
import { ApiParam } from '@nestjs/swagger';
import { memberAccessSchema, type Member, type MemberAccessInput } from '@windrow/domain';

import { Access } from '../common/decorators/access.decorators';
import { CurrentMember } from '../common/decorators/caller.decorators';
import { StaffService } from './staff.service';

@Controller('groups/:groupId')
@ApiParam({ name: 'groupId' })
export class StaffController {
  constructor(private readonly staff: StaffService) {}

  @Patch('members/:memberId')
  @Access('owner')
  updateMemberAccess(
    @CurrentMember() caller: Member,
    @Param('memberId') memberId: string,
    @Body({ schema: memberAccessSchema }) input: MemberAccessInput,
  ): Promise<Member> {
    return this.staff.updateMemberAccess(caller, memberId, input);
  }
}
