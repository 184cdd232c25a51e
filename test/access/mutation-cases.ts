// Each case has the roles that may apply the mutation by default, and a scenario that submits it.
import * as builders from '../support/builders';

const { submitWithId } = builders;

const OWNER = ['owner'];
const MANAGERS = [...OWNER, 'manager'];
const MEMBERS = [...MANAGERS, 'operator'];

/** Returns a scenario that creates a record and then submits the tested mutation with its id. */
function applyToRecord(createRecord, fields = {}) {
  return async (author) => {
    const { id } = await createRecord(author);
    await author.submitTestedMutation({ id, ...fields });
  };
}

function buildCrudCases(entityName, roles, changes = { name: 'Renamed' }) {
  const createRecord = builders[`create${entityName}`];
  return {
    [`create${entityName}`]: [roles, createRecord],
    [`update${entityName}`]: [roles, applyToRecord(createRecord, changes)],
    [`delete${entityName}`]: [roles, applyToRecord(createRecord)],
  };
}

const createAssignedJob = (author) =>
  builders.createJob(author, { operatorIds: [author.operator.member.id] });
const createAssignedShipment = (author) =>
  builders.createShipment(author, { driverId: author.operator.member.id });
const recordPayment = async (author) =>
  builders.recordPayment(author, (await builders.createCustomer(author)).id);
const raiseOwnerPanic = ({ owner }) => submitWithId(owner, 'raisePanic', {});

function startAssignedJob(author) {
  return builders.createStartedJob(author, { operatorIds: [author.operator.member.id] });
}

function deliverAssignedShipment(author) {
  return builders.createDeliveredShipment(author, { driverId: author.operator.member.id });
}

async function logProduction(author, logAuthor = author) {
  return builders.logProduction(logAuthor, (await startAssignedJob(author)).id, 40);
}

async function mergeParcels(author) {
  const { id, farmerId } = await builders.createParcel(author);
  const geometry = builders.buildRectangle({ eastM: 100 });
  const neighbour = await builders.createParcel(author, { farmerId, geometry });
  await submitWithId(author, 'mergeParcels', { name: 'Merged', parcelIds: [id, neighbour.id] });
}

async function repeatShipment(author) {
  const { id } = await createAssignedShipment(author);
  await submitWithId(author, 'repeatShipment', { templateShipmentId: id, qty: 10 });
}

async function recordFarmerPayment(author) {
  const { id: farmerId } = await builders.createFarmer(author);
  await submitWithId(author, 'recordFarmerPayment', {
    farmerId,
    amount: '5',
    date: '2026-07-05',
    method: 'cash',
  });
}

async function recordAdjustment(author) {
  const { id: partyId } = await builders.createCustomer(author);
  await submitWithId(author, 'recordAdjustment', {
    partyType: 'customer',
    partyId,
    amount: '-5',
    date: '2026-07-05',
    note: 'Discount',
  });
}

export const MUTATION_CASES = {
  updateGroup: [OWNER, (author) => author.submitTestedMutation({ name: 'Renamed' })],
  ...buildCrudCases('Product', OWNER),
  ...buildCrudCases('Season', OWNER),
  activateSeason: [OWNER, applyToRecord(builders.createSeason)],

  ...buildCrudCases('Farmer', MANAGERS),
  ...buildCrudCases('Parcel', MANAGERS),
  mergeParcels: [MANAGERS, mergeParcels],

  ...buildCrudCases('Machine', MANAGERS),
  createJob: [MANAGERS, builders.createJob],
  updateJob: [MANAGERS, applyToRecord(createAssignedJob, { plannedDate: '2026-07-05' })],
  cancelJob: [MANAGERS, applyToRecord(createAssignedJob)],
  startJob: [MEMBERS, startAssignedJob],
  finishJob: [MEMBERS, applyToRecord(startAssignedJob)],
  logProduction: [MEMBERS, logProduction],
  voidProductionLog: [MEMBERS, applyToRecord((author) => logProduction(author, author.operator))],

  createShipment: [MANAGERS, builders.createShipment],
  updateShipment: [MANAGERS, applyToRecord(createAssignedShipment, { qty: 90 })],
  cancelShipment: [MANAGERS, applyToRecord(createAssignedShipment)],
  reverseShipment: [MANAGERS, applyToRecord(deliverAssignedShipment, { reason: 'Duplicate' })],
  repeatShipment: [MANAGERS, repeatShipment],
  startShipment: [MEMBERS, applyToRecord(createAssignedShipment)],
  deliverShipment: [MEMBERS, deliverAssignedShipment],
  weighShipment: [
    MEMBERS,
    applyToRecord(createAssignedShipment, { grossKg: 18_000, tareKg: 8_000 }),
  ],

  ...buildCrudCases('Warehouse', MANAGERS),
  ...buildCrudCases('Stack', MANAGERS),
  adjustStock: [MANAGERS, (author) => builders.createStack(author, { qty: 50 })],

  ...buildCrudCases('Customer', MANAGERS),
  ...buildCrudCases('Expense', MANAGERS, { amount: '5' }),
  createAgreement: [MANAGERS, builders.createAgreement],
  updateAgreement: [MANAGERS, applyToRecord(builders.createAgreement, { contractedM2: 8_000 })],
  cancelAgreement: [MANAGERS, applyToRecord(builders.createAgreement)],
  recordPayment: [MANAGERS, recordPayment],
  recordFarmerPayment: [MANAGERS, recordFarmerPayment],
  recordAdjustment: [MANAGERS, recordAdjustment],
  reverseLedgerEntry: [MANAGERS, applyToRecord(recordPayment, { reason: 'Mistyped' })],

  updateProfile: [MEMBERS, (author) => author.submitTestedMutation({ displayName: 'Renamed' })],
  markNotificationsRead: [MEMBERS, (author) => author.submitTestedMutation({ ids: [] })],
  raisePanic: [MEMBERS, (author) => submitWithId(author, 'raisePanic', {})],
  locatePanic: [OWNER, applyToRecord(raiseOwnerPanic, { lat: 41, lng: 29 })],
  acknowledgePanic: [MEMBERS, applyToRecord(raiseOwnerPanic)],
  resolvePanic: [MANAGERS, applyToRecord(raiseOwnerPanic)],
};
