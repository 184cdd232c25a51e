import { simulateCrew } from '../../dev/demo/crew-simulation';
import { ensureDemoGroup } from '../../dev/demo/seed-demo-group';
import { createTestHttpClient } from '../support/http-client';

/** Seeds the demo group and moves its crew until the teardown. */
export default async function startDemo() {
  await ensureDemoGroup(createTestHttpClient(), process.env.TEST_DATABASE_URL);
  const controller = new AbortController();
  const simulation = simulateCrew(createTestHttpClient(), controller.signal);
  return async () => {
    controller.abort();
    await simulation;
  };
}
