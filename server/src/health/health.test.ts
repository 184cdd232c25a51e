import { describe, expect, it } from 'vitest';

import { buildErrorResponse, sendPublicRequest } from '@/test/support/api-requests';
import { startDatabaseProxy } from '@/test/support/database-proxy';
import { startAdditionalServer } from '@/test/support/server-state';
import { buildCredentials } from '@/test/support/test-group';

describe('/health', () => {
  it.each(['GET', 'HEAD'])('answers %s without a token', async (method) => {
    expect(await sendPublicRequest(method, '/health')).toMatchObject({ status: 200 });
  });

  it('is 503 during a database outage and 200 after it', async () => {
    const { databaseUrl, setAvailable } = await startDatabaseProxy();
    const config = { baseURL: await startAdditionalServer({ DATABASE_URL: databaseUrl }) };
    const getHealthStatus = async () =>
      (await sendPublicRequest('GET', '/health', undefined, config)).status;

    setAvailable(false);
    expect(await getHealthStatus()).toBe(503);
    expect(
      await sendPublicRequest('POST', '/auth/signin', buildCredentials(), config),
    ).toMatchObject(buildErrorResponse(500, 'internal_error'));

    setAvailable(true);
    await expect.poll(getHealthStatus).toBe(200);
  });
});
