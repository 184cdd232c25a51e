import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import {
  createAgreement,
  createCustomer,
  createProduct,
  createSeason,
  createStack,
  createStartedJob,
} from '@/test/support/builders';
import { createInMemoryGroup } from '@/test/support/in-memory-group';

const date = '2026-07-05';
const reason = 'Correction';

/** Builds each mutation's input from the values of a step. */
const INPUT_BUILDERS = {
  createShipment: ({ id, source, destination, qty, price }) => ({
    id,
    plate: '42 ABC 123',
    qty,
    ...source,
    ...destination,
    ...price,
  }),
  repeatShipment: ({ id, shipmentId, qty }) => ({ id, templateShipmentId: shipmentId, qty }),
  startShipment: ({ shipmentId }) => ({ id: shipmentId }),
  deliverShipment: ({ shipmentId }) => ({ id: shipmentId }),
  cancelShipment: ({ shipmentId }) => ({ id: shipmentId }),
  reverseShipment: ({ shipmentId }) => ({ id: shipmentId, reason }),
  weighShipment: ({ shipmentId, netKg }) => ({
    id: shipmentId,
    grossKg: 9000 + netKg,
    tareKg: 9000,
  }),
  updateShipment: ({ shipmentId, selectVariant, qty, price, destination, occurredAt }) => ({
    id: shipmentId,
    reason,
    ...selectVariant([{ qty }, price, destination, { deliveredAt: occurredAt }]),
  }),
  adjustStock: ({ id, stackId, qty, selectVariant }) => ({
    id,
    stackId,
    ...selectVariant([
      { reason: 'opening', qtyDelta: qty },
      { reason: 'loss', qtyDelta: -qty },
    ]),
  }),
  createAgreement: ({ id, references, terms }) => ({ id, ...references, ...terms }),
  updateAgreement: ({ agreementId, selectVariant, references, terms }) => ({
    id: agreementId,
    ...selectVariant([references, terms, { contractedM2: terms.contractedM2 }]),
  }),
  cancelAgreement: ({ agreementId }) => ({ id: agreementId }),
  recordPayment: ({ id, party, amount }) => ({ id, ...party, amount, date, method: 'cash' }),
  recordFarmerPayment: ({ id, references, amount }) => ({
    id,
    farmerId: references.farmerId,
    amount,
    date,
    method: 'cash',
  }),
  recordAdjustment: ({ id, party, amount, selectVariant }) => ({
    id,
    ...party,
    amount: selectVariant([amount, `-${amount}`]),
    date,
    note: reason,
  }),
  reverseLedgerEntry: ({ ledgerEntryId }) => ({ id: ledgerEntryId, reason }),
};

// Extra weight on these names makes most sequences reach a delivery.
const FREQUENT_NAMES = ['createShipment', 'startShipment', 'deliverShipment', 'updateShipment'];

const stepArbitrary = fc.record({
  name: fc.oneof(
    fc.constantFrom(...Object.keys(INPUT_BUILDERS)),
    fc.constantFrom(...FREQUENT_NAMES),
  ),
  targetIndex: fc.nat(59),
  variantIndex: fc.nat(11),
  qtyHundredths: fc.integer({ min: 1, max: 6000 }),
  priceDigits: fc.integer({ min: 1, max: 999_999 }),
  clientId: fc.constantFrom('first', 'second', 'third'),
  versionLag: fc.nat(10),
  hour: fc.nat(96),
});

async function createFixture(unit) {
  const group = await createInMemoryGroup();
  const { owner } = group;
  const { id: productId } = await createProduct(owner, { unit });
  const job = await createStartedJob(owner, { season: await createSeason(owner, { productId }) });
  const fixture = {
    group,
    unit,
    sources: [{ sourceType: 'job', sourceId: job.id, productId }],
    destinations: [],
    parties: [],
    agreementReferences: [],
  };
  for (let index = 0; index < 2; index += 1) {
    const stack = await createStack(owner, { productId, qty: 50 });
    const customer = await createCustomer(owner);
    const { farmerId, parcelIds, seasonId } = await createAgreement(owner);
    fixture.sources.push({ sourceType: 'stack', sourceId: stack.id, productId });
    fixture.destinations.push(
      { destType: 'customer', destId: customer.id },
      { destType: 'stack', destId: stack.id },
    );
    fixture.parties.push(
      { partyType: 'customer', partyId: customer.id },
      { partyType: 'farmer', partyId: farmerId },
    );
    fixture.agreementReferences.push({ farmerId, parcelIds, seasonId });
  }
  return fixture;
}

