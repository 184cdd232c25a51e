import { randomUUID } from 'node:crypto';

import {
  CREW,
  CROPS,
  CUSTOMERS,
  FARMERS,
  MACHINES,
  SIMULATED_MEMBERS,
  WAREHOUSES,
  type DemoMember,
} from './demo-catalog';
import type { DemoGroup } from './demo-group';
import { PARCELS } from './demo-parcels';
import { getLocalDate, getWorkdayStart, SETUP_TIME, type DemoSeason } from './demo-seasons';
import { getNoise } from './noise';

const LOCALITY = { province: 'Konya', district: 'Çumra', neighbourhood: 'Alemdar' };
/** This farmer's current agreement understates the marked area beyond the variance tolerance. */
const HIGH_VARIANCE_FARMER = FARMERS[2];

export function queueMasterData(group: DemoGroup): void {
  const { owner } = CREW;
  for (const machine of Object.values(MACHINES)) {
    group.queueMutation(owner, SETUP_TIME, 'createMachine', machine);
  }
  for (const customer of CUSTOMERS) {
    group.queueMutation(owner, SETUP_TIME, 'createCustomer', customer);
  }
  for (const warehouse of WAREHOUSES) {
    group.queueMutation(owner, SETUP_TIME, 'createWarehouse', warehouse);
  }
  for (const { product, stack } of Object.values(CROPS)) {
    group.queueMutation(owner, SETUP_TIME, 'createProduct', product);
    group.queueMutation(owner, SETUP_TIME, 'createStack', { ...stack, productId: product.id });
  }
  for (const { id, name, phone } of FARMERS) {
    group.queueMutation(owner, SETUP_TIME, 'createFarmer', { id, name, phone });
  }
  for (const [index, { id, name, farmer, geometry }] of PARCELS.entries()) {
    const block = String(214 + Math.floor(index / 10));
    const isDrawn = index % 4 === 3;
    group.queueMutation(owner, SETUP_TIME, 'createParcel', {
      id,
      name,
      geometry,
      farmerId: farmer.id,
      source: isDrawn ? 'drawn' : 'registry',
      registryRef: isDrawn ? null : { ...LOCALITY, block, parcelNo: String((index % 10) + 1) },
    });
  }
  for (const member of Object.values<DemoMember>(CREW)) {
    const { phone, machine } = member;
    group.queueMutation(member, SETUP_TIME, 'updateProfile', {
      phone,
      machineId: machine?.id,
      sharingLocation: SIMULATED_MEMBERS.includes(member),
    });
  }
}

/** Activates `season` for each product, and makes an agreement with each farmer. */
export function queueSeasonStart(group: DemoGroup, season: DemoSeason): void {
  const time = getWorkdayStart(season.startDay);
  for (const [productId, id] of Object.entries(season.idByProductId)) {
    group.queueMutation(CREW.owner, time, 'createSeason', {
      id,
      productId,
      name: season.name,
      start: getLocalDate(time),
      end: getLocalDate(getWorkdayStart(season.endDay)),
    });
    group.queueMutation(CREW.owner, time, 'activateSeason', { id });
  }
  for (const [index, farmer] of FARMERS.entries()) {
    const { crop, paymentDirection } = farmer;
    const parcels = PARCELS.filter((parcel) => parcel.farmer === farmer);
    const markedM2 = parcels.reduce((sum, { areaM2 }) => sum + areaM2, 0);
    const areaRatio =
      season.isCurrent && farmer === HIGH_VARIANCE_FARMER ? 0.92 : 1 + 0.02 * getNoise(index);
    group.queueMutation(CREW.manager, time, 'createAgreement', {
      id: randomUUID(),
      farmerId: farmer.id,
      seasonId: season.idByProductId[crop.product.id],
      parcelIds: parcels.map(({ id }) => id),
      contractedM2: Math.round((markedM2 * areaRatio) / 1000) * 1000,
      pricePerM2: (crop.pricePerM2[paymentDirection] * season.priceRatio).toFixed(3),
      paymentDirection,
    });
  }
}
