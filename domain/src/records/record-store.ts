import type { Collection, RecordOf } from './collections';
import type { BaseRecord } from './record-types';

/** Field values that must all match. An array field matches when it contains the value. */
export type RecordFilter<C extends Collection> = {
  [F in keyof RecordOf<C>]?: RecordOf<C>[F] extends (infer Item)[] ? Item : RecordOf<C>[F];
};

export function matchesFilter(record: BaseRecord, filter: Record<string, unknown>): boolean {
  return Object.keys(filter).every((field) => {
    const value: unknown = record[field as keyof BaseRecord];
    return Array.isArray(value) ? value.includes(filter[field]) : value === filter[field];
  });
}

/** The records of one group. Mutation handlers perform all of their I/O through it. */
export interface RecordStore {
  getRecord<C extends Collection>(collection: C, id: string): Promise<RecordOf<C> | null>;
  /** Returns at most `limit` matching records, in no defined order. */
  findRecords<C extends Collection>(
    collection: C,
    filter: RecordFilter<C>,
    limit?: number,
  ): Promise<RecordOf<C>[]>;
  /** Inserts `record`, or replaces the record that has the same id. */
  saveRecord<C extends Collection>(collection: C, record: RecordOf<C>): Promise<void>;
  /** `version` is the version of the deleting mutation, which the server keeps in a tombstone. */
  deleteRecord(collection: Collection, id: string, version: number): Promise<void>;
}
