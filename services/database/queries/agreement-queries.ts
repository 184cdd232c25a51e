import {
  calculateAreaVariances,
  type Agreement,
  type AreaVariance,
  type Parcel,
} from '@windrow/domain';
import { desc, eq, inArray, sql } from 'drizzle-orm';

import type { LocalOrm } from '../local-database';
import type { LocalListQuery, LocalQuery } from '../local-query';
import { getRecord } from '../record-rows';
import { agreements, parcels, products, seasons } from '../schema';
import { partyQuery, type Party } from './ledger-queries';

export interface AgreementItem extends Agreement {
  seasonName: string;
  productName: string;
  /** Null for a cancelled agreement. */
  variance: AreaVariance | null;
}

export interface AgreementDetail extends AgreementItem {
  farmer: Party;
  parcels: Pick<Parcel, 'id' | 'name' | 'areaM2'>[];
}

const AGREEMENT_ITEM_TABLES = ['agreements', 'parcels', 'seasons', 'products'] as const;

/** Returns the agreements of a farmer, newest first. */
export async function selectFarmerAgreements(
  orm: LocalOrm,
  farmerId: string,
): Promise<AgreementItem[]> {
  const rows = await orm
    .select({ agreement: agreements.data, seasonName: seasons.name, productName: products.name })
    .from(agreements)
    .innerJoin(seasons, eq(seasons.id, agreements.seasonId))
    .innerJoin(products, eq(products.id, seasons.productId))
    .where(eq(agreements.farmerId, farmerId))
    .orderBy(desc(sql`${agreements.data} ->> 'createdAt'`));
  const areas = await orm
    .select({ id: parcels.id, areaM2: parcels.areaM2 })
    .from(parcels)
    .where(eq(parcels.farmerId, farmerId));
  const variances = calculateAreaVariances(
    rows.map(({ agreement }) => agreement),
    new Map(areas.map(({ id, areaM2 }) => [id, areaM2])),
  );
  return rows.map(({ agreement, ...names }) => ({
    ...agreement,
    ...names,
    variance: variances.get(agreement.id) ?? null,
  }));
}

export const farmerAgreementListQuery: LocalListQuery<{ farmerId: string }, AgreementItem> = {
  name: 'farmerAgreementList',
  tables: AGREEMENT_ITEM_TABLES,
  // A variance depends on the farmer's other agreements, so `limit` applies after it is computed.
  readResult: async (orm, { farmerId, limit }) =>
    (await selectFarmerAgreements(orm, farmerId)).slice(0, limit),
};

export const agreementDetailQuery: LocalQuery<string, AgreementDetail | null> = {
  name: 'agreementDetail',
  tables: [...partyQuery.tables, ...AGREEMENT_ITEM_TABLES],
  async readResult(orm, id) {
    const record = await getRecord(orm, 'agreements', id);
    if (!record) return null;
    const farmer = await partyQuery.readResult(orm, {
      partyType: 'farmer',
      partyId: record.farmerId,
    });
    const items = await selectFarmerAgreements(orm, record.farmerId);
    const agreement = items.find((item) => item.id === id);
    if (!farmer || !agreement) return null;
    const parcelRows = await orm
      .select({ id: parcels.id, name: parcels.name, areaM2: parcels.areaM2 })
      .from(parcels)
      .where(inArray(parcels.id, record.parcelIds))
      .orderBy(parcels.sortKey);
    return { ...agreement, farmer, parcels: parcelRows };
  },
};
