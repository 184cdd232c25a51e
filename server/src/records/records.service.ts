import { Injectable } from '@nestjs/common';
import {
  DomainError,
  getCollectionReadRule,
  getCrudMutationName,
  idSchema,
  isMutationName,
  redactRecord,
  requireAccess,
  type BaseRecord,
  type Collection,
  type CrudOperation,
  type Member,
  type RecordPage,
  type RecordPageQuery,
  type RecordStore,
} from '@windrow/domain';
import { and, eq, gt } from 'drizzle-orm';

import { DatabaseService } from '../database/database.service';
import { notifications } from '../database/schema';
import { attemptMutation } from './attempt-mutation';
import type { GroupTransaction } from './group-transaction';
import { GroupWriteService } from './group-write.service';
import { PostgresRecordStore } from './postgres-record-store';
import { getRecordTable, selectRecords } from './record-tables';

async function readRedactedRecord(
  store: RecordStore,
  member: Member,
  collection: Collection,
  id: unknown,
): Promise<BaseRecord | null> {
  const { data: recordId } = idSchema.safeParse(id);
  const record = recordId ? await store.getRecord(collection, recordId) : null;
  return record && redactRecord(collection, record, member);
}

@Injectable()
export class RecordsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly groupWrites: GroupWriteService,
  ) {}

  async listRecords(
    member: Member,
    collection: Collection,
    { limit, cursor }: RecordPageQuery,
  ): Promise<RecordPage> {
    requireAccess(member, getCollectionReadRule(collection));
    const table = getRecordTable(collection);
    const records = await selectRecords(this.database.orm, member.groupId, collection, {
      condition: and(
        cursor ? gt(table.id, cursor) : undefined,
        collection === 'notifications' ? eq(notifications.memberId, member.id) : undefined,
      ),
      orderColumn: table.id,
      limit: limit + 1,
    });
    return {
      items: records
        .slice(0, limit)
        .flatMap((record) => redactRecord(collection, record, member) ?? []),
      nextCursor: records.length > limit ? records[limit - 1].id : null,
    };
  }

  async getRecord(member: Member, collection: Collection, id: string): Promise<BaseRecord> {
    requireAccess(member, getCollectionReadRule(collection));
    const store = new PostgresRecordStore(this.database.orm, member.groupId);
    const record = await readRedactedRecord(store, member, collection, id);
    if (!record) throw new DomainError('not_found', `recordId does not exist in ${collection}`);
    return record;
  }

  /** Runs a CRUD mutation and returns the record; for a deletion, its last state. */
  async writeRecord(
    member: Member,
    collection: Collection,
    operation: CrudOperation,
    input: { id: unknown },
  ): Promise<BaseRecord | null> {
    const name = getCrudMutationName(collection, operation);
    const { record, rejection } = await this.groupWrites.runMemberWrite(
      member,
      async (transaction) => {
        const readRecord = (): Promise<BaseRecord | null> =>
          readRedactedRecord(transaction.store, member, collection, input.id);
        const deletedRecord = operation === 'delete' ? await readRecord() : null;
        const rejection = await this.attemptRestMutation(transaction, member, name, input);
        return { rejection, record: deletedRecord ?? (await readRecord()) };
      },
    );
    if (rejection) throw rejection;
    return record;
  }

  async runMutation(member: Member, name: string, input: unknown): Promise<{ version: number }> {
    if (!isMutationName(name)) throw new DomainError('not_found', 'mutation name does not exist');
    const { version, rejection } = await this.groupWrites.runMemberWrite(
      member,
      async (transaction) => ({
        rejection: await this.attemptRestMutation(transaction, member, name, input),
        version: transaction.version,
      }),
    );
    if (rejection) throw rejection;
    return { version };
  }

  // The rejection is returned instead of thrown, so that the writes of its rejection handler commit.
  private async attemptRestMutation(
    transaction: GroupTransaction,
    member: Member,
    name: string,
    input: unknown,
  ): Promise<DomainError | null> {
    return attemptMutation(transaction, await transaction.createContext(member.id), name, input);
  }
}
