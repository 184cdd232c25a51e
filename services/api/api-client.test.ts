import { describe, expect, it, vi } from 'vitest';

import { ApiClient } from './api-client';

const EXPIRED_TOKENS = { accessToken: 'expired', refreshToken: 'refresh-1' };
const FRESH_TOKENS = { accessToken: 'fresh', refreshToken: 'refresh-2' };
const REFUSAL = { status: 401, data: { code: 'invalid_token', message: 'refused' } };
const REQUEST = { url: '/me' };

function createClient(refreshResponse = { status: 200, data: FRESH_TOKENS }) {
  let tokens = EXPIRED_TOKENS;
  const handleRefresh = vi.fn(async () => refreshResponse);
  const request = vi.fn(async ({ url, headers }) => {
    if (url === '/auth/refresh') return handleRefresh();
    return headers.Authorization === 'Bearer expired' ? REFUSAL : { status: 200, data: headers };
  });
  const onSessionRevoked = vi.fn();
  const tokenStorage = {
    loadTokens: async () => tokens,
    saveTokens: async (newTokens) => void (tokens = newTokens),
    clearTokens: async () => void (tokens = null),
  };
  const api = new ApiClient({ request }, tokenStorage, onSessionRevoked);
  return { api, request, handleRefresh, onSessionRevoked };
}

describe('ApiClient', () => {
  it('shares one refresh between concurrent requests', async () => {
    const { api, handleRefresh } = createClient();

    const bodies = await Promise.all([1, 2, 3].map(() => api.sendRequest(REQUEST)));

    expect(handleRefresh).toHaveBeenCalledOnce();
    expect(bodies).toEqual(Array(3).fill({ Authorization: 'Bearer fresh' }));
    expect(await api.loadTokens()).toEqual(FRESH_TOKENS);
  });

  it('sets a timeout of 10 s', async () => {
    const { api, request } = createClient();

    await api.sendPublicRequest(REQUEST);

    expect(request).toHaveBeenCalledWith(expect.objectContaining({ timeout: 10_000 }));
  });

  it('reports a revoked session when the API refuses the refresh', async () => {
    const { api, onSessionRevoked } = createClient(REFUSAL);

    await expect(api.sendRequest(REQUEST)).rejects.toMatchObject({ code: 'invalid_token' });

    expect(onSessionRevoked).toHaveBeenCalledOnce();
  });

  it.each([
    [503, '<html>', { code: 'internal_error' }],
    [401, '<html>', { name: 'ConnectionError' }],
    [200, { portal: 'login' }, { name: 'ConnectionError' }],
    [429, { code: 'too_many_requests' }, { code: 'too_many_requests' }],
  ])(
    'keeps the session when the refresh returns %i with %j',
    async (status, data, expectedError) => {
      const { api, onSessionRevoked } = createClient({ status, data });

      await expect(api.sendRequest(REQUEST)).rejects.toMatchObject(expectedError);

      expect(onSessionRevoked).not.toHaveBeenCalled();
      expect(await api.loadTokens()).toEqual(EXPIRED_TOKENS);
    },
  );

  it('stores no tokens when a sign-out happens during a refresh', async () => {
    const { api, handleRefresh } = createClient();
    let signOutPromise;
    handleRefresh.mockImplementation(async () => {
      signOutPromise = api.replaceTokens(null);
      return { status: 200, data: FRESH_TOKENS };
    });

    await api.sendRequest(REQUEST);
    await signOutPromise;

    expect(await api.loadTokens()).toBeNull();
  });

  it("does not repeat one user's request with the next user's token", async () => {
    const { api, request } = createClient();
    request.mockImplementationOnce(async () => {
      await api.replaceTokens({ accessToken: 'other-user', refreshToken: 'other-refresh' });
      return REFUSAL;
    });

    await expect(api.sendRequest(REQUEST)).rejects.toMatchObject({ code: 'invalid_token' });

    expect(request).toHaveBeenCalledOnce();
  });
});
