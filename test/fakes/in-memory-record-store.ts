import {
  matchesFilter,
  type BaseRecord,
  type Collection,
  type RecordFilter,
  type RecordOf,
  type RecordStore,
} from '@windrow/domain';

/** The last write to one id. `record` is null in a tombstone. */
export interface StoreEntry {
  collection: Collection;
  id: string;
  version: number;
  record: BaseRecord | null;
}

function cloneJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

export class InMemoryRecordStore implements RecordStore {
  private entryByKey = new Map<string, StoreEntry>();

  async getRecord<C extends Collection>(collection: C, id: string) {
    return cloneJson(
      this.entryByKey.get(`${collection}/${id}`)?.record ?? null,
    ) as RecordOf<C> | null;
  }

  async findRecords<C extends Collection>(collection: C, filter: RecordFilter<C>, limit?: number) {
    const records = [...this.entryByKey.values()]
      .filter((entry) => entry.collection === collection)
      .flatMap(({ record }) => (record && matchesFilter(record, filter) ? record : []));
    return cloneJson(records.slice(0, limit)) as RecordOf<C>[];
  }

  async saveRecord<C extends Collection>(collection: C, record: RecordOf<C>) {
    this.saveEntry({
      collection,
      id: record.id,
      version: record.version,
      record: cloneJson(record),
    });
  }

  async deleteRecord(collection: Collection, id: string, version: number) {
    this.saveEntry({ collection, id, version, record: null });
  }

  /** Returns the records and tombstones written after `version`, in ascending version order. */
  listEntriesAfter(version: number) {
    return [...this.entryByKey.values()]
      .filter((entry) => entry.version > version)
      .sort((first, second) => first.version - second.version);
  }

  /** Rolls back the writes of `performWrites` when it throws. Calls must not overlap. */
  async runInSavepoint(performWrites: () => Promise<void>) {
    const snapshot = new Map(this.entryByKey);
    try {
      await performWrites();
    } catch (error) {
      this.entryByKey = snapshot;
      throw error;
    }
  }

  private saveEntry(entry: StoreEntry) {
    this.entryByKey.set(`${entry.collection}/${entry.id}`, entry);
  }
}
