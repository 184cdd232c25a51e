import { beforeEach, describe, expect, it } from 'vitest';

import { createJob, createProduct, createSeason, createStack } from '@/test/support/builders';
import { createInMemoryGroup, expectRejection } from '@/test/support/in-memory-group';

let group, owner;
beforeEach(async () => {
  group = await createInMemoryGroup();
  owner = group.owner;
});

describe('season mutations', () => {
  const listActiveSeasons = () => group.listRecords('seasons', { active: true });

  it("activates only a product's first season", async () => {
    const first = await createSeason(owner);

    await createSeason(owner, { productId: first.productId });

    expect(await listActiveSeasons()).toMatchObject([first]);
  });

  it('deactivates only the season of the same product on activateSeason', async () => {
    const otherProductSeason = await createSeason(owner);
    const second = await createSeason(owner, { productId: (await createSeason(owner)).productId });

    await owner.submitMutation('activateSeason', { id: second.id });

    expect(await listActiveSeasons()).toMatchObject([otherProductSeason, second]);
  });

  it('deactivates an archived season', async () => {
    const { id } = await createSeason(owner);

    await owner.submitMutation('updateSeason', { id, status: 'archived' });

    expect(await listActiveSeasons()).toEqual([]);
  });

  it('rejects activateSeason when the season is archived', async () => {
    const { id } = await createSeason(owner);
    await owner.submitMutation('updateSeason', { id, status: 'archived' });

    await expectRejection(owner.submitMutation('activateSeason', { id }), 'invalid_state');
  });

  it('rejects createSeason when end is before start', async () => {
    await expectRejection(
      createSeason(owner, { start: '2026-05-01', end: '2026-04-30' }),
      'validation_failed',
    );
  });

  it('rejects updateSeason when start is after the stored end', async () => {
    const { id } = await createSeason(owner, { end: '2026-10-31' });

    await expectRejection(
      owner.submitMutation('updateSeason', { id, start: '2026-11-01' }),
      'validation_failed',
    );
  });

  it('rejects deleteSeason when the season has a job', async () => {
    const { seasonId } = await createJob(owner);

    await expectRejection(
      owner.submitMutation('deleteSeason', { id: seasonId }),
      'has_linked_records',
    );
  });
});

describe('product mutations', () => {
  it('changes the unit of a product without jobs or stacks', async () => {
    const { id } = await createProduct(owner);

    await owner.submitMutation('updateProduct', { id, unit: 'tonne' });

    expect(await group.getRecord('products', id)).toMatchObject({ unit: 'tonne' });
  });

  it.each([
    ['updateProduct', { unit: 'tonne' }],
    ['deleteProduct', {}],
  ])('rejects %s %j when the product has a stack', async (name, changes) => {
    const { productId } = await createStack(owner);

    await expectRejection(
      owner.submitMutation(name, { id: productId, ...changes }),
      'has_linked_records',
    );
  });
});
