import { describe, expect, it } from 'vitest';

import { createStartedJob, logProduction } from '../support/builders';
import { createOperatorPhone } from '../support/phone-fixtures';
import { createTestGroup } from '../support/test-group';
import { createTestPhone, syncPhones } from '../support/test-phone';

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
      await syncPhones(...syncOrder.map((index) => phones[index]));

      for (const phone of phones) {
        expect(await phone.getRecord('jobs', job.id)).toMatchObject({
          producedQty: 65,
          state: 'done',
        });
      }
    },
  );

  it.each([
    ['finishJob', {}],
    ['cancelJob', {}],
    ['updateJob', { operatorIds: [] }],
  ])('replaces a mistyped 400 with 40 despite a concurrent %s', async (name, fields) => {
    const { owner, phone, job } = await createOperatorPhone();
    const mistypedLog = await logProduction(phone, job.id, 400);
    await phone.runSync();

    await phone.submitMutation('voidProductionLog', { id: mistypedLog.id });
    await logProduction(phone, job.id, 40);
    await owner.submitMutation(name, { id: job.id, ...fields });
    await phone.runSync();

    for (const reader of [owner, phone]) {
      expect(await reader.getRecord('jobs', job.id)).toMatchObject({ producedQty: 40 });
    }
  });
});
