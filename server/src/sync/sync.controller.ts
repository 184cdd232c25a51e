import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { syncRequestSchema, type Member, type SyncReply, type SyncRequest } from '@windrow/domain';

import { Access } from '../common/decorators/access.decorators';
import { CurrentMember } from '../common/decorators/caller.decorators';
import { SyncService } from './sync.service';

@Controller('sync')
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Post()
  @Access('member')
  @HttpCode(HttpStatus.OK)
  syncGroup(
    @CurrentMember() member: Member,
    @Body({ schema: syncRequestSchema }) request: SyncRequest,
  ): Promise<SyncReply> {
    return this.sync.syncGroup(member, request);
  }
}
