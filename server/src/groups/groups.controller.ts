import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import {
  createGroupSchema,
  joinGroupSchema,
  type CreateGroupInput,
  type JoinGroupInput,
  type Membership,
} from '@windrow/domain';

import type { Caller } from '../common/caller';
import { Access } from '../common/decorators/access.decorators';
import { CurrentCaller } from '../common/decorators/caller.decorators';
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
}
