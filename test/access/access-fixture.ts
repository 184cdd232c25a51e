import { removeMember } from '../support/api-requests';
import { createTestGroup } from '../support/test-group';

/** The owner is last, because a request of theirs can end the access of the others. */
export const CALLER_NAMES = ['outsider', 'removed', 'operator', 'manager', 'owner'];

/** The removed member was a manager, and the outsider owns another group. */
export async function createAccessFixture() {
  const [{ owner, addMember }, { owner: outsider }] = await Promise.all([
    createTestGroup(),
    createTestGroup(),
  ]);
  const [manager, operator, removed] = await Promise.all([
    addMember('manager'),
    addMember('operator'),
    addMember('manager'),
  ]);
  await removeMember(removed, owner);
  return { owner, manager, operator, removed, outsider, addMember };
}
