import { MUTATIONS } from '@windrow/domain';
import { describe, expect, it } from 'vitest';

import { INPUT_BUILDERS } from './mutation-inputs';
import { runScenario } from './run-scenario';
import { addStatistics, createStatistics, sumCounts } from './statistics';
import { REQUEST_FAULTS, STEP_TYPES } from './step-arbitraries';

const SEEDS = [1, 2];
const MUTATIONS_PER_SCENARIO = 700;
const MIN_APPLIED_RATIO = 0.7;

const listKeys = (object) => Object.keys(object).sort();

describe('five phones on a faulty network', () => {
  it('have an input builder for every mutation', () => {
    expect(listKeys(INPUT_BUILDERS)).toEqual(listKeys(MUTATIONS));
  });

  it('converge after every kind of mutation and fault', { timeout: 300_000 }, async () => {
    const totals = createStatistics();

    for (const seed of SEEDS) {
      addStatistics(totals, await runScenario(seed, MUTATIONS_PER_SCENARIO));
    }

    const { queuedCounts, appliedCounts, rejectedCounts, eventCounts } = totals;
    expect(listKeys(appliedCounts)).toEqual(listKeys(MUTATIONS));
    expect(listKeys(eventCounts)).toEqual([...STEP_TYPES, ...REQUEST_FAULTS].sort());
    expect(sumCounts(appliedCounts) / sumCounts(queuedCounts)).toBeGreaterThan(MIN_APPLIED_RATIO);
    expect(sumCounts(rejectedCounts)).toBeGreaterThan(0);
  });
});
