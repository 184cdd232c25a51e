import { MUTATIONS } from '@windrow/domain';
import { beforeAll, describe, expect, it } from 'vitest';

import { CALLER_NAMES, createAccessFixture } from './access-fixture';
import { MUTATION_CASES } from './mutation-cases';

const REJECTIONS = {
  manager: 'permission_denied',
  operator: 'permission_denied',
  removed: 'not_a_member',
  outsider: 'not_a_member',
};

let fixture;
beforeAll(async () => {
  fixture = await createAccessFixture();
});

/** Runs a scenario in which `caller` submits the mutation `testedName` and the owner all others. */
async function getOutcome(caller, testedName, runScenario) {
  const { owner, operator } = fixture;
  let outcome;
  async function submitTestedMutation(input) {
    const url = `${owner.groupPath}/mutations/${testedName}`;
    const { status, data } = await caller.sendRequest('POST', url, input);
    outcome = status === 200 ? 'applied' : data.code;
  }
  const submitMutation = (name, input) =>
    name === testedName ? submitTestedMutation(input) : owner.submitMutation(name, input);

  await runScenario({ owner, operator, submitMutation, submitTestedMutation });
  return outcome;
}

describe('mutation access', () => {
  it('has a case for every mutation', () => {
    expect(Object.keys(MUTATION_CASES).sort()).toEqual(Object.keys(MUTATIONS).sort());
  });

  it.each(Object.entries(MUTATION_CASES))('%s', async (name, [roles, runScenario]) => {
    const outcomes = {};

    for (const callerName of CALLER_NAMES) {
      outcomes[callerName] = await getOutcome(fixture[callerName], name, runScenario);
    }

    expect(outcomes).toEqual({
      ...REJECTIONS,
      ...Object.fromEntries(roles.map((role) => [role, 'applied'])),
    });
  });
});
