import type { ShipmentState } from '@windrow/domain';
import { addDays, addMinutes, subMinutes } from 'date-fns';
import { randomUUID } from 'node:crypto';

import { CREW, CROPS, CUSTOMERS, MACHINES, type DemoCrop, type DemoMember } from './demo-catalog';
import type { DemoGroup } from './demo-group';
import { CURRENT_SEASON, getWorkdayStart, type DemoSeason } from './demo-seasons';
import type { DemoLoad } from './seed-jobs';

interface DemoVehicle {
  driver: DemoMember;
  plate: string;
  tareKg: number;
}

interface DemoShipment {
  crop: DemoCrop;
  qty: number;
  loadedAt: Date;
  /** Without it, the source is the crop's stack. */
  jobId?: string;
  /** Without it, the destination is the crop's stack. */
  customerId?: string;
  state?: ShipmentState;
  vehicle?: DemoVehicle;
}

const TRUCK: DemoVehicle = { driver: CREW.driver, plate: MACHINES.truck.plate, tareKg: 11_240 };
const TRACTOR: DemoVehicle = {
  driver: CREW.operator,
  plate: MACHINES.tractor.plate,
  tareKg: 6_180,
};

/** Queues the mutations that take a shipment to `state`, and returns its id. */
function queueShipment(
  group: DemoGroup,
  { priceRatio }: DemoSeason,
  { crop, qty, loadedAt, jobId, customerId, state = 'delivered', vehicle = TRUCK }: DemoShipment,
): string {
  const id = randomUUID();
  const { driver, plate, tareKg } = vehicle;
  group.queueMutation(CREW.manager, loadedAt, 'createShipment', {
    id,
    plate,
    qty,
    driverId: group.getMemberId(driver),
    productId: crop.product.id,
    sourceType: jobId ? 'job' : 'stack',
    sourceId: jobId ?? crop.stack.id,
    destType: customerId ? 'customer' : 'stack',
    destId: customerId ?? crop.stack.id,
    unitPrice: customerId ? (crop.unitPrice * priceRatio).toFixed(2) : null,
  });
  if (state === 'cancelled') {
    group.queueMutation(CREW.manager, addMinutes(loadedAt, 20), 'cancelShipment', { id });
  }
  if (state === 'cancelled' || state === 'loaded') return id;

  group.queueMutation(driver, addMinutes(loadedAt, 5), 'startShipment', { id });
  group.queueMutation(driver, addMinutes(loadedAt, 15), 'weighShipment', {
    id,
    tareKg,
    grossKg: tareKg + Math.round((qty * crop.unitWeightKg) / 20) * 20,
    // Ticket numbers rise with time, as at a weighbridge that prints one every 10 minutes.
    ticketNo: String(Math.floor(loadedAt.getTime() / 600_000)).slice(-6),
  });
  if (state === 'delivered') {
    group.queueMutation(driver, addMinutes(loadedAt, 35), 'deliverShipment', { id });
  }
  return id;
}

/** Ships the crops that the contractor bought. A third goes into stock, and half of that is resold. */
export async function seedShipments(
  group: DemoGroup,
  season: DemoSeason,
  loads: DemoLoad[],
): Promise<void> {
  const stockSales: DemoShipment[] = [];
  const ownLoads = loads.filter(
    ({ parcel }) => parcel.farmer.paymentDirection === 'contractor_pays',
  );
  for (const [index, { jobId, parcel, qty, loggedAt }] of ownLoads.entries()) {
    const { crop } = parcel.farmer;
    const customerId = CUSTOMERS[Math.floor(index / 3) % CUSTOMERS.length].id;
    queueShipment(group, season, {
      crop,
      qty,
      jobId,
      customerId: index % 3 === 0 ? undefined : customerId,
      loadedAt: addMinutes(loggedAt, 10),
    });
    const saleTime = addDays(loggedAt, 14);
    if (index % 6 === 0 && saleTime < getWorkdayStart(-1)) {
      stockSales.push({ crop, qty, customerId, loadedAt: saleTime });
    }
  }
  // A sale is rejected until the delivery to its stack is applied.
  await group.flushOutboxes();
  for (const sale of stockSales) queueShipment(group, season, sale);
  await group.flushOutboxes();
}

/** Adds recent sales from stock: one in each state, with a correction of the delivered one. */
export async function seedRecentSales(group: DemoGroup): Promise<void> {
  const now = new Date();
  const sales: DemoShipment[] = [
    { state: 'delivered', crop: CROPS.straw, qty: 180, loadedAt: getWorkdayStart(-3) },
    { state: 'cancelled', crop: CROPS.hay, qty: 20, loadedAt: getWorkdayStart(-2) },
    { state: 'in_transit', crop: CROPS.silage, qty: 18.44, loadedAt: subMinutes(now, 20) },
    { state: 'loaded', crop: CROPS.hay, qty: 14, loadedAt: subMinutes(now, 8), vehicle: TRACTOR },
  ];
  const [deliveredId] = sales.map((sale, index) =>
    queueShipment(group, CURRENT_SEASON, { ...sale, customerId: CUSTOMERS[index].id }),
  );
  await group.flushOutboxes();
  group.queueMutation(CREW.manager, getWorkdayStart(-2), 'updateShipment', {
    id: deliveredId,
    qty: 174,
    reason: 'Müşteri indirirken 174 balya saydı.',
  });
  await group.flushOutboxes();
}
