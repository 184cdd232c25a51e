import {
  adjustStock,
  buildRectangle,
  createAgreement,
  createCustomer,
  createDeliveredShipment,
  createExpense,
  createFarmer,
  createMachine,
  createParcel,
  createProduct,
  createSeason,
  createShipment,
  createStack,
  createStartedJob,
  logProduction,
  recordPayment,
  submitWithId,
} from './builders';
import { createInMemoryGroup } from './in-memory-group';
import { setLocalTime } from './report-fixtures';

async function createMasterData(owner) {
  const season = await createSeason(owner, { name: '2026' });
  const { productId } = season;
  const silage = await createProduct(owner, { name: 'Silage', unit: 'tonne' });
  const ali = await createFarmer(owner, { name: 'Ali' });
  const veli = await createFarmer(owner, { name: 'Veli' });
  const createField = (name, farmer, rectangle) =>
    createParcel(owner, { name, farmerId: farmer.id, geometry: buildRectangle(rectangle) });
  return {
    season,
    previousSeason: await createSeason(owner, {
      productId,
      name: '2025',
      start: '2025-05-01',
      end: '2025-10-31',
    }),
    silageSeason: await createSeason(owner, { productId: silage.id, name: '2026' }),
    ali,
    veli,
    west: await createField('West', ali, { widthM: 40 }),
    east: await createField('East', ali, { widthM: 60, eastM: 40 }),
    hill: await createField('Hill', veli, { widthM: 50, eastM: 500 }),
    dairy: await createCustomer(owner, { name: 'Dairy' }),
    ranch: await createCustomer(owner, { name: 'Ranch' }),
    stack: await createStack(owner, { productId }),
    baler: await createMachine(owner),
  };
}

/** Creates a bale season with a merge, corrections and void records, its predecessor, and a silage season. */
export async function createSampleSeason() {
  const testGroup = await createInMemoryGroup();
  const { owner } = testGroup;
  const operator = await testGroup.addMember('operator');
  const records = await createMasterData(owner);
  const { season, veli, west, east, hill, dairy, ranch, stack, baler } = records;
  const getOwnerOn = (date, time = '12:00') => setLocalTime(owner, `${date}T${time}`);

  // 2025: 50 bales from West, sold for 750, with expenses of 200.
  let author = getOwnerOn('2025-07-01');
  const previousJob = await createStartedJob(author, {
    season: records.previousSeason,
    parcelId: west.id,
  });
  await logProduction(author, previousJob.id, 50);
  await createDeliveredShipment(author, {
    source: previousJob,
    destId: dairy.id,
    qty: 50,
    unitPrice: '15',
  });
  await author.submitMutation('finishJob', { id: previousJob.id });
  await createExpense(author, {
    date: '2025-07-01',
    amount: '200',
    seasonId: previousJob.seasonId,
  });

  // Fees of 2,000 and 3,000, a crop purchase of 1,800, and a cancelled agreement.
  author = getOwnerOn('2026-06-01');
  const createTerms = ({ id, farmerId }, terms) =>
    createAgreement(author, { farmerId, parcelIds: [id], seasonId: season.id, ...terms });
  await createTerms(west, { contractedM2: 4000 });
  const cancelledAgreement = await createTerms(hill, { contractedM2: 7000 });
  await author.submitMutation('cancelAgreement', { id: cancelledAgreement.id });
  author = getOwnerOn('2026-06-05');
  await createTerms(east, { contractedM2: 6000 });
  await createTerms(hill, {
    contractedM2: 4500,
    pricePerM2: '0.4',
    paymentDirection: 'contractor_pays',
  });

  // 80 bales from West before the merge, 120 from East, a voided 400, and 12.5 t of silage.
  author = getOwnerOn('2026-07-01');
  const westJob = await createStartedJob(author, { season, parcelId: west.id });
  await logProduction(author, westJob.id, 80);
  await author.submitMutation('finishJob', { id: westJob.id });
  const job = await createStartedJob(author, {
    season,
    parcelId: east.id,
    operatorIds: [operator.id],
  });
  const merged = await submitWithId(author, 'mergeParcels', {
    name: 'Big field',
    parcelIds: [west.id, east.id],
  });
  const nightOperator = setLocalTime(operator, '2026-07-02T00:30');
  await submitWithId(nightOperator, 'logProduction', {
    jobId: job.id,
    qty: 120,
    machineId: baler.id,
  });
  const voidedLog = await logProduction(nightOperator, job.id, 400);
  await nightOperator.submitMutation('voidProductionLog', { id: voidedLog.id });
  const silageJob = await createStartedJob(author, {
    season: records.silageSeason,
    parcelId: hill.id,
  });
  await logProduction(author, silageJob.id, 12.5);

  // 100 bales go into the stack. Dairy gets 10 on 4 July and 20 at 23:30 on 5 July, at 20 each.
  author = getOwnerOn('2026-07-03');
  await createDeliveredShipment(author, {
    source: silageJob,
    destId: ranch.id,
    qty: 12.5,
    unitPrice: '100',
  });
  const stackDelivery = await createDeliveredShipment(author, {
    source: job,
    destType: 'stack',
    destId: stack.id,
  });
  await createDeliveredShipment(getOwnerOn('2026-07-04', '23:30'), {
    source: job,
    destId: dairy.id,
    qty: 10,
  });
  await createDeliveredShipment(getOwnerOn('2026-07-05', '23:30'), {
    source: job,
    destId: dairy.id,
    qty: 20,
  });

  // From the stack to Ranch at 25: 40 corrected to 30, 15 reversed and 5 cancelled. 2 bales are lost.
  author = getOwnerOn('2026-07-10');
  const sale = { source: stack, destId: ranch.id, unitPrice: '25' };
  const corrected = await createDeliveredShipment(author, { ...sale, qty: 40 });
  const reversed = await createDeliveredShipment(getOwnerOn('2026-07-11'), { ...sale, qty: 15 });
  const cancelled = await createShipment(author, { ...sale, qty: 5 });
  author = getOwnerOn('2026-08-02');
  await author.submitMutation('updateShipment', {
    id: corrected.id,
    qty: 30,
    reason: 'Miscounted',
  });
  await author.submitMutation('cancelShipment', { id: cancelled.id });
  await adjustStock(author, stack.id, { qtyDelta: -2, reason: 'loss' });
  await getOwnerOn('2026-08-03').submitMutation('reverseShipment', {
    id: reversed.id,
    reason: 'Duplicate',
  });

  await recordPayment(author, dairy.id, { date: '2026-07-20' });
  await submitWithId(author, 'recordFarmerPayment', {
    farmerId: veli.id,
    amount: '1000',
    date: '2026-06-06',
    method: 'cash',
  });
  await createExpense(author, { amount: '700', seasonId: season.id });
  await createExpense(author, { amount: '90' });
  return { ...records, testGroup, getOwnerOn, job, merged, stackDelivery, corrected };
}
