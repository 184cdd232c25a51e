// A data set has an owner, and may have an operator and `recordNames` for the screen tables.
import type { ApiUser } from '../../dev/api-user';
import { CREW, CROPS, CUSTOMERS, FARMERS, MACHINES, WAREHOUSES } from '../../dev/demo/demo-catalog';
import { signInMember } from '../../dev/demo/demo-group';
import { CURRENT_SEASON } from '../../dev/demo/demo-seasons';
import * as builders from '../support/builders';
import { createTestHttpClient } from '../support/http-client';
import { createTestGroup } from '../support/test-group';

const LONG_NAMES = {
  farmer: 'Hacı Abdurrahman Küçükkaraosmanoğulları ve Mahdumları',
  customer: 'Güneydoğu Anadolu Süt ve Besi Üreticileri Tarımsal Kalkınma Kooperatifi',
  parcel: 'Aşağıçiğil sulama kanalının kuzeyindeki büyük yoncalık',
  product: 'Streç filmle sarılmış büyük rulo yonca balyası',
  warehouse: 'Organize sanayi bölgesi arkasındaki kapalı depo',
  stack: 'Kuzey duvarı boyunca ikinci biçim yonca istifi',
  member: 'Muhammed Mustafa Büyükçavuşoğlu Karamehmetoğlu',
  machine: 'Değişken hazneli bıçaklı rulo balya ve sarma makinesi',
  group: 'Şereflikoçhisar Balya Silaj Nakliyat Sanayi ve Ticaret Limited Şirketi',
  owner: 'Ayşegül Nurbanu Kahramanmaraşlıoğlu',
  season: 'Yaz sonu üçüncü ve dördüncü biçim',
};
const LONG_CODES = { plate: '42 ABC 12345', chequeNo: '12345678901234567890' };
const LONG_PARCEL_NAMES = [1, 2, 3].map((number) => `${LONG_NAMES.parcel} ${number}`);

/** The only texts that a screen may shorten with an ellipsis. */
export const TRUNCATABLE_NAMES = [...Object.values(LONG_NAMES), ...LONG_PARCEL_NAMES];

async function openDemoGroup() {
  const [owner, operator] = await Promise.all(
    [CREW.owner, CREW.operator].map((member) => signInMember(createTestHttpClient(), member)),
  );
  const recordNames = {
    farmer: FARMERS[1].name,
    customer: CUSTOMERS[0].name,
    parcel: 'Büyük tarla',
    product: CROPS.straw.product.name,
    warehouse: WAREHOUSES[0].name,
    stack: CROPS.hay.stack.name,
    inTransitStack: CROPS.silage.stack.name,
    member: CREW.operator.displayName,
    season: CURRENT_SEASON.name,
    plate: MACHINES.truck.plate,
    // The prefix of the demo cheque numbers.
    chequeNo: '482',
  };
  return { owner, operator, recordNames };
}

async function createExtremeRecords(owner: ApiUser, operatorId: string) {
  const { id: productId } = await builders.createProduct(owner, { name: LONG_NAMES.product });
  const { id: farmerId } = await builders.createFarmer(owner, { name: LONG_NAMES.farmer });
  const { id: destId } = await builders.createCustomer(owner, { name: LONG_NAMES.customer });
  const { id: warehouseId } = await builders.createWarehouse(owner, { name: LONG_NAMES.warehouse });
  const date = new Date().toISOString().slice(0, 10);
  const season = await builders.createSeason(owner, {
    productId,
    name: LONG_NAMES.season,
    end: date,
  });
  const machine = await builders.createMachine(owner, {
    name: LONG_NAMES.machine,
  });
  for (const [index, name] of LONG_PARCEL_NAMES.entries()) {
    const { id: parcelId } = await builders.createParcel(owner, {
      farmerId,
      name,
      geometry: builders.buildRectangle({ widthM: 2000, heightM: 3000, eastM: index * 2000 }),
    });
    await builders.createAgreement(owner, {
      farmerId,
      parcelIds: [parcelId],
      seasonId: season.id,
      contractedM2: 5_432_100,
      pricePerM2: '123.456789',
      paymentDirection: 'contractor_pays',
    });
    const job = await builders.createStartedJob(owner, {
      season,
      parcelId,
      operatorIds: [operatorId],
      machineIds: [machine.id],
    });
    await builders.logProduction(owner, job.id, 9_876_543);
  }
  const stack = { productId, warehouseId, name: LONG_NAMES.stack, qty: 98_765_432 };
  const shipment = {
    source: await builders.createStack(owner, stack),
    destId,
    plate: LONG_CODES.plate,
    driverId: operatorId,
    qty: 987_654,
    unitPrice: '98765.43',
  };
  await builders.createDeliveredShipment(owner, shipment);
  await builders.createShipment(owner, shipment);
  await builders.createExpense(owner, { date, amount: '987654321.98', seasonId: season.id });
  const cheque = { method: 'cheque', chequeNo: LONG_CODES.chequeNo, dueDate: '2099-12-31' };
  await builders.recordPayment(owner, destId, { date, amount: '9876543210.98', ...cheque });
}

async function createExtremeGroup() {
  const { owner, addMember } = await createTestGroup({
    name: LONG_NAMES.group,
    displayName: LONG_NAMES.owner,
  });
  const operator = await addMember('operator', { displayName: LONG_NAMES.member });
  await createExtremeRecords(owner, operator.member.id);
  return { owner, operator, recordNames: { ...LONG_NAMES, ...LONG_CODES } };
}

export const DATA_SET_LOADERS = {
  empty: () => createTestGroup(),
  demo: openDemoGroup,
  extreme: createExtremeGroup,
};
