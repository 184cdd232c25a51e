import type { Polygon } from '@windrow/domain';
import type { AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';

import { ApiUser } from '../api-user';
import { TEST_LOGINS, TEST_PASSWORD } from './test-logins';

const PARCEL_NAMES = ['Dere tarla', 'Kuyu başı', 'Yol kenarı', 'Söğütlü'];

function buildStrip(index: number): Polygon {
  const west = 32.81 + index * 0.0022;
  const ring = [
    [west, 37.6],
    [west + 0.0022, 37.6001],
    [west + 0.0025, 37.6028],
    [west + 0.0003, 37.6027],
  ];
  return { type: 'Polygon', coordinates: [ring] };
}

async function createCrew(
  httpClient: AxiosInstance,
): Promise<{ owner: ApiUser; operator: ApiUser }> {
  const [owner, manager, operator] = await Promise.all(
    Object.values(TEST_LOGINS).map(({ email }) =>
      ApiUser.signUp(httpClient, { email, password: TEST_PASSWORD }),
    ),
  );
  const { group } = await owner.enterGroup('/groups', {
    name: 'Çumra Balya',
    displayName: TEST_LOGINS.owner.displayName,
  });
  const { inviteCode } = group;
  await manager.enterGroup('/groups/join', {
    inviteCode,
    displayName: TEST_LOGINS.manager.displayName,
  });
  await operator.enterGroup('/groups/join', {
    inviteCode,
    displayName: TEST_LOGINS.operator.displayName,
  });
  await owner.requestBody('PATCH', `${owner.groupPath}/members/${manager.member.id}`, {
    role: 'manager',
  });
  return { owner, operator };
}

/** Creates the demo group through the API, so that its data obeys every business rule. */
export async function seedDemoGroup(httpClient: AxiosInstance): Promise<void> {
  const { owner, operator } = await createCrew(httpClient);
  const [productId, seasonId, farmerId, machineId, customerId] = Array.from({ length: 5 }, () =>
    randomUUID(),
  );
  const year = new Date().getFullYear();

  await owner.submitMutation('createProduct', { id: productId, name: 'Round bale', unit: 'bale' });
  await owner.submitMutation('createSeason', {
    id: seasonId,
    productId,
    name: String(year),
    start: `${year}-01-01`,
    end: `${year}-12-31`,
  });
  await owner.submitMutation('createFarmer', {
    id: farmerId,
    name: 'Şahin Öztürk',
    phone: '0501 234 56 78',
  });
  await owner.submitMutation('createMachine', { id: machineId, name: 'Baler 1', type: 'baler' });
  await owner.submitMutation('createCustomer', { id: customerId, name: 'Ova Süt Çiftliği' });

  const parcelIds = PARCEL_NAMES.map(() => randomUUID());
  for (const [index, id] of parcelIds.entries()) {
    await owner.submitMutation('createParcel', {
      id,
      farmerId,
      name: PARCEL_NAMES[index],
      source: 'drawn',
      geometry: buildStrip(index),
    });
  }
  await owner.submitMutation('createAgreement', {
    id: randomUUID(),
    farmerId,
    seasonId,
    parcelIds,
    contractedM2: 215_000,
    pricePerM2: '0.375',
  });

  const jobIds = parcelIds.slice(1).map(() => randomUUID());
  for (const [index, id] of jobIds.entries()) {
    await owner.submitMutation('createJob', {
      id,
      parcelId: parcelIds[index],
      seasonId,
      machineIds: [machineId],
      operatorIds: [operator.member.id],
    });
  }
  for (const jobId of jobIds.slice(0, 2)) {
    await operator.submitMutation('startJob', { id: jobId });
    await operator.submitMutation('logProduction', { id: randomUUID(), jobId, qty: 96, machineId });
  }
  await operator.submitMutation('finishJob', { id: jobIds[0] });

  for (const transitions of [
    ['startShipment', 'deliverShipment'],
    ['startShipment'],
    [],
  ] as const) {
    const id = randomUUID();
    await owner.submitMutation('createShipment', {
      id,
      plate: '42 ABC 123',
      driverId: operator.member.id,
      sourceType: 'job',
      sourceId: jobIds[0],
      destType: 'customer',
      destId: customerId,
      productId,
      qty: 28,
      unitPrice: '1150',
    });
    for (const name of transitions) await operator.submitMutation(name, { id });
  }
}
