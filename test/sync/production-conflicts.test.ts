import { describe, expect, it } from 'vitest';

import { createStartedJob, logProduction } from '../support/builders';
import { createTestGroup } from '../support/test-group';
import { createTestPhone } from '../support/test-phone';

describe('production logged on offline phones', () => {
  it.each([
    [0, 1, 2],
    [0, 2, 1],
    [1, 0, 2],
    [1, 2, 0],
    [2, 0, 1],
    [2, 1, 0],
  ])(
    'sums 40 and 25 despite a concurrent finishJob, in sync order %i, %i, %i',
    async (...syncOrder) => {
      const { owner, addMember } = await createTestGroup();
      const operators = [await addMember('operator'), await addMember('operator')];
      const job = await createStartedJob(owner, {
        operatorIds: operators.map(({ member }) => member.id),
      });
      const phones = await Promise.all([...operators, owner].map((user) => createTestPhone(user)));

      await logProduction(phones[0], job.id, 40);
      await logProduction(phones[1], job.id, 25);
      await phones[2].submitMutation('finishJob', { id: job.id });
      for (const index of [...syncOrder, ...syncOrder]) await phones[index].runSync();

      for (const phone of phones) {
        expect(await phone.getRecord('jobs', job.id)).toMatchObject({
          producedQty: 65,
          state: 'done',
        });
      }
    },
  );
});
