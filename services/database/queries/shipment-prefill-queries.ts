import type { Shipment } from '@windrow/domain';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';

import { formatPlate, getPlateKey } from '@/lib/plates';

import type { LocalOrm } from '../local-database';
import type { LocalQuery } from '../local-query';
import { findRecords } from '../record-rows';
import { shipments } from '../schema';
import { buildPlateKey, NOT_VOID_CONDITION } from './shipment-queries';

export type Vehicle = Pick<Shipment, 'plate' | 'driverId'>;
export type ShipmentPrice = Pick<Shipment, 'unitPrice' | 'priceUnit'>;

const RECENT_SHIPMENT_COUNT = 100;
const RECENT_VEHICLE_COUNT = 4;
/** Without a bound, the first weighing of a plate would parse every shipment. */
const TARE_SEARCH_SHIPMENT_COUNT = 1_000;

async function selectLatestShipments(
  orm: LocalOrm,
  condition: SQL | undefined,
  limit: number,
): Promise<Shipment[]> {
  const rows = await orm
    .select({ shipment: shipments.data })
    .from(shipments)
    .where(and(NOT_VOID_CONDITION, condition))
    .orderBy(desc(shipments.loadedAt))
    .limit(limit);
  return rows.map(({ shipment }) => shipment);
}

/** The latest distinct plates, each with its last driver if that member is still active. */
export const recentVehiclesQuery: LocalQuery<null, Vehicle[]> = {
  name: 'recentVehicles',
  tables: ['shipments', 'members'],
  async readResult(orm) {
    const activeMembers = await findRecords(orm, 'members', { status: 'active' });
    const recentShipments = await selectLatestShipments(orm, undefined, RECENT_SHIPMENT_COUNT);
    const vehicleByPlateKey = new Map<string, Vehicle>();
    for (const { plate, driverId } of recentShipments) {
      if (vehicleByPlateKey.has(getPlateKey(plate))) continue;
      vehicleByPlateKey.set(getPlateKey(plate), {
        plate: formatPlate(plate),
        driverId: activeMembers.some(({ id }) => id === driverId) ? driverId : null,
      });
    }
    return [...vehicleByPlateKey.values()].slice(0, RECENT_VEHICLE_COUNT);
  },
};

export const lastPriceQuery: LocalQuery<
  { customerId: string; productId: string },
  ShipmentPrice | null
> = {
  name: 'lastPrice',
  tables: ['shipments'],
  async readResult(orm, { customerId, productId }) {
    const condition = and(eq(shipments.destId, customerId), eq(shipments.productId, productId));
    const [shipment] = await selectLatestShipments(orm, condition, 1);
    return shipment?.unitPrice
      ? { unitPrice: shipment.unitPrice, priceUnit: shipment.priceUnit }
      : null;
  },
};

export const lastTareQuery: LocalQuery<string, Pick<Shipment, 'tareKg'>> = {
  name: 'lastTare',
  tables: ['shipments'],
  async readResult(orm, plate) {
    const oldestLoadedAt = sql`(
      SELECT loaded_at FROM ${shipments} ORDER BY loaded_at DESC
      LIMIT 1 OFFSET ${TARE_SEARCH_SHIPMENT_COUNT - 1})`;
    const condition = and(
      sql`${shipments.loadedAt} >= coalesce(${oldestLoadedAt}, '')`,
      sql`${shipments.data} ->> 'tareKg' IS NOT NULL`,
      eq(buildPlateKey(), buildPlateKey(plate)),
    );
    return { tareKg: (await selectLatestShipments(orm, condition, 1)).at(0)?.tareKg ?? null };
  },
};
