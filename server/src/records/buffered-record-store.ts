import {
  COLLECTIONS,
  matchesFilter,
  type BaseRecord,
  type Collection,
  type RecordFilter,
  type RecordOf,
  type RecordStore,
} from '@windrow/domain';

import type { PostgresRecordStore } from './postgres-record-store';
import { RecordCache, type IdBatches } from './record-cache';

/** Each collection follows those that it references. */
const WRITE_ORDER = [...new Set<Collection>(['machines', ...COLLECTIONS])];

/** `record` is null for a deletion. */
interface BufferedWrite {
  record: BaseRecord | null;
  version: number;
}

/** Keeps the writes of a mutation batch in memory, then stores each collection with one statement. */
export class BufferedRecordStore implements RecordStore {
  private readonly storedRecords: RecordCache;
  private readonly writesByCollection = new Map<Collection, Map<string, BufferedWrite>>();
  private undoSteps: (() => void)[] = [];

  constructor(
    private readonly databaseStore: PostgresRecordStore,
    idBatches: IdBatches,
  ) {
    this.storedRecords = new RecordCache(databaseStore, idBatches);
  }

  async getRecord<C extends Collection>(collection: C, id: string): Promise<RecordOf<C> | null> {
    const write = this.getWrites(collection).get(id);
    const record = write
      ? write.record
      : (await this.storedRecords.findRecords(collection, { id })).at(0);
    return record ? ({ ...record } as RecordOf<C>) : null;
  }

  async findRecords<C extends Collection>(
    collection: C,
    filter: RecordFilter<C>,
    limit?: number,
  ): Promise<RecordOf<C>[]> {
    const writes = this.getWrites(collection);
    // Each buffered write can hide one stored match.
    const storedMatches = await this.storedRecords.findRecords(
      collection,
      filter,
      limit && limit + writes.size,
    );
    const matches = storedMatches.filter(({ id }) => !writes.has(id));
    for (const { record } of writes.values()) {
      if (record && matchesFilter(record, filter)) matches.push(record);
    }
    return matches.slice(0, limit).map((record) => ({ ...record }) as RecordOf<C>);
  }

  async saveRecord<C extends Collection>(collection: C, record: RecordOf<C>): Promise<void> {
    this.bufferWrite(collection, record.id, { record: { ...record }, version: record.version });
  }

  async deleteRecord(collection: Collection, id: string, version: number): Promise<void> {
    this.bufferWrite(collection, id, { record: null, version });
  }

  /** Discards the writes of `performWrites` when it throws. Calls must not nest. */
  async runAtomically(performWrites: () => Promise<void>): Promise<void> {
    this.undoSteps = [];
    try {
      await performWrites();
    } catch (error) {
      for (const undoWrite of this.undoSteps.reverse()) undoWrite();
      throw error;
    }
  }

  /** Stores the buffered writes. The store must not be used afterwards. */
  async flushWrites(): Promise<void> {
    for (const collection of WRITE_ORDER) {
      const records = [...this.getWrites(collection).values()].flatMap(
        ({ record }) => record ?? [],
      );
      if (records.length > 0) await this.databaseStore.saveRecords(collection, records);
    }
    for (const collection of WRITE_ORDER.toReversed()) {
      for (const [id, { record, version }] of this.getWrites(collection)) {
        if (!record) await this.databaseStore.deleteRecord(collection, id, version);
      }
    }
  }

  private getWrites(collection: Collection): Map<string, BufferedWrite> {
    const writes = this.writesByCollection.get(collection) ?? new Map<string, BufferedWrite>();
    this.writesByCollection.set(collection, writes);
    return writes;
  }

  private bufferWrite(collection: Collection, id: string, write: BufferedWrite): void {
    const writes = this.getWrites(collection);
    const previousWrite = writes.get(id);
    this.undoSteps.push(() => (previousWrite ? writes.set(id, previousWrite) : writes.delete(id)));
    // Records are stored in the order of their last write, so that one season is deactivated before
    // the next is activated.
    writes.delete(id);
    writes.set(id, write);
  }
}
