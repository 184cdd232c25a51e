import { describe, expect, it } from 'vitest';

import { sendPublicRequest } from '@/test/support/api-requests';

describe('createServer', () => {
  it('serves openapi.json with the routes and their request schemas', async () => {
    const { paths } = (await sendPublicRequest('GET', '/openapi.json')).data;

    expect(Object.keys(paths)).toEqual(
      expect.arrayContaining(['/auth/refresh', '/me', '/groups/join', '/sync', '/health']),
    );
    expect(paths['/auth/signup'].post.requestBody.content['application/json'].schema).toMatchObject(
      { required: ['email', 'password'] },
    );
  });

  it('documents a bearer token for private routes only', async () => {
    const { paths, security } = (await sendPublicRequest('GET', '/openapi.json')).data;

    expect(paths['/auth/signin'].post.security ?? security ?? []).toEqual([]);
    expect(paths['/sync'].post.security ?? security).toEqual([{ bearer: [] }]);
  });

  it.each(['/health', '/me'])('forbids caching of %s', async (url) => {
    const { headers } = await sendPublicRequest('GET', url);

    expect(headers['cache-control']).toBe('no-store');
  });
});
