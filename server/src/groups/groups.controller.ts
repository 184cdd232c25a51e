import { Body, Controller, Delete, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiParam } from '@nestjs/swagger';
import {
  createGroupSchema,
  joinGroupSchema,
  type CreateGroupInput,
  type JoinGroupInput,
  type Member,
  type Membership,
} from '@windrow/domain';

import type { Caller } from '../common/caller';
import { Access } from '../common/decorators/access.decorators';
import { CurrentCaller, CurrentMember } from '../common/decorators/caller.decorators';
import { GroupsService } from './groups.service';

@Controller('groups')
export class GroupsController {
  constructor(private readonly groups: GroupsService) {}

  @Post()
  @Access('user')
  createGroup(
    @CurrentCaller() caller: Caller,
    @Body({ schema: createGroupSchema }) input: CreateGroupInput,
  ): Promise<Membership> {
    return this.groups.createGroup(caller.user.id, input);
  }

  @Post('join')
  @Access('user')
  @HttpCode(HttpStatus.OK)
  joinGroup(
    @CurrentCaller() caller: Caller,
    @Body({ schema: joinGroupSchema }) input: JoinGroupInput,
  ): Promise<Membership> {
    return this.groups.joinGroup(caller.user.id, input);
  }

  @Delete(':groupId')
  @ApiParam({ name: 'groupId' })
  @Access('owner')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteGroup(@CurrentMember() caller: Member): Promise<void> {
    return this.groups.deleteGroup(caller);
  }
}
