import {
  getParcelJobState,
  type JobState,
  type Parcel,
  type ParcelJobState,
} from '@windrow/domain';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { LocalOrm } from '../local-database';
import type { LocalListQuery, LocalQuery } from '../local-query';
import { findRecords, getRecords, NO_LIMIT } from '../record-rows';
import { farmers, jobs, parcels } from '../schema';
import { buildSearchCondition } from '../text-keys';
import { selectFarmerAgreements, type AgreementItem } from './agreement-queries';
import { selectJobItems, type JobItem } from './job-queries';
import type { DirectoryFilter } from './record-queries';

export interface ParcelItem extends Parcel {
  farmerName: string;
  jobState: ParcelJobState;
}

export interface ParcelDetail extends ParcelItem {
  agreements: AgreementItem[];
  /** Includes the closed jobs of the parcels that were merged into this one. */
  jobs: JobItem[];
  /** The parcels that were merged into this one. */
  sources: Parcel[];
  /** The parcel that this one was merged into. */
  successor: Parcel | null;
}

export interface ParcelFilter extends DirectoryFilter {
  farmerId?: string;
}

export interface FarmerLand {
  parcels: ParcelItem[];
  agreements: AgreementItem[];
}

const LAND_TABLES = ['parcels', 'farmers', 'jobs', 'agreements', 'seasons', 'products'] as const;

async function selectParcelItems(
  orm: LocalOrm,
  condition: SQL | undefined,
  limit = NO_LIMIT,
): Promise<ParcelItem[]> {
  const rows = await orm
    .select({
      parcel: parcels.data,
      farmerName: farmers.name,
      jobStates: sql<
        string | null
      >`(SELECT group_concat(${jobs.state}) FROM ${jobs} WHERE ${jobs.parcelId} = ${parcels.id})`,
    })
    .from(parcels)
    .innerJoin(farmers, eq(farmers.id, parcels.farmerId))
    .where(condition)
    .orderBy(parcels.sortKey)
    .limit(limit);
  return rows.map(({ parcel, farmerName, jobStates }) => ({
    ...parcel,
    farmerName,
    jobState: getParcelJobState((jobStates?.split(',') ?? []) as JobState[]),
  }));
}

async function listLineageIds(orm: LocalOrm, { id, mergedFrom }: Parcel): Promise<string[]> {
  const ids = [id];
  for (const source of await getRecords(orm, 'parcels', mergedFrom)) {
    ids.push(...(await listLineageIds(orm, source)));
  }
  return ids;
}

function buildParcelCondition({ searchText, status, farmerId }: ParcelFilter): SQL | undefined {
  return and(
    eq(parcels.status, status),
    farmerId ? eq(parcels.farmerId, farmerId) : undefined,
    buildSearchCondition(searchText, parcels.searchKey, farmers.searchKey),
  );
}

export const parcelListQuery: LocalListQuery<ParcelFilter, ParcelItem> = {
  name: 'parcelList',
  tables: ['parcels', 'farmers', 'jobs'],
  readResult: (orm, filter) => selectParcelItems(orm, buildParcelCondition(filter), filter.limit),
};

/** The ids on all pages of `parcelListQuery`. */
export const parcelKeysQuery: LocalQuery<ParcelFilter, { id: string }[]> = {
  name: 'parcelKeys',
  tables: ['parcels', 'farmers'],
  readResult: (orm, filter) =>
    orm
      .select({ id: parcels.id })
      .from(parcels)
      .innerJoin(farmers, eq(farmers.id, parcels.farmerId))
      .where(buildParcelCondition(filter)),
};

export const mapParcelsQuery: LocalQuery<null, ParcelItem[]> = {
  name: 'mapParcels',
  tables: parcelListQuery.tables,
  readResult: (orm) => selectParcelItems(orm, eq(parcels.status, 'active')),
};

export const parcelDetailQuery: LocalQuery<string, ParcelDetail | null> = {
  name: 'parcelDetail',
  tables: LAND_TABLES,
  async readResult(orm, id) {
    const [parcel] = await selectParcelItems(orm, eq(parcels.id, id));
    if (!parcel) return null;
    const agreements = await selectFarmerAgreements(orm, parcel.farmerId);
    const successors =
      parcel.status === 'archived' ? await findRecords(orm, 'parcels', { mergedFrom: id }, 1) : [];
    return {
      ...parcel,
      sources: await getRecords(orm, 'parcels', parcel.mergedFrom),
      successor: successors[0] ?? null,
      agreements: agreements.filter(({ parcelIds }) => parcelIds.includes(id)),
      jobs: await selectJobItems(orm, inArray(jobs.parcelId, await listLineageIds(orm, parcel))),
    };
  },
};

export const farmerLandQuery: LocalQuery<string, FarmerLand> = {
  name: 'farmerLand',
  tables: LAND_TABLES,
  readResult: async (orm, farmerId) => ({
    parcels: await selectParcelItems(orm, eq(parcels.farmerId, farmerId)),
    agreements: await selectFarmerAgreements(orm, farmerId),
  }),
};
