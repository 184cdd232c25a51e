import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Patch,
  Post,
  Query,
  type PipeTransform,
} from '@nestjs/common';
import { ApiParam } from '@nestjs/swagger';
import {
  parseCollectionPath,
  recordPageQuerySchema,
  type BaseRecord,
  type Collection,
  type Member,
  type RecordPage,
  type RecordPageQuery,
} from '@windrow/domain';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import { Access } from '../common/decorators/access.decorators';
import { CurrentMember } from '../common/decorators/caller.decorators';
import { RecordsService } from './records.service';

const collectionPipe: PipeTransform<string, Collection> = { transform: parseCollectionPath };
const objectSchema = z.looseObject({});

/** Each mutation checks its own permission and input, and each read is redacted for the member. */
@Controller('groups/:groupId')
@ApiParam({ name: 'groupId' })
export class RecordsController {
  constructor(private readonly records: RecordsService) {}

  @Post('mutations/:name')
  @Access('member')
  @HttpCode(HttpStatus.OK)
  runMutation(
    @CurrentMember() member: Member,
    @Param('name') name: string,
    @Body({ schema: objectSchema }) input: object,
  ): Promise<{ version: number }> {
    return this.records.runMutation(member, name, input);
  }

  @Get(':collection')
  @Access('member')
  listRecords(
    @CurrentMember() member: Member,
    @Param('collection', collectionPipe) collection: Collection,
    @Query({ schema: recordPageQuerySchema }) query: RecordPageQuery,
  ): Promise<RecordPage> {
    return this.records.listRecords(member, collection, query);
  }

  @Get(':collection/:recordId')
  @Access('member')
  getRecord(
    @CurrentMember() member: Member,
    @Param('collection', collectionPipe) collection: Collection,
    @Param('recordId') id: string,
  ): Promise<BaseRecord> {
    return this.records.getRecord(member, collection, id);
  }

  @Post(':collection')
  @Access('member')
  createRecord(
    @CurrentMember() member: Member,
    @Param('collection', collectionPipe) collection: Collection,
    @Body({ schema: objectSchema }) fields: object,
  ): Promise<BaseRecord | null> {
    return this.records.writeRecord(member, collection, 'create', { id: randomUUID(), ...fields });
  }

  @Patch(':collection/:recordId')
  @Access('member')
  updateRecord(
    @CurrentMember() member: Member,
    @Param('collection', collectionPipe) collection: Collection,
    @Param('recordId') id: string,
    @Body({ schema: objectSchema }) changes: object,
  ): Promise<BaseRecord | null> {
    return this.records.writeRecord(member, collection, 'update', { ...changes, id });
  }

  @Delete(':collection/:recordId')
  @Access('member')
  deleteRecord(
    @CurrentMember() member: Member,
    @Param('collection', collectionPipe) collection: Collection,
    @Param('recordId') id: string,
  ): Promise<BaseRecord | null> {
    return this.records.writeRecord(member, collection, 'delete', { id });
  }
}
