// The people, machines and crops of the demo group. Prices are in Turkish lira.
import type { MachineType, PaymentDirection, ProductUnit } from '@windrow/domain';
import { randomUUID } from 'node:crypto';

import { TEST_LOGINS } from './test-logins';

export interface DemoMachine {
  id: string;
  name: string;
  type: MachineType;
  plate?: string;
}

export interface DemoMember {
  email: string;
  displayName: string;
  phone: string;
  machine?: DemoMachine;
}

function addId<const Fields>(fields: Fields): Fields & { id: string } {
  return { ...fields, id: randomUUID() };
}

export const MACHINES = {
  roundBaler: addId({ name: 'Rulo balya makinesi 1', type: 'baler' }),
  secondRoundBaler: addId({ name: 'Rulo balya makinesi 2', type: 'baler' }),
  squareBaler: addId({ name: 'Kare balya makinesi', type: 'baler' }),
  harvester: addId({ name: 'Silaj makinesi', type: 'harvester' }),
  wrapper: addId({ name: 'Balya sarma makinesi', type: 'wrapper' }),
  tractor: addId({ name: 'Römorklu traktör', type: 'tractor', plate: '42 DK 418' }),
  truck: addId({ name: 'Kırkayak kamyon', type: 'truck', plate: '42 AFR 276' }),
} satisfies Record<string, DemoMachine>;

/** Members who create records precede those who work on them. */
export const CREW = {
  owner: { ...TEST_LOGINS.owner, phone: '0501 234 56 01' },
  manager: { ...TEST_LOGINS.manager, phone: '0501 234 56 02' },
  operator: { ...TEST_LOGINS.operator, phone: '0501 234 56 03', machine: MACHINES.roundBaler },
  hayOperator: {
    email: 'emre@windrow.test',
    displayName: 'Emre Çelik',
    phone: '0501 234 56 04',
    machine: MACHINES.secondRoundBaler,
  },
  strawOperator: {
    email: 'kemal@windrow.test',
    displayName: 'Kemal Aydın',
    phone: '0501 234 56 05',
    machine: MACHINES.squareBaler,
  },
  silageOperator: {
    email: 'yusuf@windrow.test',
    displayName: 'Yusuf Koç',
    phone: '0501 234 56 06',
    machine: MACHINES.harvester,
  },
  driver: {
    email: 'ismail@windrow.test',
    displayName: 'İsmail Güneş',
    phone: '0501 234 56 07',
    machine: MACHINES.truck,
  },
} satisfies Record<string, DemoMember>;

/** The members whose positions the dev server reports. */
export const SIMULATED_MEMBERS: DemoMember[] = [
  CREW.hayOperator,
  CREW.strawOperator,
  CREW.silageOperator,
];

export const WAREHOUSES = [
  addId({ name: 'Merkez depo', location: { lat: 37.5945, lng: 32.8085 } }),
  addId({ name: 'Kanal sundurması', location: { lat: 37.6075, lng: 32.8165 } }),
];

export const CUSTOMERS = [
  addId({ name: 'Ova Süt Çiftliği', phone: '0501 234 58 01', taxNo: '1234567890' }),
  addId({ name: 'Karadağ Besicilik', phone: '0501 234 58 02' }),
  addId({ name: 'Bereket Yem Ticaret', phone: '0501 234 58 03' }),
  addId({ name: 'Çarşamba Süt Kooperatifi', phone: '0501 234 58 04' }),
  addId({ name: 'Toros Hayvancılık', phone: '0501 234 58 05' }),
  addId({ name: 'Veli Karaca', phone: '0501 234 58 06', taxNo: '11111111110' }),
];

export interface DemoCrop {
  product: { id: string; name: string; unit: ProductUnit };
  stack: { id: string; name: string; warehouseId: string };
  qtyPerDecare: number;
  qtyPerLoad: number;
  unitWeightKg: number;
  unitPrice: number;
  pricePerM2: Record<PaymentDirection, number>;
}

export const CROPS = {
  hay: {
    product: addId({ name: 'Rulo yonca balyası', unit: 'bale' }),
    stack: addId({ name: 'Yonca istifi', warehouseId: WAREHOUSES[0].id }),
    qtyPerDecare: 2,
    qtyPerLoad: 44,
    unitWeightKg: 250,
    unitPrice: 2400,
    pricePerM2: { farmer_pays: 0.7, contractor_pays: 2.8 },
  },
  straw: {
    product: addId({ name: 'Kare saman balyası', unit: 'bale' }),
    stack: addId({ name: 'Saman istifi', warehouseId: WAREHOUSES[1].id }),
    qtyPerDecare: 16,
    qtyPerLoad: 450,
    unitWeightKg: 24,
    unitPrice: 95,
    pricePerM2: { farmer_pays: 0.375, contractor_pays: 0.5 },
  },
  silage: {
    product: addId({ name: 'Mısır silajı', unit: 'tonne' }),
    stack: addId({ name: 'Silaj çukuru', warehouseId: WAREHOUSES[0].id }),
    qtyPerDecare: 6,
    qtyPerLoad: 21,
    unitWeightKg: 1000,
    unitPrice: 2900,
    pricePerM2: { farmer_pays: 1.8, contractor_pays: 10.5 },
  },
} satisfies Record<string, DemoCrop>;

export interface DemoFarmer {
  id: string;
  name: string;
  phone: string;
  crop: DemoCrop;
  operator: DemoMember & { machine: DemoMachine };
  paymentDirection: PaymentDirection;
}

export const FARMERS: DemoFarmer[] = (
  [
    ['Mehmet Arslan', CROPS.silage, CREW.silageOperator, 'contractor_pays'],
    ['Ayşe Doğan', CROPS.straw, CREW.strawOperator, 'farmer_pays'],
    ['Şahin Öztürk', CROPS.hay, CREW.operator, 'contractor_pays'],
    ['İbrahim Çetin', CROPS.hay, CREW.hayOperator, 'contractor_pays'],
    ['Ramazan Kılıç', CROPS.straw, CREW.strawOperator, 'contractor_pays'],
    ['Fatma Şimşek', CROPS.hay, CREW.operator, 'farmer_pays'],
    ['Hüseyin Özdemir', CROPS.straw, CREW.strawOperator, 'contractor_pays'],
    ['Osman Ünal', CROPS.silage, CREW.silageOperator, 'farmer_pays'],
  ] as const
).map(([name, crop, operator, paymentDirection], index) =>
  addId({ name, phone: `0501 234 57 0${index + 1}`, crop, operator, paymentDirection }),
);
