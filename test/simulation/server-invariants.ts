// Expected totals come from the applied inputs, in integers, and share no code with the handlers.
import { COLLECTIONS } from '@windrow/domain';
import { expect } from 'vitest';

import { DELETABLE_ENTITY_NAMES } from './mutation-inputs';

const CREATION_NAMES = {
  ...Object.fromEntries(
    Object.entries(DELETABLE_ENTITY_NAMES).map(([collection, name]) => [
      collection,
      [`create${name}`],
    ]),
  ),
  parcels: ['createParcel', 'mergeParcels'],
  agreements: ['createAgreement'],
  jobs: ['createJob'],
  productionLogs: ['logProduction'],
  shipments: ['createShipment', 'repeatShipment'],
  panicEvents: ['raisePanic'],
};

function convertToHundredths(value: string | number) {
  return BigInt(Math.round(Number(value) * 100));
}

function sumIntegers(values: bigint[]) {
  return values.reduce((total, value) => total + value, 0n);
}

function sumField(items, field: string) {
  return sumIntegers(items.map((item) => convertToHundredths(item[field])));
}

function filterItems(items, filter) {
  return items.filter((item) => Object.keys(filter).every((key) => item[key] === filter[key]));
}

function excludeItems(items, excludedItems) {
  return items.filter((item) => !excludedItems.some(({ id }) => id === item.id));
}

/** Returns the charge in hundredths, rounded half up. */
function calculateCharge(qtyThousandths: bigint, price: string) {
  return (qtyThousandths * convertToHundredths(price) + 500n) / 1000n;
}

function listEffectiveShipments({ shipments }, filter) {
  return filterItems(shipments, { ...filter, reversedAt: null }).filter(
    ({ state }) => state !== 'cancelled',
  );
}

function assertRecordsCreatedOnce(records, listInputs) {
  const listIds = (items) => items.map(({ id }) => id).sort();
  for (const [collection, names] of Object.entries(CREATION_NAMES)) {
    const deletions = listInputs(`delete${DELETABLE_ENTITY_NAMES[collection]}`);
    expect(listIds([...records[collection], ...deletions]), `ids of ${collection}`).toEqual(
      listIds(listInputs(...names)),
    );
  }
}

function assertDeliveries({ shipments }, listInputs) {
  const collectIds = (items) => new Set(items.map(({ id }) => id));
  expect(collectIds(filterItems(shipments, { state: 'delivered' })), 'delivered shipments').toEqual(
    collectIds(listInputs('deliverShipment')),
  );
}

function assertProduction({ jobs }, listInputs) {
  const logs = excludeItems(listInputs('logProduction'), listInputs('voidProductionLog'));
  for (const { id: jobId, producedQty } of jobs) {
    const expectedQty = sumField(filterItems(logs, { jobId }), 'qty');
    expect(convertToHundredths(producedQty), `producedQty of job ${jobId}`).toBe(expectedQty);
  }
}

function assertStock(records, listInputs) {
  for (const { id: stackId, qty } of records.stacks) {
    const expectedQty =
      sumField(filterItems(listInputs('adjustStock'), { stackId }), 'qtyDelta') +
      sumField(listEffectiveShipments(records, { destId: stackId, state: 'delivered' }), 'qty') -
      sumField(listEffectiveShipments(records, { sourceId: stackId }), 'qty');
    const movements = filterItems(records.stockMovements, { stackId });

    expect(qty, `qty of stack ${stackId}`).toBeGreaterThanOrEqual(0);
    expect(convertToHundredths(qty), `qty of stack ${stackId}`).toBe(expectedQty);
    expect(sumField(movements, 'qtyDelta'), `movements of stack ${stackId}`).toBe(expectedQty);
  }
}

function sumCharges(records, partyId: string) {
  const shipments = listEffectiveShipments(records, { destId: partyId, state: 'delivered' });
  const agreements = filterItems(records.agreements, { farmerId: partyId, cancelledAt: null });
  return sumIntegers([
    ...shipments.map(({ productId, qty, unitPrice, priceUnit, grossKg, tareKg }) => {
      const [{ unit }] = filterItems(records.products, { id: productId });
      const billedQty =
        priceUnit === unit ? convertToHundredths(qty) * 10n : BigInt(grossKg - tareKg);
      return calculateCharge(billedQty, unitPrice);
    }),
    ...agreements.map(({ contractedM2, pricePerM2, paymentDirection }) => {
      const charge = calculateCharge(convertToHundredths(contractedM2) * 10n, pricePerM2);
      return paymentDirection === 'farmer_pays' ? charge : -charge;
    }),
  ]);
}

function assertBalances(records, listInputs) {
  const reversals = listInputs('reverseLedgerEntry');
  const sumAmounts = (name, filter) =>
    sumField(filterItems(excludeItems(listInputs(name), reversals), filter), 'amount');
  for (const { id: partyId } of [...records.customers, ...records.farmers]) {
    const expectedBalance =
      sumCharges(records, partyId) -
      sumAmounts('recordPayment', { partyId }) +
      sumAmounts('recordFarmerPayment', { farmerId: partyId }) +
      sumAmounts('recordAdjustment', { partyId });
    const entries = filterItems(records.ledgerEntries, { partyId });
    expect(sumField(entries, 'amount'), `balance of party ${partyId}`).toBe(expectedBalance);
  }
}

/** The group's records reflect each of `appliedMutations` once, and no other mutation. */
export async function assertServerInvariants(owner, appliedMutations) {
  const records = {};
  for (const collection of COLLECTIONS) records[collection] = await owner.listRecords(collection);
  const listInputs = (...names) =>
    appliedMutations.filter(({ name }) => names.includes(name)).map(({ input }) => input);

  assertRecordsCreatedOnce(records, listInputs);
  assertDeliveries(records, listInputs);
  assertProduction(records, listInputs);
  assertStock(records, listInputs);
  assertBalances(records, listInputs);
}
