// For each mutation, a builder of a plausible input from a result of `createInputSource`.
import { ARCHIVABLE_ENTITY_NAMES, AREA_UNITS, PAYMENT_DIRECTIONS } from '@windrow/domain';

import { buildRectangle } from '../support/builders';

const date = '2026-07-05';
const reason = 'Correction';

export const DELETABLE_ENTITY_NAMES = { ...ARCHIVABLE_ENTITY_NAMES, expenses: 'Expense' };

function defineCreation(buildFields = () => ({})) {
  return async (source) => ({ ...(await buildFields(source)), id: source.generateId() });
}

function defineNamedCreation(buildFields = () => ({})) {
  return defineCreation(async (source) => ({
    name: source.generateText(),
    ...(await buildFields(source)),
  }));
}

function defineChange(collection, { ownerField, ...filter } = {}, buildFields = () => ({})) {
  return async (source) => {
    const ownerFilter = ownerField && source.getOwnerFilter(ownerField);
    const record = await source.selectRecord(collection, { ...filter, ...ownerFilter });
    return { id: record.id, ...(await buildFields(source, record)) };
  };
}

function buildNameOrStatus({ selectItem, generateText }) {
  return selectItem([{ name: generateText() }, { status: selectItem(['active', 'archived']) }]);
}

async function selectDestination({ selectItem, selectId }, productId) {
  return selectItem([true, true, false])
    ? { destType: 'customer', destId: await selectId('customers') }
    : { destType: 'stack', destId: await selectId('stacks', { productId }) };
}

async function selectParty({ selectItem, selectId }) {
  const partyType = selectItem(['customer', 'farmer']);
  return { partyType, partyId: await selectId(`${partyType}s`) };
}

async function buildShipmentFields(source) {
  const sourceType = source.selectItem(['job', 'stack']);
  const { id: sourceId, productId } = await source.selectRecord(`${sourceType}s`);
  return {
    plate: '42 ABC 123',
    driverId: source.selectMemberId(),
    sourceType,
    sourceId,
    productId,
    ...(await selectDestination(source, productId)),
    qty: source.generateQty(),
    unitPrice: source.selectInteger(5) > 0 ? source.generatePrice() : undefined,
    priceUnit: source.selectItem([undefined, undefined, undefined, 'tonne']),
  };
}

async function buildStockAdjustment({ selectRecord, selectItem, generateQty }) {
  const stack = await selectRecord('stacks');
  const opening = { reason: 'opening', qtyDelta: 100 };
  const loss = { reason: 'loss', qtyDelta: -generateQty() };
  const recount = { reason: 'recount', qtyDelta: generateQty(), expectedQty: stack.qty };
  return { stackId: stack.id, ...selectItem([opening, opening, loss, recount]) };
}

const LAND_BUILDERS = {
  createProduct: defineNamedCreation(({ selectItem }) => ({ unit: selectItem(['bale', 'tonne']) })),
  createSeason: defineNamedCreation(async ({ selectId }) => ({
    productId: await selectId('products'),
    start: '2026-05-01',
    end: '2026-10-31',
  })),
  activateSeason: defineChange('seasons'),
  createFarmer: defineNamedCreation(() => ({ phone: '0500 000 00 00', notes: 'North gate' })),
  createParcel: defineNamedCreation(async ({ selectId, selectInteger }) => ({
    farmerId: await selectId('farmers'),
    source: 'drawn',
    geometry: buildRectangle({ eastM: 50 * selectInteger(3) }),
  })),
  mergeParcels: defineNamedCreation(async ({ selectRecord, listRecords }) => {
    const { farmerId } = await selectRecord('parcels', { status: 'active' });
    const parcels = await listRecords('parcels', { farmerId, status: 'active' });
    return { parcelIds: parcels.slice(-2).map(({ id }) => id) };
  }),
  createAgreement: defineCreation(async (source) => {
    const { id, farmerId } = await source.selectRecord('parcels');
    return {
      farmerId,
      parcelIds: [id],
      seasonId: await source.selectId('seasons'),
      contractedM2: source.generateQty(),
      pricePerM2: source.generatePrice(),
      paymentDirection: source.selectItem(PAYMENT_DIRECTIONS),
    };
  }),
  updateAgreement: defineChange('agreements', { cancelledAt: null }, (source) =>
    source.selectItem([
      { contractedM2: source.generateQty() },
      { pricePerM2: source.generatePrice() },
    ]),
  ),
  cancelAgreement: defineChange('agreements', { cancelledAt: null }),
};

