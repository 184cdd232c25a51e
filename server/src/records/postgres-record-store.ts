import type { BaseRecord, Collection, RecordFilter, RecordOf, RecordStore } from '@windrow/domain';
import { and, arrayContains, eq, getTableColumns, isNull, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { QueryExecutor } from '../database/database.service';
import { buildIdCondition } from '../database/id-condition';
import { tombstones } from '../database/schema';
import { getRecordTable, selectRecords } from './record-tables';
import { upsertRecords } from './record-upsert';

function buildCondition(column: PgColumn, value: unknown): SQL {
  if (value === null) return isNull(column);
  return column.dataType === 'array' ? arrayContains(column, [value]) : eq(column, value);
}

export class PostgresRecordStore implements RecordStore {
  /** The collections passed to `saveRecord`, including by writes that were rolled back. */
  readonly savedCollections = new Set<Collection>();

  constructor(
    private readonly executor: QueryExecutor,
    private readonly groupId: string,
  ) {}

  async getRecord<C extends Collection>(collection: C, id: string): Promise<RecordOf<C> | null> {
    const condition = eq(getRecordTable(collection).id, id);
    const [record] = await selectRecords(this.executor, this.groupId, collection, { condition });
    return record ?? null;
  }

  findRecords<C extends Collection>(
    collection: C,
    filter: RecordFilter<C>,
    limit?: number,
  ): Promise<RecordOf<C>[]> {
    const columns = getTableColumns(getRecordTable(collection));
    const conditions = Object.entries(filter).map(([field, value]) =>
      buildCondition(columns[field], value),
    );
    return selectRecords(this.executor, this.groupId, collection, {
      condition: and(...conditions),
      limit,
    });
  }

  /** Returns the records whose `field` is one of `ids`. */
  findRecordsByIds(collection: Collection, field: string, ids: unknown[]): Promise<BaseRecord[]> {
    const column = getTableColumns(getRecordTable(collection))[field];
    const condition = buildIdCondition(column, ids);
    return selectRecords(this.executor, this.groupId, collection, { condition });
  }

  saveRecord<C extends Collection>(collection: C, record: RecordOf<C>): Promise<void> {
    return this.saveRecords(collection, [record]);
  }

  saveRecords(collection: Collection, records: BaseRecord[]): Promise<void> {
    this.savedCollections.add(collection);
    return upsertRecords(this.executor, this.groupId, collection, records);
  }

  async deleteRecord(collection: Collection, id: string, version: number): Promise<void> {
    const table = getRecordTable(collection);
    await this.executor.delete(table).where(and(eq(table.groupId, this.groupId), eq(table.id, id)));
    await this.executor
      .insert(tombstones)
      .values({ groupId: this.groupId, collection, id, version })
      .onConflictDoUpdate({
        target: [tombstones.groupId, tombstones.collection, tombstones.id],
        set: { version },
      });
  }
}
