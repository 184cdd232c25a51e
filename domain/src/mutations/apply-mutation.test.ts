import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';

import { createAgreement, createFarmer } from '@/test/support/builders';
import { createInMemoryGroup, expectRejection } from '@/test/support/in-memory-group';

import { PERMISSIONS } from '../records/enums';
import { MUTATIONS } from './apply-mutation';

const getCrudNames = (...entities) =>
  entities.flatMap((entity) => [`create${entity}`, `update${entity}`, `delete${entity}`]);

const ACCESS_CASES = [
  {
    permissions: ['manage_seasons'],
    names: [...getCrudNames('Product', 'Season'), 'activateSeason'],
  },
  { permissions: ['manage_parcels'], names: [...getCrudNames('Farmer', 'Parcel'), 'mergeParcels'] },
  {
    permissions: ['manage_jobs'],
    names: [...getCrudNames('Machine'), 'createJob', 'updateJob', 'cancelJob'],
  },
  {
    permissions: ['manage_jobs', 'log_production'],
    names: ['startJob', 'finishJob', 'logProduction', 'voidProductionLog'],
  },
  {
    permissions: ['manage_shipments'],
    names: ['createShipment', 'updateShipment', 'cancelShipment', 'reverseShipment'],
  },
  {
    permissions: ['manage_shipments', 'drive_shipments'],
    names: ['startShipment', 'deliverShipment', 'weighShipment'],
  },
  { permissions: ['manage_shipments', 'repeat_shipments'], names: ['repeatShipment'] },
  { permissions: ['manage_stock'], names: [...getCrudNames('Warehouse', 'Stack'), 'adjustStock'] },
  {
    permissions: ['manage_finance'],
    names: [
      ...getCrudNames('Customer', 'Expense'),
      'createAgreement',
      'updateAgreement',
      'cancelAgreement',
      'recordPayment',
      'recordFarmerPayment',
      'recordAdjustment',
      'reverseLedgerEntry',
    ],
  },
  { permissions: [], names: ['updateGroup'] },
  {
    permissions: PERMISSIONS,
    names: [
      'updateProfile',
      'raisePanic',
      'locatePanic',
      'acknowledgePanic',
      'resolvePanic',
      'markNotificationsRead',
    ],
  },
].flatMap(({ permissions, names }) => names.map((name) => ({ name, permissions })));

let group, owner;
beforeEach(async () => {
  group = await createInMemoryGroup();
  owner = group.owner;
});

describe('applyMutation', () => {
  it('has an expected access rule for every mutation', () => {
    expect(ACCESS_CASES.map(({ name }) => name).sort()).toEqual(Object.keys(MUTATIONS).sort());
  });

  it.each(ACCESS_CASES)(
    'checks access to $name before its input',
    async ({ name, permissions }) => {
      for (const permission of PERMISSIONS) {
        const member = await group.addMember('manager', {
          permissions: [permission, 'view_finance'],
        });
        const expectedCode = permissions.includes(permission)
          ? 'validation_failed'
          : 'permission_denied';

        await expectRejection(member.submitMutation(name, null), expectedCode);
      }
    },
  );

  it.each(['createTractor', 'constructor'])('rejects the unknown name %s', async (name) => {
    await expectRejection(owner.submitMutation(name, {}), 'validation_failed');
  });

  it('rejects an input field that the schema lacks', async () => {
    await expectRejection(createFarmer(owner, { groupId: randomUUID() }), 'validation_failed', {
      groupId: 'unknown_field',
    });
  });

  it('rejects an id that already exists', async () => {
    const farmer = await createFarmer(owner);

    await expectRejection(createFarmer(owner, farmer), 'already_exists');
  });

  it('derives the same record id from the same mutation in two stores', async () => {
    const [mutationId, farmerId] = [randomUUID(), randomUUID()];
    const otherGroup = await createInMemoryGroup();

    for (const author of [owner, otherGroup.owner]) {
      await createFarmer(author, { id: farmerId });
      await createAgreement(author.overrideOrigin({ mutationId }), { farmerId });
    }

    const [{ id }] = await group.listRecords('ledgerEntries');
    expect(await otherGroup.listRecords('ledgerEntries')).toMatchObject([{ id }]);
  });
});
