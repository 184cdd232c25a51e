import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';

import {
  createAgreement,
  createFarmer,
  createMachine,
  createSeason,
  createShipment,
  createStack,
  createStartedJob,
  logProduction,
  startAndDeliverShipment,
} from '@/test/support/builders';
import { queryServerDatabase } from '@/test/support/server-state';
import { createOwnerPhone } from '@/test/support/phone-fixtures';
import { createTestGroup } from '@/test/support/test-group';

async function createPopulatedGroup() {
  const { group, owner, phone } = await createOwnerPhone();
  const season = await createSeason(phone);
  const { productId } = season;
  await createSeason(phone, { productId, name: 'Inactive' });
  const { id: machineId } = await createMachine(phone);
  await createAgreement(phone, { seasonId: season.id });
  await logProduction(phone, (await createStartedJob(phone, { season })).id, 40);
  const source = await createStack(phone, { productId, qty: 100 });
  const shipment = await createShipment(phone, { source, driverId: owner.member.id });
  await startAndDeliverShipment(phone, shipment.id);
  await phone.submitMutation('updateProfile', { machineId });
  await phone.submitMutation('raisePanic', { id: randomUUID() });
  await phone.submitMutation('deleteFarmer', { id: (await createFarmer(phone)).id });
  await phone.runSync();
  return group.id;
}

async function listTablesWithRows(groupId) {
  const tables = await queryServerDatabase(
    `SELECT table_name AS name FROM information_schema.columns WHERE column_name = 'group_id'`,
  );
  const query = tables
    .map(({ name }) => `SELECT '${name}' AS name FROM ${name} WHERE group_id = $1`)
    .join(' UNION ');
  return (await queryServerDatabase(query, [groupId])).map(({ name }) => name);
}

describe('database constraints', () => {
  let groupId;
  const changeGroupRows = (statement) =>
    queryServerDatabase(`${statement} WHERE group_id = $1`, [groupId]);

  beforeAll(async () => {
    groupId = await createPopulatedGroup();
  });

  it.each([
    ['UPDATE ledger_entries SET amount = 1', 'append-only'],
    ['DELETE FROM ledger_entries', 'append-only'],
    ['UPDATE stock_movements SET qty_delta = 1', 'append-only'],
    ['DELETE FROM stock_movements', 'append-only'],
    ['UPDATE stacks SET qty = -0.01', 'check constraint'],
    ['UPDATE seasons SET active = true', 'unique constraint'],
    [
      `UPDATE parcels SET geometry = 'SRID=4326;POLYGON((0 0,1 1,1 0,0 1,0 0))'`,
      'check constraint',
    ],
    ['DELETE FROM farmers', 'foreign key constraint'],
  ])('rejects %s', async (statement, expectedMessage) => {
    await expect(changeGroupRows(statement)).rejects.toThrow(expectedMessage);
  });

  it('rejects a reference to a record of another group', async () => {
    const { id } = await createFarmer((await createTestGroup()).owner);

    await expect(changeGroupRows(`UPDATE parcels SET farmer_id = '${id}'`)).rejects.toThrow(
      'foreign key constraint',
    );
  });

  it('deletes every row of one group by cascade from group_versions', async () => {
    const deletedGroupId = await createPopulatedGroup();

    await queryServerDatabase('DELETE FROM group_versions WHERE group_id = $1', [deletedGroupId]);

    expect(await listTablesWithRows(deletedGroupId)).toEqual([]);
    expect(await listTablesWithRows(groupId)).toEqual(
      expect.arrayContaining([
        'ledger_entries',
        'stock_movements',
        'tombstones',
        'mutation_results',
      ]),
    );
  });
});
