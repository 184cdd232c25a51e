// `npm run test:soak`. SOAK_COUNT is the number of mutations, and SOAK_SEED the first seed.
import { randomInt } from 'node:crypto';
import { afterAll, it } from 'vitest';

import { runCleanups } from '../support/cleanup';
import { runScenario } from './run-scenario';
import { addStatistics, createStatistics, formatStatistics, sumCounts } from './statistics';

const MUTATIONS_PER_SCENARIO = 1_000;
/** Keeps the phones' process, the server and PostgreSQL busy at the same time. */
const CONCURRENT_SCENARIO_COUNT = 5;

function readIntegerSetting(name: string, defaultValue: number) {
  const value = Number(process.env[name] || defaultValue);
  if (Number.isSafeInteger(value) && value > 0) return value;
  throw new Error(`${name} must be a positive integer, received "${process.env[name]}"`);
}

const firstSeed = readIntegerSetting('SOAK_SEED', randomInt(1, 1e9));
const totalCount = readIntegerSetting('SOAK_COUNT', 100_000);
const totals = createStatistics();

async function runReportedScenario({ seed, mutationCount }) {
  const statistics = await runScenario(seed, mutationCount);
  addStatistics(totals, statistics);
  const progress = `${sumCounts(totals.queuedCounts)}/${totalCount}`;
  console.log(`[${progress}] seed ${seed}: ${formatStatistics(statistics)}`);
}

afterAll(() => console.log(`Total from seed ${firstSeed}: ${formatStatistics(totals)}`, totals));

it(`keeps every invariant over ${totalCount} mutations`, { timeout: 0 }, async () => {
  const scenarios = Array.from(
    { length: Math.ceil(totalCount / MUTATIONS_PER_SCENARIO) },
    (_, index) => ({
      seed: firstSeed + index,
      mutationCount: Math.min(MUTATIONS_PER_SCENARIO, totalCount - index * MUTATIONS_PER_SCENARIO),
    }),
  );
  console.log(`Running ${scenarios.length} scenarios from seed ${firstSeed}`);

  while (scenarios.length > 0) {
    const batch = scenarios.splice(0, CONCURRENT_SCENARIO_COUNT);
    const outcomes = await Promise.allSettled(batch.map(runReportedScenario));
    await runCleanups();
    const failure = outcomes.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
  }
});
