import { expect } from 'vitest';

import { createTestHttpClient } from '../support/http-client';
import { queryServerDatabase } from '../support/server-state';
import { interceptSync } from '../support/sync-interception';
import { TestDevice } from '../support/test-device';
import { createTestGroup } from '../support/test-group';
import { createTestPhone, syncPhones } from '../support/test-phone';
import { ValueSequence } from './input-source';
import {
  assertMutationsSettled,
  assertNoLeakedPrices,
  assertPhoneMatchesServer,
} from './phone-invariants';
import { assertServerInvariants } from './server-invariants';
import { SimulatedPhone } from './simulated-phone';
import { createStatistics, incrementCount } from './statistics';
import { generateSteps } from './step-arbitraries';

const MEMBER_ROLES = ['manager', 'manager', 'operator', 'operator'];
const INITIAL_ENTITY_NAMES = [
  'Product',
  'Season',
  'Farmer',
  'Parcel',
  'Job',
  'Warehouse',
  'Stack',
  'Customer',
];

async function createScenario(apiUrl?: string) {
  const { owner, addMember } = await createTestGroup({}, createTestHttpClient(apiUrl));
  const users = [owner];
  for (const role of MEMBER_ROLES) users.push(await addMember(role));
  const scenario = {
    owner,
    memberIds: users.map(({ member }) => member.id),
    simulatedPhones: [],
    sequence: new ValueSequence(),
    statistics: createStatistics(),
    stepIndex: 0,
    queuedCount: 0,
  };
  for (const user of users) {
    const phone = await createTestPhone(user, new TestDevice(apiUrl));
    scenario.simulatedPhones.push(new SimulatedPhone(scenario, user, phone));
    // A session keeps the id generator that it was opened with.
    await phone.restartApp();
  }
  return scenario;
}

async function createInitialRecords({ simulatedPhones: [ownerPhone] }) {
  for (const entityName of INITIAL_ENTITY_NAMES) {
    await ownerPhone.submitMutation({ name: `create${entityName}`, choices: [0] });
  }
}

async function runSteps(scenario, seed: number, mutationCount: number) {
  const { simulatedPhones, statistics } = scenario;
  for (const step of generateSteps(seed, simulatedPhones.length)) {
    if (scenario.queuedCount >= mutationCount) return;
    await simulatedPhones[step.phoneIndex][step.type](step);
    incrementCount(statistics.eventCounts, step.type);
    scenario.stepIndex += 1;
  }
}

async function settlePhones({ simulatedPhones }) {
  const phones = simulatedPhones.map(({ phone }) => phone);
  for (const phone of phones) {
    phone.device.network.setConnected(true);
    interceptSync(phone);
  }
  await syncPhones(...phones);
}

async function assertInvariants({ owner, simulatedPhones, statistics }) {
  const results = await queryServerDatabase(
    'SELECT id, error FROM mutation_results WHERE group_id = $1',
    [owner.member.groupId],
  );
  const errorByMutationId = new Map(results.map(({ id, error }) => [id, error]));
  const appliedMutations = simulatedPhones
    .flatMap(({ queuedMutations }) => [...queuedMutations.values()])
    .filter(({ id }) => errorByMutationId.get(id) === null);
  for (const { name } of appliedMutations) incrementCount(statistics.appliedCounts, name);
  for (const { error } of results) if (error) incrementCount(statistics.rejectedCounts, error.code);

  for (const simulatedPhone of simulatedPhones) {
    await assertMutationsSettled(simulatedPhone, errorByMutationId);
    await assertPhoneMatchesServer(simulatedPhone);
    await assertNoLeakedPrices(simulatedPhone);
  }
  await assertServerInvariants(owner, appliedMutations);
  expect(statistics.rejectedCounts).not.toHaveProperty('internal_error');
}

/** Runs five phones in a new group until they have queued `mutationCount` mutations. */
export async function runScenario(seed: number, mutationCount: number, apiUrl?: string) {
  try {
    const scenario = await createScenario(apiUrl);
    await createInitialRecords(scenario);
    await settlePhones(scenario);
    await runSteps(scenario, seed, mutationCount);
    await settlePhones(scenario);
    await assertInvariants(scenario);
    return scenario.statistics;
  } catch (error) {
    const command = `SOAK_SEED=${seed} SOAK_COUNT=${mutationCount} npm run test:soak`;
    throw new Error(`scenario with seed ${seed} failed; rerun it with ${command}`, {
      cause: error,
    });
  }
}