async function buildStepValues(
  { group, unit, sources, destinations, parties, agreementReferences },
  step,
) {
  const selectTarget = (items) => items[step.targetIndex % items.length];
  const selectVariant = (items) => items[step.variantIndex % items.length];
  const selectRecentId = async (collection) =>
    selectTarget((await group.listRecords(collection)).slice(-3))?.id;
  const amount = (step.priceDigits / 100).toFixed(2);
  return {
    selectVariant,
    amount,
    id: randomUUID(),
    occurredAt: new Date(Date.UTC(2026, 6, 1, step.hour)).toISOString(),
    qty: step.qtyHundredths / 100,
    netKg: step.qtyHundredths * 7,
    price: { unitPrice: amount, priceUnit: selectVariant([unit, unit, 'tonne']) },
    terms: {
      contractedM2: step.qtyHundredths,
      pricePerM2: (step.priceDigits / 1e6).toFixed(6),
      paymentDirection: selectVariant(['farmer_pays', 'contractor_pays']),
    },
    source: selectTarget(sources),
    destination: selectTarget(destinations),
    party: selectTarget(parties),
    references: selectTarget(agreementReferences),
    stackId: await selectRecentId('stacks'),
    shipmentId: await selectRecentId('shipments'),
    agreementId: await selectRecentId('agreements'),
    ledgerEntryId: await selectRecentId('ledgerEntries'),
  };
}

// The expected totals use scaled integers, so that they share no arithmetic with the handlers.
const scaleDecimal = (value, factor = 100) => Math.round(Number(value) * factor);
const sumIntegers = (values) => values.reduce((total, value) => total + value, 0);

async function listEffectiveShipments(group, filter) {
  const shipments = await group.listRecords('shipments', { ...filter, reversedAt: null });
  return shipments.filter(({ state }) => state !== 'cancelled');
}

async function calculateExpectedStock(group, stackId) {
  const adjustments = await group.listRecords('stockMovements', { stackId, refType: 'adjustment' });
  const inbound = await listEffectiveShipments(group, { destId: stackId, state: 'delivered' });
  const outbound = await listEffectiveShipments(group, { sourceId: stackId });
  return sumIntegers([
    ...adjustments.map(({ qtyDelta }) => scaleDecimal(qtyDelta)),
    ...inbound.map(({ qty }) => scaleDecimal(qty)),
    ...outbound.map(({ qty }) => -scaleDecimal(qty)),
  ]);
}

async function calculateExpectedBalance({ group, unit }, appliedMutations, partyId) {
  const shipments = await listEffectiveShipments(group, { destId: partyId, state: 'delivered' });
  const agreements = await group.listRecords('agreements', {
    farmerId: partyId,
    cancelledAt: null,
  });
  const reversedIds = appliedMutations
    .filter(({ name }) => name === 'reverseLedgerEntry')
    .map(({ id }) => id);
  const payments = appliedMutations.filter(
    (mutation) =>
      mutation.amount &&
      (mutation.partyId ?? mutation.farmerId) === partyId &&
      !reversedIds.includes(mutation.id),
  );
  return sumIntegers([
    ...shipments.map(({ qty, unitPrice, priceUnit, grossKg, tareKg }) => {
      const billedThousandths = priceUnit === unit ? scaleDecimal(qty, 1000) : grossKg - tareKg;
      return Math.round((billedThousandths * scaleDecimal(unitPrice)) / 1000);
    }),
    ...agreements.map(({ contractedM2, pricePerM2, paymentDirection }) => {
      const amount = Math.round((contractedM2 * scaleDecimal(pricePerM2, 1e6)) / 1e4);
      return paymentDirection === 'farmer_pays' ? amount : -amount;
    }),
    ...payments.map(
      ({ name, amount }) => scaleDecimal(amount) * (name === 'recordPayment' ? -1 : 1),
    ),
  ]);
}

async function assertInvariants(fixture, appliedMutations) {
  const { group, parties } = fixture;
  for (const { id: stackId, qty } of await group.listRecords('stacks')) {
    const movements = await group.listRecords('stockMovements', { stackId });
    expect(qty).toBeGreaterThanOrEqual(0);
    expect(qty).toBe(sumIntegers(movements.map(({ qtyDelta }) => scaleDecimal(qtyDelta))) / 100);
    expect(qty).toBe((await calculateExpectedStock(group, stackId)) / 100);
  }
  for (const { partyId } of parties) {
    const expectedBalance = await calculateExpectedBalance(fixture, appliedMutations, partyId);
    expect(await group.getBalance(partyId)).toBe((expectedBalance / 100).toFixed(2));
  }
}

describe('random mutation sequences from concurrent clients', () => {
  it('keep each stack and balance equal to an independently calculated total', async () => {
    const appliedNames = new Set();

    async function runSequence(unit, steps) {
      const fixture = await createFixture(unit);
      const { database, owner } = fixture.group;
      const appliedMutations = [];
      for (const { name, clientId, versionLag, ...step } of steps) {
        const values = await buildStepValues(fixture, step);
        const input = INPUT_BUILDERS[name](values);
        const origin = {
          clientId,
          occurredAt: values.occurredAt,
          baseVersion: database.version - versionLag,
        };
        const rejection = await database.attemptMutation(owner.id, name, input, origin);
        if (rejection) continue;
        appliedMutations.push({ name, ...input });
        appliedNames.add(name);
        await assertInvariants(fixture, appliedMutations);
      }
    }

    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: 'max' });
    await fc.assert(
      fc.asyncProperty(fc.constantFrom('bale', 'tonne'), stepsArbitrary, runSequence),
      { seed: 20260705, numRuns: 100 },
    );

    expect(appliedNames).toEqual(new Set(Object.keys(INPUT_BUILDERS)));
  });
});
