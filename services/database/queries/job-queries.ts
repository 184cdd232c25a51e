import type { Job, JobState, Machine, Polygon, Product, ProductionLog } from '@windrow/domain';
import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { LocalOrm } from '../local-database';
import type { LocalListQuery, LocalQuery } from '../local-query';
import { buildFilterCondition, findRecords, getRecord, getRecords, NO_LIMIT } from '../record-rows';
import { farmers, jobs, parcels, productionLogs, products, seasons } from '../schema';
import { buildSearchCondition } from '../text-keys';

export interface JobItem extends Job {
  parcelName: string;
  areaM2: number;
  farmerName: string;
  seasonName: string;
  product: Product;
}

export interface JobDetail extends JobItem {
  geometry: Polygon;
  machines: Machine[];
}

export interface JobFilter {
  searchText: string;
  state?: JobState;
  operatorId?: string;
}

export type SourceJob = Pick<
  JobItem,
  'id' | 'state' | 'parcelName' | 'farmerName' | 'seasonName' | 'product'
>;

export type JobKeys = Pick<Job, 'id' | 'parcelId' | 'seasonId'>;

const IS_OPEN = inArray(jobs.state, ['planned', 'in_progress']);
const JOB_ITEM_TABLES = ['jobs', 'parcels', 'farmers', 'seasons', 'products'] as const;
const LISTED_STATE_ORDER: JobState[] = ['in_progress', 'planned', 'done', 'cancelled'];
const NEWEST_FIRST = desc(jobs.createdAt);
const EARLIEST_PLANNED_FIRST = sql`${jobs.data} ->> 'plannedDate' NULLS LAST, ${NEWEST_FIRST}`;

export async function selectJobItems(
  orm: LocalOrm,
  condition: SQL | undefined,
  limit = NO_LIMIT,
  order = NEWEST_FIRST,
): Promise<JobItem[]> {
  const rows = await orm
    .select({
      job: jobs.data,
      parcelName: parcels.name,
      areaM2: parcels.areaM2,
      farmerName: farmers.name,
      seasonName: seasons.name,
      product: products.data,
    })
    .from(jobs)
    .innerJoin(parcels, eq(parcels.id, jobs.parcelId))
    .innerJoin(farmers, eq(farmers.id, parcels.farmerId))
    .innerJoin(seasons, eq(seasons.id, jobs.seasonId))
    .innerJoin(products, eq(products.id, jobs.productId))
    .where(condition)
    .orderBy(order)
    .limit(limit);
  return rows.map(({ job, ...related }) => ({ ...job, ...related }));
}

function buildJobCondition({ searchText, operatorId }: JobFilter): SQL | undefined {
  return and(
    buildFilterCondition('jobs', { operatorIds: operatorId }),
    buildSearchCondition(searchText, parcels.searchKey, farmers.searchKey, products.searchKey),
  );
}

export const jobListQuery: LocalListQuery<JobFilter, JobItem> = {
  name: 'jobList',
  tables: JOB_ITEM_TABLES,
  async readResult(orm, { state, limit, ...filter }) {
    const condition = buildJobCondition(filter);
    const items: JobItem[] = [];
    for (const listedState of state ? [state] : LISTED_STATE_ORDER) {
      items.push(
        ...(await selectJobItems(
          orm,
          and(eq(jobs.state, listedState), condition),
          limit - items.length,
          listedState === 'planned' ? EARLIEST_PLANNED_FIRST : NEWEST_FIRST,
        )),
      );
    }
    return items;
  },
};

export const openJobListQuery: LocalListQuery<Omit<JobFilter, 'state'>, JobItem> = {
  name: 'openJobList',
  tables: JOB_ITEM_TABLES,
  readResult: (orm, filter) =>
    selectJobItems(
      orm,
      and(IS_OPEN, buildJobCondition(filter)),
      filter.limit,
      EARLIEST_PLANNED_FIRST,
    ),
};

/** The keys of the jobs on all pages of `openJobListQuery`. */
export const openJobKeysQuery: LocalQuery<Omit<JobFilter, 'state'>, JobKeys[]> = {
  name: 'openJobKeys',
  tables: JOB_ITEM_TABLES,
  readResult: (orm, filter) =>
    orm
      .select({ id: jobs.id, parcelId: jobs.parcelId, seasonId: jobs.seasonId })
      .from(jobs)
      .innerJoin(parcels, eq(parcels.id, jobs.parcelId))
      .innerJoin(farmers, eq(farmers.id, parcels.farmerId))
      .innerJoin(products, eq(products.id, jobs.productId))
      .where(and(IS_OPEN, buildJobCondition(filter))),
};

/**
 * The jobs that have started, and so can be the source of a shipment, newest first. There
 * can be thousands, so it parses no job record.
 */
export const sourceJobsQuery: LocalQuery<null, SourceJob[]> = {
  name: 'sourceJobs',
  tables: JOB_ITEM_TABLES,
  async readResult(orm) {
    const allProducts = await findRecords(orm, 'products', {});
    const productById = Object.fromEntries(allProducts.map((product) => [product.id, product]));
    const rows = await orm.values<[string, JobState, string, string, string, string]>(
      orm
        .select({
          id: jobs.id,
          state: jobs.state,
          parcelName: parcels.name,
          farmerName: farmers.name,
          seasonName: seasons.name,
          productId: jobs.productId,
        })
        .from(jobs)
        .innerJoin(parcels, eq(parcels.id, jobs.parcelId))
        .innerJoin(farmers, eq(farmers.id, parcels.farmerId))
        .innerJoin(seasons, eq(seasons.id, jobs.seasonId))
        .where(
          sql`${inArray(jobs.state, ['in_progress', 'done'])} OR ${jobs.data} ->> 'producedQty' > 0`,
        )
        .orderBy(NEWEST_FIRST),
    );
    return rows.map(([id, state, parcelName, farmerName, seasonName, productId]) => ({
      id,
      state,
      parcelName,
      farmerName,
      seasonName,
      product: productById[productId],
    }));
  },
};

export const jobDetailQuery: LocalQuery<string, JobDetail | null> = {
  name: 'jobDetail',
  tables: [...JOB_ITEM_TABLES, 'machines'],
  async readResult(orm, id) {
    const [job] = await selectJobItems(orm, eq(jobs.id, id));
    const parcel = job && (await getRecord(orm, 'parcels', job.parcelId));
    if (!parcel) return null;
    const machines = await getRecords(orm, 'machines', job.machineIds);
    return { ...job, geometry: parcel.geometry, machines };
  },
};

export const productionLogListQuery: LocalListQuery<{ jobId: string }, ProductionLog> = {
  name: 'productionLogList',
  tables: ['productionLogs'],
  async readResult(orm, { jobId, limit }) {
    const rows = await orm
      .select({ log: productionLogs.data })
      .from(productionLogs)
      .where(eq(productionLogs.jobId, jobId))
      .orderBy(desc(productionLogs.loggedAt))
      .limit(limit);
    return rows.map(({ log }) => log);
  },
};
