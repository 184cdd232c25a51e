import { beforeEach, describe, expect, it } from 'vitest';

import { membershipQuery } from '@/services/database/queries/record-queries';

import { updateMemberAccess } from '../support/api-requests';
import { createFarmer, createShipment } from '../support/builders';
import { interceptSync, throwTimeout } from '../support/sync-interception';
import { TestDevice } from '../support/test-device';
import { createTestGroup } from '../support/test-group';
import { TestPhone } from '../support/test-phone';

describe('a first pull that fails before its last page', () => {
  let owner, manager, phone, firstFarmer, lastFarmer;
  beforeEach(async () => {
    const group = await createTestGroup();
    owner = group.owner;
    manager = await group.addMember('manager');
    await createShipment(owner);
    firstFarmer = await createFarmer(owner);
    lastFarmer = await createFarmer(owner);
    const { version } = await owner.getRecord('farmers', firstFarmer.id);

    phone = new TestPhone(new TestDevice());
    await phone.signIn(manager);
    interceptSync(phone, ({ request, sendRequest }) =>
      request.cursor?.version === version ? throwTimeout() : sendRequest({ pageSize: 1 }),
    );
    await expect(phone.runSync()).rejects.toThrow('timeout');
    interceptSync(phone);
  });

  it('provides no membership, so that no screen shows partial records', async () => {
    const membership = await phone.session.database.runRead((orm) =>
      membershipQuery.readResult(orm, manager.member.id),
    );

    expect(membership).toBeNull();
  });

  it('needs only the last page after a restart', async () => {
    await phone.restartApp();
    const requests = interceptSync(phone, ({ sendRequest }) => sendRequest({ pageSize: 1 }));

    await phone.runSync();

    expect(requests).toHaveLength(1);
    expect(await phone.getRecord('farmers', lastFarmer.id)).not.toBeNull();
  });

  it('removes a stored record that was deleted meanwhile', async () => {
    await owner.submitMutation('deleteFarmer', { id: firstFarmer.id });

    await phone.runSync();

    expect(await phone.getRecord('farmers', firstFarmer.id)).toBeNull();
  });

  it('removes stored prices when view_finance was withdrawn meanwhile', async () => {
    await updateMemberAccess(owner, manager, { role: 'operator' });

    await phone.runSync();

    const [shipment] = await phone.listRecords('shipments');
    expect(shipment).not.toHaveProperty('unitPrice');
  });
});
