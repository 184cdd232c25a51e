// Each `createX` submits the mutation, creates any record it depends on, and returns the input.
import {
  createLocalProjection,
  type MutationInput,
  type MutationName,
  type Polygon,
} from '@windrow/domain';
import { randomUUID } from 'node:crypto';

/** An API user, a test phone or an in-memory member. */
export interface MutationAuthor {
  submitMutation<Name extends MutationName>(name: Name, input: MutationInput<Name>): Promise<void>;
}

export function buildPolygon(...vertices: number[][]): Polygon {
  return { type: 'Polygon', coordinates: [[...vertices, vertices[0]]] };
}

/** Builds a rectangle whose south-west corner is `eastM` and `northM` from (29, 41). */
export function buildRectangle({ widthM = 100, heightM = 100, eastM = 0, northM = 0 } = {}) {
  const { unprojectPoint } = createLocalProjection([29, 41]);
  const corners = [
    [0, 0],
    [widthM, 0],
    [widthM, heightM],
    [0, heightM],
  ];
  return buildPolygon(...corners.map(([x, y]) => unprojectPoint({ x: eastM + x, y: northM + y })));
}

/** Submits a create mutation with a random id and returns its input. */
export async function submitWithId(author: MutationAuthor, name: MutationName, fields) {
  const input = { id: randomUUID(), ...fields };
  await author.submitMutation(name, input);
  return input;
}

export function createProduct(author: MutationAuthor, overrides = {}) {
  return submitWithId(author, 'createProduct', { name: 'Round bale', unit: 'bale', ...overrides });
}

export async function createSeason(author: MutationAuthor, overrides = {}) {
  const productId = overrides.productId ?? (await createProduct(author)).id;
  return submitWithId(author, 'createSeason', {
    productId,
    name: 'Summer',
    start: '2026-05-01',
    end: '2026-10-31',
    ...overrides,
  });
}

export function createFarmer(author: MutationAuthor, overrides = {}) {
  return submitWithId(author, 'createFarmer', { name: 'Ali Farmer', ...overrides });
}

export function createCustomer(author: MutationAuthor, overrides = {}) {
  return submitWithId(author, 'createCustomer', { name: 'Valley Dairy', ...overrides });
}

export function createMachine(author: MutationAuthor, overrides = {}) {
  return submitWithId(author, 'createMachine', { name: 'Baler 1', type: 'baler', ...overrides });
}

/** Creates a parcel of 10,000 m² by default. */
export async function createParcel(author: MutationAuthor, overrides = {}) {
  const farmerId = overrides.farmerId ?? (await createFarmer(author)).id;
  return submitWithId(author, 'createParcel', {
    farmerId,
    name: 'North field',
    source: 'drawn',
    geometry: buildRectangle(),
    ...overrides,
  });
}

export async function createAgreement(author: MutationAuthor, overrides = {}) {
  const farmerId = overrides.farmerId ?? (await createFarmer(author)).id;
  const parcelIds = overrides.parcelIds ?? [(await createParcel(author, { farmerId })).id];
  const seasonId = overrides.seasonId ?? (await createSeason(author)).id;
  return submitWithId(author, 'createAgreement', {
    farmerId,
    parcelIds,
    seasonId,
    contractedM2: 9000,
    pricePerM2: '0.5',
    ...overrides,
  });
}

/** `season` is a result of `createSeason`. The returned input also has the job's `productId`. */
export async function createJob(author: MutationAuthor, { season, ...overrides } = {}) {
  const { id: seasonId, productId } = season ?? (await createSeason(author));
  const parcelId = overrides.parcelId ?? (await createParcel(author)).id;
  return {
    ...(await submitWithId(author, 'createJob', { parcelId, seasonId, ...overrides })),
    productId,
  };
}

export async function createStartedJob(author: MutationAuthor, overrides = {}) {
  const job = await createJob(author, overrides);
  await author.submitMutation('startJob', { id: job.id });
  return job;
}

export function logProduction(author: MutationAuthor, jobId: string, qty: number) {
  return submitWithId(author, 'logProduction', { jobId, qty });
}

export function createWarehouse(author: MutationAuthor, overrides = {}) {
  return submitWithId(author, 'createWarehouse', {
    name: 'Main yard',
    location: { lat: 41, lng: 29 },
    ...overrides,
  });
}

/** Creates a stack with an opening stock of `qty`. */
export async function createStack(author: MutationAuthor, { qty = 0, ...overrides } = {}) {
  const warehouseId = overrides.warehouseId ?? (await createWarehouse(author)).id;
  const productId = overrides.productId ?? (await createProduct(author)).id;
  const stack = await submitWithId(author, 'createStack', {
    warehouseId,
    productId,
    name: 'North stack',
    ...overrides,
  });
  if (qty > 0) await adjustStock(author, stack.id, { qtyDelta: qty, reason: 'opening' });
  return stack;
}

export function adjustStock(author: MutationAuthor, stackId: string, fields) {
  return submitWithId(author, 'adjustStock', { stackId, ...fields });
}

/** Loads 100 at 20.00 for a customer by default. `source` is a result of `createJob` or `createStack`. */
export async function createShipment(author: MutationAuthor, { source, ...overrides } = {}) {
  const { id: sourceId, productId, warehouseId } = source ?? (await createStartedJob(author));
  const destId = overrides.destId ?? (await createCustomer(author)).id;
  return submitWithId(author, 'createShipment', {
    plate: '42 ABC 123',
    sourceType: warehouseId ? 'stack' : 'job',
    sourceId,
    productId,
    destType: 'customer',
    destId,
    qty: 100,
    unitPrice: overrides.destType === 'stack' ? undefined : '20',
    ...overrides,
  });
}

export async function startAndDeliverShipment(author: MutationAuthor, id: string) {
  await author.submitMutation('startShipment', { id });
  await author.submitMutation('deliverShipment', { id });
}

export async function createDeliveredShipment(author: MutationAuthor, overrides = {}) {
  const shipment = await createShipment(author, overrides);
  await startAndDeliverShipment(author, shipment.id);
  return shipment;
}

export function createExpense(author: MutationAuthor, overrides = {}) {
  return submitWithId(author, 'createExpense', {
    date: '2026-07-05',
    category: 'fuel',
    amount: '750',
    ...overrides,
  });
}

export function recordPayment(author: MutationAuthor, partyId: string, overrides = {}) {
  return submitWithId(author, 'recordPayment', {
    partyType: 'customer',
    partyId,
    amount: '500',
    date: '2026-07-05',
    method: 'cash',
    ...overrides,
  });
}
