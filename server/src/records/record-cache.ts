import { matchesFilter, type BaseRecord, type Collection } from '@windrow/domain';

import type { PostgresRecordStore } from './postgres-record-store';

type Filter = Record<string, unknown>;

/** Maps an id to the ids that are likely to be looked up in the same collection, itself included. */
export type IdBatches = ReadonlyMap<unknown, unknown[]>;

/** Handlers look records up by these fields once per mutation. */
const BATCHED_FIELDS = ['id', 'refId'];

/** Reads each record of a group at most once. It is valid while the group's rows do not change. */
export class RecordCache {
  private readonly recordsByQuery = new Map<string, BaseRecord[]>();
  private readonly recordsByBatchedField = new Map<string, Map<unknown, BaseRecord[]>>();

  /** The first lookup by an id in `idBatches` loads the matches of its whole batch. */
  constructor(
    private readonly store: PostgresRecordStore,
    private readonly idBatches: IdBatches,
  ) {}

  async findRecords(collection: Collection, filter: Filter, limit?: number): Promise<BaseRecord[]> {
    const field = BATCHED_FIELDS.find((candidate) => filter[candidate]);
    if (!field) {
      const key = JSON.stringify([collection, filter, limit]);
      const records =
        this.recordsByQuery.get(key) ?? (await this.store.findRecords(collection, filter, limit));
      this.recordsByQuery.set(key, records);
      return records;
    }

    const key = `${collection}.${field}`;
    const recordsById = this.recordsByBatchedField.get(key) ?? new Map<unknown, BaseRecord[]>();
    this.recordsByBatchedField.set(key, recordsById);
    const id = filter[field];
    if (!recordsById.has(id)) {
      const ids = this.idBatches.get(id) ?? [id];
      const records = await this.store.findRecordsByIds(collection, field, ids);
      for (const batchedId of ids) recordsById.set(batchedId, []);
      for (const record of records) recordsById.get(record[field as 'id'])?.push(record);
    }
    return recordsById.get(id)?.filter((record) => matchesFilter(record, filter)) ?? [];
  }
}
