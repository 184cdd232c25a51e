import type {
  ArchivableCollection,
  ArchiveStatus,
  Collection,
  Membership,
  RecordOf,
} from '@windrow/domain';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import { getSyncState } from '../../sync/sync-state';
import type { LocalListQuery, LocalQuery } from '../local-query';
import { buildFilterCondition, findRecords, getRecord } from '../record-rows';
import * as schema from '../schema';
import { buildSearchCondition } from '../text-keys';

export interface DirectoryFilter {
  searchText: string;
  status: ArchiveStatus;
}

export interface RecordOption {
  id: string;
  label: string;
  detail: string | null;
  status: ArchiveStatus;
}

const { farmers, products, warehouses } = schema;

/** The SQL of the texts that distinguish options with the same name. */
const OPTION_TEXTS: Partial<
  Record<ArchivableCollection, { label?: SQL<string>; detail?: SQL<string> }>
> = {
  seasons: {
    label: sql`(SELECT name FROM ${products} WHERE id = seasons.product_id) || ' · ' || name`,
  },
  parcels: { detail: sql`(SELECT name FROM ${farmers} WHERE id = parcels.farmer_id)` },
  stacks: { detail: sql`(SELECT name FROM ${warehouses} WHERE id = stacks.warehouse_id)` },
  farmers: { detail: sql`data ->> 'phone'` },
  machines: { detail: sql`data ->> 'plate'` },
};

const CURRENT_SEASON_FIRST = [sql`data ->> 'active' DESC`, sql`data ->> 'start' DESC`];

/** Its result is null until the first sync completes. */
export const membershipQuery: LocalQuery<string, Membership | null> = {
  name: 'membership',
  tables: ['members', 'groups', 'syncState'],
  async readResult(orm, memberId) {
    if (!(await getSyncState(orm)).cursor) return null;
    const member = await getRecord(orm, 'members', memberId);
    const group = member && (await getRecord(orm, 'groups', member.groupId));
    return group && { member, group };
  },
};

export function createRecordQuery<C extends Collection>(
  collection: C,
): LocalQuery<string | null, RecordOf<C> | null> {
  return {
    name: `record:${collection}`,
    tables: [collection],
    readResult: async (orm, id) => (id ? getRecord(orm, collection, id) : null),
  };
}

export function createCollectionQuery<C extends Collection>(
  collection: C,
): LocalQuery<null, RecordOf<C>[]> {
  return {
    name: `collection:${collection}`,
    tables: [collection],
    readResult: (orm) => findRecords(orm, collection, {}),
  };
}

export function createDirectoryQuery<C extends ArchivableCollection>(
  collection: C,
): LocalListQuery<DirectoryFilter, RecordOf<C>> {
  const table = schema[collection as ArchivableCollection];
  return {
    name: `directory:${collection}`,
    tables: [collection],
    async readResult(orm, { searchText, status, limit }) {
      const rows = await orm
        .select({ data: table.data })
        .from(table)
        .where(and(eq(table.status, status), buildSearchCondition(searchText, table.searchKey)))
        .orderBy(table.sortKey)
        .limit(limit);
      return rows.map(({ data }) => data as RecordOf<C>);
    },
  };
}

export function createOptionsQuery(
  collection: ArchivableCollection,
): LocalQuery<Record<string, string | undefined>, RecordOption[]> {
  const table = schema[collection];
  const { label = table.name, detail = sql<null>`NULL` } = OPTION_TEXTS[collection] ?? {};
  return {
    name: `options:${collection}`,
    tables: [collection, 'farmers', 'products', 'warehouses'],
    readResult: (orm, filter) =>
      orm
        .select({ id: table.id, label, detail, status: table.status })
        .from(table)
        .where(buildFilterCondition(collection, filter))
        .orderBy(...(collection === 'seasons' ? CURRENT_SEASON_FIRST : []), table.sortKey),
  };
}
