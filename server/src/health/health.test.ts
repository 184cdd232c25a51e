import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { describe, expect, it } from 'vitest';

import { buildErrorResponse, sendPublicRequest } from '@/test/support/api-requests';
import { registerCleanup } from '@/test/support/cleanup';
import { startAdditionalServer } from '@/test/support/server-state';
import { buildCredentials } from '@/test/support/test-group';

/** Forwards connections to the test database, so that a test can cut one server off from it. */
async function startDatabaseProxy() {
  const url = new URL(process.env.TEST_DATABASE_URL);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let isAvailable = true;
  const proxy = createServer((socket) => {
    if (!isAvailable) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  registerCleanup(() => proxy.close());
  url.host = `127.0.0.1:${proxy.address().port}`;

  function setAvailable(value) {
    isAvailable = value;
    for (const socket of sockets) socket.destroy();
  }
  return { databaseUrl: url.href, setAvailable };
}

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
