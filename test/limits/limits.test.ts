import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import {
  buildErrorResponse,
  collectConcurrentStatuses,
  requestSync,
  syncMutation,
} from '../support/api-requests';
import * as builders from '../support/builders';
import { createTestGroup, createTestUser } from '../support/test-group';

function buildCircle(vertexCount: number) {
  const angles = Array.from(
    { length: vertexCount },
    (_, index) => (2 * Math.PI * index) / vertexCount,
  );
  return builders.buildPolygon(
    ...angles.map((angle) => [29 + Math.cos(angle) / 100, 41 + Math.sin(angle) / 100]),
  );
}

async function mergeAdjacentParcels(owner, parcelCount: number) {
  const { id: farmerId } = await builders.createFarmer(owner);
  const parcelIds = [];
  for (let index = 0; index < parcelCount; index += 1) {
    const geometry = builders.buildRectangle({ eastM: 100 * index });
    parcelIds.push((await builders.createParcel(owner, { farmerId, geometry })).id);
  }
  await builders.submitWithId(owner, 'mergeParcels', { name: 'Merged', parcelIds });
}

/** Each limit's last accepted value, first refused value, expected field errors, and request. */
const LIMIT_CASES = {
  'mutations per sync': [
    500,
    501,
    { mutations: 'too_long' },
    (owner, length) =>
      requestSync(owner, { mutations: Array.from({ length }, () => ({ id: randomUUID() })) }),
  ],
  'records per page': [
    5_000,
    5_001,
    { pageSize: 'too_large' },
    (owner, pageSize) => requestSync(owner, { pageSize }),
  ],
  'vertices per parcel': [
    5_000,
    5_001,
    { geometry: 'too_many_vertices' },
    (owner, count) => builders.createParcel(owner, { geometry: buildCircle(count) }),
  ],
  'parcels per merge': [100, 101, { parcelIds: 'too_long' }, mergeAdjacentParcels],
  'name length': [
    200,
    201,
    { name: 'too_long' },
    (owner, length) => builders.createFarmer(owner, { name: 'ş'.repeat(length) }),
  ],
  'note length': [
    2_000,
    2_001,
    { notes: 'too_long' },
    (owner, length) => builders.createFarmer(owner, { notes: 'ş'.repeat(length) }),
  ],
  quantity: [
    999_999_999.99,
    1e9,
    { qtyDelta: 'too_large' },
    (owner, qty) => builders.createStack(owner, { qty }),
  ],
  money: [
    '999999999999.99',
    '1000000000000',
    { amount: 'too_large' },
    (owner, amount) => builders.createExpense(owner, { amount }),
  ],
  'a calculated charge': [
    '9999999999.99',
    '10000000000',
    { unitPrice: 'too_large' },
    (owner, unitPrice) => builders.createDeliveredShipment(owner, { qty: 100, unitPrice }),
  ],
};

describe('the limit on', () => {
  it.each(Object.entries(LIMIT_CASES))(
    '%s accepts its maximum and names the field above it',
    async (_title, [acceptedValue, refusedValue, fieldErrors, sendValue]) => {
      const { owner } = await createTestGroup();

      await sendValue(owner, acceptedValue);

      await expect(sendValue(owner, refusedValue)).rejects.toMatchObject({ fieldErrors });
    },
  );

  it('vertices is checked before the shape of a parcel that fills the request', async () => {
    const { owner } = await createTestGroup();
    const { id } = await builders.createParcel(owner);

    const result = await syncMutation(owner, 'updateParcel', { id, geometry: buildCircle(50_000) });

    expect(result.error.fieldErrors).toEqual({ geometry: 'too_many_vertices' });
  });

  it('requests refuses one user after 1,200 in a minute and still serves another', async () => {
    const [user, otherUser] = await Promise.all([createTestUser(), createTestUser()]);
    const statuses = [];

    while (statuses.length < 1_200) {
      statuses.push(
        ...(await collectConcurrentStatuses(50, () => user.sendRequest('POST', '/me/devices', {}))),
      );
    }

    expect(statuses).not.toContain(429);
    expect(await user.sendRequest('GET', '/me')).toMatchObject(
      buildErrorResponse(429, 'too_many_requests'),
    );
    expect(await otherUser.sendRequest('GET', '/me')).toMatchObject({ status: 200 });
  });
});