const JOB_BUILDERS = {
  createMachine: defineNamedCreation(() => ({ type: 'baler' })),
  createJob: defineCreation(async ({ selectId, selectMemberId }) => ({
    parcelId: await selectId('parcels'),
    seasonId: await selectId('seasons'),
    operatorIds: [selectMemberId(), selectMemberId(), selectMemberId()],
  })),
  updateJob: defineChange('jobs', {}, async ({ selectItem, selectId, selectMemberId }) =>
    selectItem([{ operatorIds: [selectMemberId()] }, { machineIds: [await selectId('machines')] }]),
  ),
  startJob: defineChange('jobs', { state: 'planned', ownerField: 'operatorIds' }),
  finishJob: defineChange('jobs', { state: 'in_progress' }),
  cancelJob: defineChange('jobs'),
  logProduction: defineCreation(async ({ selectId, generateQty, getOwnerFilter }) => ({
    jobId: await selectId('jobs', { state: 'in_progress', ...getOwnerFilter('operatorIds') }),
    qty: generateQty(),
  })),
  voidProductionLog: defineChange('productionLogs', { voidedAt: null, ownerField: 'memberId' }),
};

const SHIPMENT_BUILDERS = {
  createWarehouse: defineNamedCreation(() => ({ location: { lat: 41, lng: 29 } })),
  createStack: defineNamedCreation(async ({ selectId }) => ({
    warehouseId: await selectId('warehouses'),
    productId: await selectId('products'),
  })),
  adjustStock: defineCreation(buildStockAdjustment),
  createShipment: defineCreation(buildShipmentFields),
  repeatShipment: defineCreation(async ({ selectId, generateQty }) => ({
    templateShipmentId: await selectId('shipments'),
    qty: generateQty(),
  })),
  updateShipment: defineChange('shipments', {}, async (source, { productId, priceUnit }) => ({
    reason,
    ...source.selectItem([
      { qty: source.generateQty() },
      { unitPrice: source.generatePrice(), priceUnit },
      { driverId: source.selectMemberId() },
      { deliveredAt: '2024-07-05T10:00:00.000Z' },
      await selectDestination(source, productId),
    ]),
  })),
  startShipment: defineChange('shipments', { state: 'loaded', ownerField: 'driverId' }),
  deliverShipment: defineChange('shipments', { state: 'in_transit', ownerField: 'driverId' }),
  weighShipment: defineChange('shipments', { state: 'in_transit' }, ({ selectInteger }) => ({
    grossKg: 9_000 + selectInteger(9_000),
    tareKg: 8_000,
  })),
  cancelShipment: defineChange('shipments', { state: 'loaded' }),
  reverseShipment: defineChange('shipments', { state: 'delivered', reversedAt: null }, () => ({
    reason,
  })),
};

const FINANCE_BUILDERS = {
  createCustomer: defineNamedCreation(() => ({ taxNo: '1234567890' })),
  recordPayment: defineCreation(async (source) => ({
    ...(await selectParty(source)),
    amount: source.generatePrice(),
    date,
    method: 'cash',
  })),
  recordFarmerPayment: defineCreation(async ({ selectId, generatePrice }) => ({
    farmerId: await selectId('farmers'),
    amount: generatePrice(),
    date,
    method: 'transfer',
  })),
  recordAdjustment: defineCreation(async (source) => ({
    ...(await selectParty(source)),
    amount: source.selectItem(['', '-']) + source.generatePrice(),
    date,
    note: reason,
  })),
  reverseLedgerEntry: defineChange('ledgerEntries', { date }, () => ({ reason })),
  createExpense: defineCreation(({ generatePrice }) => ({
    date,
    category: 'fuel',
    amount: generatePrice(),
  })),
  updateExpense: defineChange('expenses', {}, ({ generatePrice }) => ({ amount: generatePrice() })),
};

export const INPUT_BUILDERS = {
  ...LAND_BUILDERS,
  ...JOB_BUILDERS,
  ...SHIPMENT_BUILDERS,
  ...FINANCE_BUILDERS,
  updateGroup: ({ selectItem }) => ({ areaUnit: selectItem(AREA_UNITS) }),
  updateProfile: ({ generateText }) => ({ displayName: generateText() }),
  markNotificationsRead: async ({ selectId }) => ({ ids: [await selectId('notifications')] }),
  raisePanic: defineCreation(({ selectItem }) => selectItem([{ lat: 41, lng: 29 }, {}])),
  locatePanic: defineChange('panicEvents', { ownerField: 'memberId' }, () => ({
    lat: 41.5,
    lng: 29.5,
  })),
  acknowledgePanic: defineChange('panicEvents'),
  resolvePanic: defineChange('panicEvents'),
};
for (const [collection, entityName] of Object.entries(DELETABLE_ENTITY_NAMES)) {
  INPUT_BUILDERS[`update${entityName}`] ??= defineChange(collection, {}, buildNameOrStatus);
  INPUT_BUILDERS[`delete${entityName}`] = defineChange(collection);
}
