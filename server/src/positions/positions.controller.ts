import { Body, Controller, Get, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiParam } from '@nestjs/swagger';
import {
  positionReportSchema,
  type Member,
  type Position,
  type PositionReport,
} from '@windrow/domain';

import { Access } from '../common/decorators/access.decorators';
import { CurrentMember } from '../common/decorators/caller.decorators';
import { PositionsService } from './positions.service';

@Controller()
export class PositionsController {
  constructor(private readonly positions: PositionsService) {}

  @Post('positions')
  @Access('member')
  @HttpCode(HttpStatus.OK)
  reportPosition(
    @CurrentMember() member: Member,
    @Body({ schema: positionReportSchema }) report: PositionReport,
  ): Promise<{ version: number }> {
    return this.positions.reportPosition(member, report);
  }

  @Get('groups/:groupId/positions')
  @ApiParam({ name: 'groupId' })
  @Access('member')
  async listPositions(@CurrentMember() member: Member): Promise<{ items: Position[] }> {
    return { items: await this.positions.listPositions(member.groupId) };
  }
}
