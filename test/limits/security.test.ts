import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import {
  collectConcurrentStatuses,
  sendPublicRequest,
  sharePosition,
  syncMutation,
} from '../support/api-requests';
import { startDatabaseProxy } from '../support/database-proxy';
import { createTestHttpClient } from '../support/http-client';
import {
  startAdditionalServer,
  startProductionServer,
  startTemporaryServer,
} from '../support/server-state';
import { createTestGroup, createTestUser } from '../support/test-group';
import { connectSocket } from '../support/test-socket';

const FIX = { lat: 38.1357924, lng: 32.2468013 };

describe('two server processes', () => {
  it('share the limit of 10 guesses of a password, a reset code and an invite code', async () => {
    const apiUrls = [process.env.TEST_API_URL, await startAdditionalServer()];
    const {
      credentials: { email, password },
      tokens,
    } = await createTestUser();
    const headers = { Authorization: `Bearer ${tokens.accessToken}` };
    const guessByPath = {
      '/auth/signin': { email, password: 'incorrect' },
      '/auth/password-reset/confirm': { email, password, code: '00000000' },
      '/groups/join': { inviteCode: '000000', displayName: 'Ece' },
    };

    for (const [path, guess] of Object.entries(guessByPath)) {
      const statuses = await Promise.all(
        apiUrls.map((baseURL) =>
          collectConcurrentStatuses(7, () =>
            sendPublicRequest('POST', path, guess, { baseURL, headers }),
          ),
        ),
      );

      expect(
        statuses.flat().filter((status) => status !== 429),
        path,
      ).toHaveLength(10);
    }
  });
});

describe('the server', () => {
  it('logs no token, password or coordinate, even for failed requests', async () => {
    const { databaseUrl, setAvailable } = await startDatabaseProxy();
    const { apiUrl: baseURL, child } = await startTemporaryServer({
      DATABASE_URL: databaseUrl,
      LOG_LEVEL: 'trace',
    });
    let log = '';
    child.stdout.on('data', (chunk) => (log += chunk));
    const { owner } = await createTestGroup({}, createTestHttpClient(baseURL));
    const { credentials, tokens } = owner;
    const passwords = { currentPassword: credentials.password, password: randomUUID() };

    await connectSocket(tokens, baseURL);
    await sharePosition(owner, FIX);
    await syncMutation(owner, 'raisePanic', { id: randomUUID(), ...FIX });
    await owner.requestBody('PUT', '/me/password', passwords);
    await owner.sendRequest('GET', `/unknown?${new URLSearchParams({ ...FIX, ...tokens })}`);
    await sendPublicRequest(
      'POST',
      '/auth/signin',
      Buffer.from(`${JSON.stringify(credentials)}}`),
      {
        baseURL,
        headers: { 'Content-Type': 'application/json' },
      },
    );
    setAvailable(false);
    await owner.sendRequest('POST', '/auth/signup', credentials);
    await owner.sendRequest('POST', '/auth/refresh', { refreshToken: tokens.refreshToken });

    await expect.poll(() => log).toContain('"path":"/auth/refresh"');
    for (const secret of [...Object.values({ ...passwords, ...tokens, ...FIX }), '$argon2']) {
      expect(log).not.toContain(String(secret));
    }
  });

  it('does not start with a JWT_SECRET of 32 equal characters', async () => {
    await expect(startProductionServer({ JWT_SECRET: 'a'.repeat(32) })).rejects.toThrow(
      'exited with code 1',
    );
  });
});
