import { beforeEach, describe, expect, it, vi } from 'vitest';

import { connectPostgresOrm } from '@/test/contracts/postgres-orm';
import { buildPositionReport, listPositions } from '@/test/support/api-requests';
import { createTestGroup } from '@/test/support/test-group';

import { PositionsService } from './positions.service';

let owner, operator, orm, emitPositions, service;
beforeEach(async () => {
  const testGroup = await createTestGroup();
  owner = testGroup.owner;
  operator = await testGroup.addMember('operator');
  await owner.submitMutation('updateProfile', { sharingLocation: true });
  orm = connectPostgresOrm();
  emitPositions = vi.fn();
  service = new PositionsService({ pool: orm.$client }, { emitPositions });
});

function reportPosition({ member }, overrides = {}) {
  return service.reportPosition(member, buildPositionReport(overrides));
}

describe('reports in one batch', () => {
  it('rejects only the report of a member with sharingLocation off', async () => {
    const results = await Promise.allSettled([reportPosition(operator), reportPosition(owner)]);

    expect(results).toMatchObject([{ reason: { code: 'invalid_state' } }, { status: 'fulfilled' }]);
    expect(await listPositions(owner)).toMatchObject([{ memberId: owner.member.id }]);
  });

  it('stores and emits the newer of two fixes of one member', async () => {
    const earlierTime = new Date(Date.now() - 15_000).toISOString();

    await Promise.all([
      reportPosition(owner, { lat: 2 }),
      reportPosition(owner, { lat: 1, at: earlierTime }),
    ]);

    expect(await listPositions(owner)).toMatchObject([{ lat: 2 }]);
    expect(emitPositions.mock.calls).toMatchObject([[[{ lat: 2 }]]]);
  });

  it('stores the other fixes while the row of one member is locked', async () => {
    await operator.submitMutation('updateProfile', { sharingLocation: true });

    await orm.transaction(async (transaction) => {
      await transaction.execute(
        `SELECT FROM members WHERE id = '${operator.member.id}' FOR NO KEY UPDATE`,
      );
      await Promise.all([reportPosition(operator), reportPosition(owner)]);
    });

    expect(await listPositions(owner)).toMatchObject([{ memberId: owner.member.id }]);
  });
});
