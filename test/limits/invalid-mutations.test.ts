import { DomainError, MUTATIONS } from '@windrow/domain';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { MUTATION_CASES } from '../access/mutation-cases';
import { buildMutation, requestSync } from '../support/api-requests';
import { createOwnerPhone } from '../support/phone-fixtures';
import { createTestGroup } from '../support/test-group';
import { createCorruptionArbitrary } from './invalid-values';

const INPUTS_PER_MUTATION = 60;

/** Creates the records that the mutation `name` needs and returns its input without submitting it. */
function arrangeValidInput(owner, name: string) {
  const [, runCase] = MUTATION_CASES[name];
  return new Promise((resolve, reject) => {
    // The returned promise never settles, which ends the case before it uses the result.
    const submitTestedMutation = (input) => new Promise(() => resolve(input));
    const submitMutation = (submittedName, input) =>
      submittedName === name
        ? submitTestedMutation(input)
        : owner.submitMutation(submittedName, input);
    runCase({ owner, operator: owner, submitMutation, submitTestedMutation }).catch(reject);
  });
}

/** Sends `envelopes` followed by a valid mutation, which must apply. */
async function assertBatchUnblocked(owner, envelopes) {
  const { results } = await requestSync(owner, {
    pageSize: 1,
    mutations: [...envelopes, buildMutation('updateProfile', { displayName: 'Ece' })],
  });

  expect(envelopes.filter((_, index) => results[index].error?.code === 'internal_error')).toEqual(
    [],
  );
  expect(results.at(-1).status).toBe('applied');
}

function assertBatchProperty(itemArbitrary, itemCount: number, assertBatch) {
  const batchArbitrary = fc.array(itemArbitrary, { minLength: itemCount, maxLength: itemCount });
  return fc.assert(fc.asyncProperty(batchArbitrary, assertBatch), {
    numRuns: 1,
    endOnFailure: true,
  });
}

/** Calls `assertInputs` for each mutation, with corruptions of a valid input. */
async function assertForEveryMutation(owner, assertInputs) {
  for (const [name, { inputSchema }] of Object.entries(MUTATIONS)) {
    const validInput = await arrangeValidInput(owner, name);
    const inputArbitrary = createCorruptionArbitrary(validInput, Object.keys(inputSchema.shape));
    await assertBatchProperty(inputArbitrary, INPUTS_PER_MUTATION, (inputs) =>
      assertInputs(name, inputs),
    );
  }
}

describe('invalid input to every mutation', { timeout: 180_000 }, () => {
  it('causes no internal error on the server and blocks no later mutation', async () => {
    const { owner } = await createTestGroup();

    await assertForEveryMutation(owner, (name, inputs) =>
      assertBatchUnblocked(
        owner,
        inputs.map((input) => buildMutation(name, input)),
      ),
    );
  });

  it('fails only with a DomainError on the phone and leaves no mutation queued', async () => {
    const { owner, phone } = await createOwnerPhone();

    await assertForEveryMutation(owner, async (name, inputs) => {
      await phone.runSync();
      for (const input of inputs) {
        await phone.submitMutation(name, input).catch((error) => {
          expect(error, `${name} ${JSON.stringify(input)}`).toBeInstanceOf(DomainError);
        });
      }
    });
    await phone.runSync();

    expect(await phone.listOutboxEntries('pending')).toEqual([]);
  });
});

describe('an invalid mutation envelope', () => {
  it('causes no internal error and blocks no later mutation', async () => {
    const { owner } = await createTestGroup();
    const envelope = buildMutation('updateProfile', { displayName: 'Ece' });

    await assertBatchProperty(
      createCorruptionArbitrary(envelope, Object.keys(envelope)),
      400,
      (envelopes) =>
        assertBatchUnblocked(
          owner,
          envelopes.map((fields) => ({ ...fields, id: randomUUID() })),
        ),
    );
  });
});
