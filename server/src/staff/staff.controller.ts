import { Body, Controller, Delete, HttpCode, HttpStatus, Param, Patch, Post } from '@nestjs/common';
import { ApiParam } from '@nestjs/swagger';
import {
  memberAccessSchema,
  transferOwnershipSchema,
  type Group,
  type Member,
  type MemberAccessInput,
  type Membership,
  type TransferOwnershipInput,
} from '@windrow/domain';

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

  /** The owner removes any other member, and any other member removes themselves. */
  @Delete('members/:memberId')
  @Access('member')
  removeMember(
    @CurrentMember() caller: Member,
    @Param('memberId') memberId: string,
  ): Promise<Member> {
    return this.staff.removeMember(caller, memberId);
  }

  @Post('invite-code')
  @Access('owner')
  @HttpCode(HttpStatus.OK)
  renewInviteCode(@CurrentMember() caller: Member): Promise<Group> {
    return this.staff.renewInviteCode(caller);
  }

  @Post('owner')
  @Access('owner')
  @HttpCode(HttpStatus.OK)
  transferOwnership(
    @CurrentMember() caller: Member,
    @Body({ schema: transferOwnershipSchema }) input: TransferOwnershipInput,
  ): Promise<Membership> {
    return this.staff.transferOwnership(caller, input.memberId);
  }
}
