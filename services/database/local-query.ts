import type { LocalOrm, TableName } from './local-database';

/** A named read of the phone's database. */
export interface LocalQuery<Params, Result> {
  /** Unique among all queries. With `Params`, it is the cache key. */
  name: string;
  /** Every table that `readResult` reads. A change to one of them runs the query again. */
  tables: readonly TableName[];
  readResult(orm: LocalOrm, params: Params): Promise<Result>;
}

/** A query for the first `limit` items of a list. */
export type LocalListQuery<Filter, Item> = LocalQuery<Filter & { limit: number }, Item[]>;
