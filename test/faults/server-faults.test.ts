import { describe, expect, it } from 'vitest';

import { stopProcess } from '@/dev/child-processes';

import { sendPublicRequest } from '../support/api-requests';
import { createFarmer } from '../support/builders';
import { startDatabaseProxy } from '../support/database-proxy';
import { startAdditionalServer, startTemporaryServer } from '../support/server-state';
import { waitForSyncStatus } from '../support/sync-status';
import { createTestGroup } from '../support/test-group';
import { recordSocketEvents } from '../support/test-socket';
import {
  assertBatchAppliedOnce,
  createFaultFixture,
  FAULT_TEST_OPTIONS,
  submitBlockedBatch,
} from './fault-fixture';

describe('a batch in progress', FAULT_TEST_OPTIONS, () => {
  it('applies once after the server is killed and started again', async () => {
    const { apiUrl, child } = await startTemporaryServer({});
    const fixture = await createFaultFixture(apiUrl);
    const { releaseLock } = await submitBlockedBatch(fixture);

    await stopProcess(child, 'SIGKILL');
    await releaseLock();
    await waitForSyncStatus(fixture.phone, { failure: 'connection', pendingMutationCount: 2 });
    await startTemporaryServer({ PORT: new URL(apiUrl).port });

    await assertBatchAppliedOnce(fixture);
  });

  it('applies once after PostgreSQL drops and refuses connections', async () => {
    const { databaseUrl, setAvailable } = await startDatabaseProxy();
    const fixture = await createFaultFixture(
      await startAdditionalServer({ DATABASE_URL: databaseUrl }),
    );
    const { releaseLock } = await submitBlockedBatch(fixture);

    setAvailable(false);
    await releaseLock();
    await waitForSyncStatus(fixture.phone, { failure: 'server', pendingMutationCount: 2 });
    setAvailable(true);

    await assertBatchAppliedOnce(fixture);
  });

  it('is answered after SIGTERM, while new connections are refused', async () => {
    const { apiUrl: baseURL, child } = await startTemporaryServer({}, 'server/src/main.ts');
    const fixture = await createFaultFixture(baseURL);
    const { releaseLock } = await submitBlockedBatch(fixture);
    const getHealthErrorCode = () =>
      sendPublicRequest('GET', '/health', undefined, { baseURL }).catch(({ code }) => code);

    const exit = stopProcess(child);
    await expect.poll(getHealthErrorCode).toBe('ECONNREFUSED');
    await releaseLock();
    await exit;

    expect(await fixture.phone.listOutboxEntries('applied')).toHaveLength(2);
  });
});

describe('a server that lost its database connections', FAULT_TEST_OPTIONS, () => {
  it('signals the writes of another process again', async () => {
    const { databaseUrl, setAvailable } = await startDatabaseProxy();
    const apiUrl = await startAdditionalServer({ DATABASE_URL: databaseUrl });
    const { owner } = await createTestGroup();
    const { socket, events } = await recordSocketEvents(owner, 'group_changed', apiUrl);
    const countSignalsAfterWrite = () => createFarmer(owner).then(() => events.length);
    await expect.poll(countSignalsAfterWrite, { interval: 500 }).toBeGreaterThan(0);

    setAvailable(false);
    setAvailable(true);
    const { version } = await owner.getRecord('farmers', (await createFarmer(owner)).id);
    await expect
      .poll(() => countSignalsAfterWrite().then(() => events.at(-1).version), { interval: 500 })
      .toBeGreaterThan(version);

    expect(socket.connected).toBe(true);
  });
});
