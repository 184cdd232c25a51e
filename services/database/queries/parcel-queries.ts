import {
  getParcelJobState,
  PARCEL_STATE_PRIORITY,
  type JobState,
  type Parcel,
  type ParcelJobState,
} from '@windrow/domain';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { MapFilter } from '@/stores/map-filter-store';

import type { LocalOrm } from '../local-database';
import type { LocalListQuery, LocalQuery } from '../local-query';
import { findRecords, getRecords, NO_LIMIT } from '../record-rows';
import { farmers, jobs, parcels } from '../schema';
import { buildSearchCondition } from '../text-keys';
import { selectFarmerAgreements, type AgreementItem } from './agreement-queries';
import { selectJobItems, type JobItem } from './job-queries';
import type { DirectoryFilter } from './record-queries';

export interface MapParcel extends Parcel {
  jobState: ParcelJobState;
}

export interface ParcelItem extends MapParcel {
  farmerName: string;
}

/** By parcel id. A parcel without a matching job has no entry. */
export type ParcelJobStates = Partial<Record<string, ParcelJobState>>;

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
  /** Selects the jobs that determine `jobState`. */
  jobFilter?: MapFilter;
}

export interface FarmerLand {
  parcels: ParcelItem[];
  agreements: AgreementItem[];
}

const LAND_TABLES = ['parcels', 'farmers', 'jobs', 'agreements', 'seasons', 'products'] as const;

function buildJobCondition({ productId, seasonId }: MapFilter): SQL | undefined {
  return and(
    productId ? eq(jobs.productId, productId) : undefined,
    seasonId ? eq(jobs.seasonId, seasonId) : undefined,
  );
}

function parseJobStates(concatenatedStates: string | null): ParcelJobState {
  return getParcelJobState((concatenatedStates?.split(',') ?? []) as JobState[]);
}

async function selectParcelItems(
  orm: LocalOrm,
  condition: SQL | undefined,
  limit = NO_LIMIT,
  jobFilter: MapFilter = {},
): Promise<ParcelItem[]> {
  const jobCondition = and(eq(jobs.parcelId, parcels.id), buildJobCondition(jobFilter));
  const rows = await orm
    .select({
      parcel: parcels.data,
      farmerName: farmers.name,
      jobStates: sql<
        string | null
      >`(SELECT group_concat(${jobs.state}) FROM ${jobs} WHERE ${jobCondition})`,
    })
    .from(parcels)
    .innerJoin(farmers, eq(farmers.id, parcels.farmerId))
    .where(condition)
    .orderBy(parcels.sortKey)
    .limit(limit);
  return rows.map(({ parcel, farmerName, jobStates }) => ({
    ...parcel,
    farmerName,
    jobState: parseJobStates(jobStates),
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
  readResult: (orm, filter) =>
    selectParcelItems(orm, buildParcelCondition(filter), filter.limit, filter.jobFilter),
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

export const exportedParcelsQuery: LocalQuery<null, ParcelItem[]> = {
  name: 'exportedParcels',
  tables: parcelListQuery.tables,
  readResult: (orm) => selectParcelItems(orm, eq(parcels.status, 'active')),
};

/**
 * Reads no job, so that logging production parses no geometry. The order by id survives a rename,
 * because Android's map mishandles reordered children.
 */
export const activeParcelsQuery: LocalQuery<null, Parcel[]> = {
  name: 'activeParcels',
  tables: ['parcels'],
  async readResult(orm) {
    const records = await findRecords(orm, 'parcels', { status: 'active' });
    return records.sort((first, second) => (first.id < second.id ? -1 : 1));
  },
};

export const parcelJobStatesQuery: LocalQuery<MapFilter, ParcelJobStates> = {
  name: 'parcelJobStates',
  tables: ['jobs'],
  async readResult(orm, filter) {
    // One row per state is far fewer than one per parcel.
    const rows = await orm
      .select({ state: jobs.state, parcelIds: sql<string>`group_concat(${jobs.parcelId})` })
      .from(jobs)
      .where(buildJobCondition(filter))
      .groupBy(jobs.state);
    const states: ParcelJobStates = {};
    for (const state of PARCEL_STATE_PRIORITY) {
      const parcelIds = rows.find((row) => row.state === state)?.parcelIds.split(',') ?? [];
      for (const parcelId of parcelIds) states[parcelId] ??= state;
    }
    return states;
  },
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
