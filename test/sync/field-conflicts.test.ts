import { describe, expect, it } from 'vitest';

import { createFarmer } from '../support/builders';
import { createTestGroup } from '../support/test-group';
import { createTestPhone, syncPhones } from '../support/test-phone';

const DAY_MS = 86_400_000;

async function createPhonesWithFarmer() {
  const { owner, addMember } = await createTestGroup();
  const { id } = await createFarmer(owner);
  const users = [owner, await addMember('manager')];
  return { id, phones: await Promise.all(users.map((user) => createTestPhone(user))) };
}

async function renameFarmerInPast(phone, id, name, ageMs) {
  phone.device.clockOffsetMs -= ageMs;
  await phone.submitMutation('updateFarmer', { id, name });
  phone.device.clockOffsetMs += ageMs;
}

describe('a farmer edited on two offline phones', () => {
  it('keeps edits of different fields', async () => {
    const { id, phones } = await createPhonesWithFarmer();

    await phones[0].submitMutation('updateFarmer', { id, phone: '05321112233' });
    await phones[1].submitMutation('updateFarmer', { id, notes: 'East gate' });
    await syncPhones(...phones);

    for (const phone of phones) {
      expect(await phone.getRecord('farmers', id)).toMatchObject({
        phone: '05321112233',
        notes: 'East gate',
      });
    }
  });

  describe.each([
    ['correct clocks', 0, 0],
    ['the earlier phone a day ahead', DAY_MS, 0],
    ['the later phone a day behind', 0, -DAY_MS],
  ])('with %s', (_title, earlierOffsetMs, laterOffsetMs) => {
    it.each(['first', 'last'])('keeps the later name when it syncs %s', async (order) => {
      const { id, phones } = await createPhonesWithFarmer();
      phones[0].device.clockOffsetMs = earlierOffsetMs;
      phones[1].device.clockOffsetMs = laterOffsetMs;

      await renameFarmerInPast(phones[0], id, 'Earlier', 600_000);
      await renameFarmerInPast(phones[1], id, 'Later', 300_000);
      await syncPhones(...(order === 'last' ? phones : phones.toReversed()));

      for (const phone of phones) {
        expect(await phone.getRecord('farmers', id)).toMatchObject({ name: 'Later' });
      }
    });
  });
});
