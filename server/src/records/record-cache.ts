import { matchesFilter, type BaseRecord, type Collection } from '@windrow/domain';

import type { PostgresRecordStore } from './postgres-record-store';

type Filter = Record<string, unknown>;

/** Handlers look records up by these fields once per mutation. */
const BATCHED_FIELDS = ['id', 'refId'];

/** Reads each record of a group at most once. It is valid while the group's rows do not change. */
export class RecordCache {
  private readonly recordsByQuery = new Map<string, Promise<BaseRecord[]>>();
  private readonly recordsByBatchedField = new Map<string, Promise<Map<unknown, BaseRecord[]>>>();

  /** The first lookup by one of `expectedIds` loads the matches of all of them. */
  constructor(
    private readonly store: PostgresRecordStore,
    private readonly expectedIds: ReadonlySet<unknown>,
  ) {}

  async findRecords(collection: Collection, filter: Filter, limit?: number): Promise<BaseRecord[]> {
    const field = BATCHED_FIELDS.find((candidate) => this.expectedIds.has(filter[candidate]));
    if (!field) {
      const key = JSON.stringify([collection, filter, limit]);
      const records =
        this.recordsByQuery.get(key) ?? this.store.findRecords(collection, filter, limit);
      this.recordsByQuery.set(key, records);
      return records;
    }

    const key = `${collection}.${field}`;
    const batch = this.recordsByBatchedField.get(key) ?? this.loadBatch(collection, field);
    this.recordsByBatchedField.set(key, batch);
    return ((await batch).get(filter[field]) ?? []).filter((record) =>
      matchesFilter(record, filter),
    );
  }

  private async loadBatch(
    collection: Collection,
    field: string,
  ): Promise<Map<unknown, BaseRecord[]>> {
    const records = await this.store.findRecordsByIds(collection, field, [...this.expectedIds]);
    const recordsByValue = new Map<unknown, BaseRecord[]>();
    for (const record of records) {
      const value = record[field as keyof BaseRecord];
      recordsByValue.set(value, [...(recordsByValue.get(value) ?? []), record]);
    }
    return recordsByValue;
  }
}
