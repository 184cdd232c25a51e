import { PERMISSIONS } from '@windrow/domain';
import fc from 'fast-check';

const DAY_MS = 86_400_000;

export const REQUEST_FAULTS = [
  'dropRequest',
  'dropReply',
  'duplicateRequest',
  'resendStaleRequest',
  'restartApp',
  'shrinkPage',
  'writeInFlight',
];

/** The random values that select one mutation and its input. */
const choicesArbitrary = fc.array(fc.nat(9_999), { minLength: 12, maxLength: 12 });

const requestPlanArbitrary = fc.record({
  fault: fc.constantFrom(...REQUEST_FAULTS, 'shrinkPage', 'writeInFlight'),
  pageSize: fc.integer({ min: 1, max: 5 }),
  writes: fc.array(choicesArbitrary, { minLength: 1, maxLength: 4 }),
});

/** Each step type's weight and parameters. */
const STEP_DEFINITIONS = {
  submitMutation: [240, { choices: choicesArbitrary }],
  runSync: [20, { requestPlans: fc.array(requestPlanArbitrary, { maxLength: 4 }) }],
  disconnectNetwork: [1, { stepCount: fc.integer({ min: 20, max: 400 }) }],
  setClock: [2, { offsetMs: fc.constantFrom(0, 45_000, -3_600_000, DAY_MS, -400 * DAY_MS) }],
  expireToken: [2, {}],
  changeAccess: [
    1,
    {
      role: fc.constantFrom('manager', 'operator'),
      permissions: fc.option(fc.subarray([...PERMISSIONS]), { freq: 2, nil: undefined }),
    },
  ],
  retryRejected: [1, {}],
  discardRejected: [1, {}],
};

export const STEP_TYPES = Object.keys(STEP_DEFINITIONS);

/** Returns an endless sequence of steps that depends only on the arguments. */
export function generateSteps(seed: number, phoneCount: number) {
  const stepArbitrary = fc.oneof(
    ...Object.entries(STEP_DEFINITIONS).map(([type, [weight, parameters]]) => ({
      weight,
      arbitrary: fc.record({
        type: fc.constant(type),
        phoneIndex: fc.nat(phoneCount - 1),
        ...parameters,
      }),
    })),
  );
  return fc.sample(fc.infiniteStream(stepArbitrary), { seed, numRuns: 1, unbiased: true })[0];
}
