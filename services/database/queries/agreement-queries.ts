import { calculateAreaVariances, type Agreement, type AreaVariance } from '@windrow/domain';
import { desc, eq, sql } from 'drizzle-orm';

import type { LocalOrm } from '../local-database';
import { agreements, parcels, products, seasons } from '../schema';

export interface AgreementItem extends Agreement {
  seasonName: string;
  productName: string;
  /** Null for a cancelled agreement. */
  variance: AreaVariance | null;
}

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
