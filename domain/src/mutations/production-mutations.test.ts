import { beforeEach, describe, expect, it } from 'vitest';

import {
  createJob,
  createProduct,
  createSeason,
  createStartedJob,
  logProduction,
  submitWithId,
} from '@/test/support/builders';
import { createInMemoryGroup, expectRejection } from '@/test/support/in-memory-group';

let group, owner;
beforeEach(async () => {
  group = await createInMemoryGroup();
  owner = group.owner;
});

describe('production mutations', () => {
  let operator, jobId;
  beforeEach(async () => {
    operator = await group.addMember('operator');
    jobId = (await createStartedJob(owner, { operatorIds: [operator.id] })).id;
  });

  const getProducedQty = async () => (await group.getRecord('jobs', jobId)).producedQty;
  const voidLog = (author, { id }) => author.submitMutation('voidProductionLog', { id });

  it('sums concurrent logs exactly', async () => {
    const offlineOperator = operator.createOfflineClient();

    await logProduction(owner, jobId, 0.1);
    await logProduction(offlineOperator, jobId, 0.2);

    expect(await getProducedQty()).toBe(0.3);
    expect(await group.listRecords('productionLogs', { isLate: true })).toEqual([]);
  });

  it.each([0, -1, 1.005, 1e9, '40'])('rejects logProduction with qty %j', async (qty) => {
    await expectRejection(logProduction(operator, jobId, qty), 'validation_failed');
  });

  it('rejects bales logged on a job that concurrently changed to a product in tonnes', async () => {
    const { id } = await createJob(owner, { operatorIds: [operator.id] });
    const offlineOperator = operator.createOfflineClient();
    const silage = await createProduct(owner, { unit: 'tonne' });
    const season = await createSeason(owner, { productId: silage.id });
    await owner.submitMutation('updateJob', { id, seasonId: season.id });
    await offlineOperator.submitMutation('startJob', { id });

    const log = submitWithId(offlineOperator, 'logProduction', {
      jobId: id,
      qty: 40,
      unit: 'bale',
    });

    await expectRejection(log, 'invalid_state');
  });

  it('rejects logProduction on a planned job', async () => {
    const { id } = await createJob(owner);

    await expectRejection(logProduction(owner, id, 40), 'invalid_state');
  });

  describe.each([
    ['finishJob', {}, 'invalid_state'],
    ['cancelJob', {}, 'invalid_state'],
    ['updateJob', { operatorIds: [] }, 'permission_denied'],
  ])('after %s %j', (name, changes, expectedCode) => {
    const changeJob = () => owner.submitMutation(name, { id: jobId, ...changes });

    it('accepts a concurrent correction of 400 to 40', async () => {
      const mistypedLog = await logProduction(operator, jobId, 400);
      const offlineOperator = operator.createOfflineClient();
      await changeJob();

      await voidLog(offlineOperator, mistypedLog);
      await logProduction(offlineOperator, jobId, 40);

      expect(await getProducedQty()).toBe(40);
    });

    it('marks a concurrent log as late and notifies managers', async () => {
      const offlineOperator = operator.createOfflineClient();
      await changeJob();

      await logProduction(offlineOperator, jobId, 40);

      expect(await group.listRecords('productionLogs')).toMatchObject([{ isLate: true }]);
      expect(await group.listNotifiedMemberIds('late_production_logged')).toEqual([owner.id]);
    });

    it('rejects a log whose author had seen the change', async () => {
      await changeJob();

      await expectRejection(logProduction(operator, jobId, 40), expectedCode);
    });

    it('rejects a void whose author had seen the change', async () => {
      const log = await logProduction(operator, jobId, 400);
      await changeJob();

      await expectRejection(voidLog(operator, log), expectedCode);
    });
  });

  it('rejects an operator who was never assigned, despite a concurrent reassignment', async () => {
    const otherOperator = (await group.addMember('operator')).createOfflineClient();
    await owner.submitMutation('updateJob', { id: jobId, operatorIds: [] });

    await expectRejection(logProduction(otherOperator, jobId, 40), 'permission_denied');
  });

  it("rejects an operator's void of another member's log", async () => {
    const log = await logProduction(owner, jobId, 40);

    await expectRejection(voidLog(operator, log), 'permission_denied');
  });

  it("lets a manager void an operator's log on a closed job", async () => {
    const log = await logProduction(operator, jobId, 400);
    await operator.submitMutation('finishJob', { id: jobId });

    await voidLog(await group.addMember('manager'), log);

    expect(await getProducedQty()).toBe(0);
  });

  it('subtracts a log once when two clients void it concurrently', async () => {
    await logProduction(operator, jobId, 40);
    const log = await logProduction(operator, jobId, 25);

    for (const client of [owner, operator.createOfflineClient()]) await voidLog(client, log);

    expect(await getProducedQty()).toBe(40);
  });
});
