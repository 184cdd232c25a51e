import {
  redactRecord,
  type Collection,
  type MemberAccess,
  type RecordFilter,
  type RecordOf,
  type RecordStore,
} from '@windrow/domain';

import type { LocalTransaction } from './local-database';
import { deleteRows, findRecords, getRecord, serializeRows, upsertRows } from './record-rows';
import { saveSnapshot } from './snapshots';

/** Holds the local effects of a member's mutations. `restoreSnapshots` undoes all of its writes. */
export class SqliteRecordStore implements RecordStore {
  constructor(
    private readonly transaction: LocalTransaction,
    private readonly member: MemberAccess,
  ) {}

  getRecord<C extends Collection>(collection: C, id: string): Promise<RecordOf<C> | null> {
    return getRecord(this.transaction.orm, collection, id);
  }

  findRecords<C extends Collection>(
    collection: C,
    filter: RecordFilter<C>,
    limit?: number,
  ): Promise<RecordOf<C>[]> {
    return findRecords(this.transaction.orm, collection, filter, limit);
  }

  /** Keeps only what the server would send, so another member's notification is not stored. */
  async saveRecord<C extends Collection>(collection: C, record: RecordOf<C>): Promise<void> {
    const readableRecord = redactRecord(collection, record, this.member);
    if (!readableRecord) return;
    await saveSnapshot(this.transaction.orm, collection, record.id);
    await upsertRows(this.transaction, collection, serializeRows(collection, [readableRecord]));
  }

  async deleteRecord(collection: Collection, id: string): Promise<void> {
    await saveSnapshot(this.transaction.orm, collection, id);
    await deleteRows(this.transaction, collection, JSON.stringify([id]));
  }
}
