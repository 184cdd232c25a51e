import { describe, expect, it } from 'vitest';

import {
  buildErrorResponse,
  collectConcurrentStatuses,
  sendPublicRequest,
} from '@/test/support/api-requests';
import { expireAttemptLimit } from '@/test/support/server-state';
import { buildCredentials, createTestUser } from '@/test/support/test-group';

const INVALID_TOKEN = buildErrorResponse(401, 'invalid_token');

const signUp = (credentials) => sendPublicRequest('POST', '/auth/signup', credentials);
const signIn = (credentials) => sendPublicRequest('POST', '/auth/signin', credentials);
const guessPassword = ({ email }) => signIn({ email, password: 'incorrect' });
const signOut = ({ refreshToken }) => sendPublicRequest('POST', '/auth/signout', { refreshToken });
const refreshTokens = ({ refreshToken }) =>
  sendPublicRequest('POST', '/auth/refresh', { refreshToken });

describe('POST /auth/signup', () => {
  it('creates a user without a group', async () => {
    const user = await createTestUser();

    expect(await user.requestBody('GET', '/me')).toEqual({
      user: { id: expect.any(String), email: user.credentials.email },
      member: null,
      group: null,
    });
  });

  it('rejects a registered email in any letter case', async () => {
    const { credentials } = await createTestUser();

    const response = await signUp({ ...credentials, email: credentials.email.toUpperCase() });

    expect(response).toMatchObject(buildErrorResponse(422, 'already_exists'));
  });

  it.each([
    [7, 422],
    [8, 201],
    [200, 201],
    [201, 422],
  ])('answers a password of %i characters with %i', async (length, status) => {
    expect(await signUp({ ...buildCredentials(), password: 'x'.repeat(length) })).toMatchObject({
      status,
    });
  });
});

describe('POST /auth/signin', () => {
  it('accepts the password in another Unicode form', async () => {
    const credentials = { ...buildCredentials(), password: 'çağrı-şifre' };
    await signUp(credentials);

    const { data } = await signIn({
      ...credentials,
      password: credentials.password.normalize('NFD'),
    });

    expect(data).toEqual({ accessToken: expect.any(String), refreshToken: expect.any(String) });
  });

  it('answers a wrong password and an unknown email alike', async () => {
    const { credentials } = await createTestUser();

    const response = await guessPassword(credentials);

    expect(response).toMatchObject(buildErrorResponse(401, 'invalid_credentials'));
    expect((await signIn(buildCredentials())).data).toEqual(response.data);
  });

  it('allows 10 concurrent failures, not counting a success', async () => {
    const { credentials } = await createTestUser();
    await signIn(credentials);

    const statuses = await collectConcurrentStatuses(12, () => guessPassword(credentials));

    expect(statuses).toEqual([...Array(10).fill(401), 429, 429]);
  });

  it('refuses the correct password after 10 failures until the window expires', async () => {
    const { credentials } = await createTestUser();
    await collectConcurrentStatuses(10, () => guessPassword(credentials));
    expect(await signIn(credentials)).toMatchObject(buildErrorResponse(429, 'too_many_requests'));

    await expireAttemptLimit(`password:${credentials.email}`);

    expect(await signIn(credentials)).toMatchObject({ status: 200 });
  });
});

describe('POST /auth/refresh', () => {
  it.each([0, 1])('accepts a token twice, and then the successor from reply %i', async (index) => {
    const { tokens } = await createTestUser();

    const responses = await Promise.all([refreshTokens(tokens), refreshTokens(tokens)]);

    expect(responses[index].data.refreshToken).not.toBe(tokens.refreshToken);
    expect(await refreshTokens(responses[index].data)).toMatchObject({ status: 200 });
  });

  it('revokes the chain when a token is reused after its successor', async () => {
    const { tokens } = await createTestUser();
    const { data: secondTokens } = await refreshTokens(tokens);
    const { data: thirdTokens } = await refreshTokens(secondTokens);

    expect(await refreshTokens(tokens)).toMatchObject(INVALID_TOKEN);
    expect(await refreshTokens(thirdTokens)).toMatchObject(INVALID_TOKEN);
  });

  it('rejects an unknown token', async () => {
    expect(await refreshTokens({ refreshToken: 'unknown' })).toMatchObject(INVALID_TOKEN);
  });
});

describe('POST /auth/signout', () => {
  it('revokes both tokens of the session', async () => {
    const user = await createTestUser();

    await signOut(user.tokens);

    expect(await user.sendRequest('GET', '/me')).toMatchObject(INVALID_TOKEN);
    expect(await refreshTokens(user.tokens)).toMatchObject(INVALID_TOKEN);
  });

  it("keeps the user's other sessions", async () => {
    const { credentials, tokens } = await createTestUser();

    await signOut((await signIn(credentials)).data);

    expect(await refreshTokens(tokens)).toMatchObject({ status: 200 });
  });
});
