import { beforeEach, describe, expect, it } from 'vitest';

import {
  buildErrorResponse,
  collectConcurrentStatuses,
  getSignInStatus,
  sendPublicRequest,
} from '@/test/support/api-requests';
import { startSmtpMock } from '@/test/support/smtp-mock';
import { listMail, waitForResetCode } from '@/test/support/server-gateways';
import { queryServerDatabase, startProductionServer } from '@/test/support/server-state';
import { buildCredentials, createTestGroup, createTestUser } from '@/test/support/test-group';
import { connectSocket } from '@/test/support/test-socket';

const NEW_PASSWORD = 'new password 1';
const INVALID_CODE = { status: 422, data: { fieldErrors: { code: 'invalid_value' } } };

let user, email;
beforeEach(async () => {
  user = (await createTestGroup()).owner;
  email = user.credentials.email;
});

const changePassword = (currentPassword = user.credentials.password) =>
  user.sendRequest('PUT', '/me/password', { currentPassword, password: NEW_PASSWORD });
const requestReset = (overrides = {}, config = {}) =>
  sendPublicRequest('POST', '/auth/password-reset', { email, ...overrides }, config);
const confirmReset = (code, overrides = {}) =>
  sendPublicRequest('POST', '/auth/password-reset/confirm', {
    email,
    code,
    password: NEW_PASSWORD,
    ...overrides,
  });

async function requestResetCode(mailIndex = 0) {
  await requestReset();
  return waitForResetCode(email, mailIndex);
}

async function expectPasswordReplaced() {
  expect(await getSignInStatus(user.credentials)).toBe(401);
  expect(await getSignInStatus({ email, password: NEW_PASSWORD })).toBe(200);
}

async function startServerWithSmtp(mockOptions) {
  const { url, messages } = await startSmtpMock(mockOptions);
  const baseURL = await startProductionServer({ SMTP_URL: url, MAIL_FROM: 'windrow@example.test' });
  return { baseURL, messages };
}

describe('PUT /me/password', () => {
  it('replaces the password', async () => {
    await changePassword();

    await expectPasswordReplaced();
  });

  it('ends the other sessions and their sockets', async () => {
    const { data: tokens } = await sendPublicRequest('POST', '/auth/signin', user.credentials);
    const socket = await connectSocket(tokens);

    await changePassword();

    await expect.poll(() => socket.connected).toBe(false);
    await expect(connectSocket(tokens)).rejects.toThrow('invalid_token');
    expect(await user.sendRequest('GET', '/me')).toMatchObject({ status: 200 });
  });

  it('limits guesses of currentPassword', async () => {
    const statuses = await collectConcurrentStatuses(11, () => changePassword('incorrect'));

    expect(statuses).toEqual([...Array(10).fill(401), 429]);
  });

  it('revokes a pending reset code', async () => {
    const code = await requestResetCode();

    await changePassword();

    expect(await confirmReset(code)).toMatchObject(INVALID_CODE);
  });
});

describe('POST /auth/password-reset', () => {
  it('answers and limits known and unknown addresses alike', async () => {
    const unknownEmail = buildCredentials().email;

    for (const address of [unknownEmail, email]) {
      const statuses = await collectConcurrentStatuses(11, () => requestReset({ email: address }));
      expect(statuses).toEqual([...Array(10).fill(204), 429]);
    }

    await expect.poll(() => listMail(email)).toHaveLength(10);
    expect(await listMail(unknownEmail)).toEqual([]);
  });

  it.each([
    [undefined, 'de', 'password reset'],
    [undefined, 'tr-TR', 'şifre sıfırlama'],
    ['tr', 'en', 'şifre sıfırlama'],
  ])('with language %s and Accept-Language %s, mails "%s"', async (language, header, subject) => {
    await requestReset({ language }, { headers: { 'Accept-Language': header } });

    await expect.poll(async () => (await listMail(email))[0]?.subject).toContain(subject);
  });

  it('mails a valid code through SMTP_URL', async () => {
    const { baseURL, messages } = await startServerWithSmtp();

    await requestReset({}, { baseURL });

    await expect.poll(() => messages).toEqual([expect.stringContaining(`To: ${email}`)]);
    expect(await confirmReset(messages[0].match(/^\d{8}$/m)[0])).toMatchObject({ status: 204 });
  });

  it('does not reveal a failed delivery', async () => {
    const { baseURL } = await startServerWithSmtp({ rejectsRecipients: true });

    expect(await requestReset({}, { baseURL })).toMatchObject({ status: 204 });
  });

  it('is invalid_state without SMTP_URL', async () => {
    const response = await requestReset({}, { baseURL: await startProductionServer() });

    expect(response).toMatchObject(buildErrorResponse(422, 'invalid_state'));
  });
});

describe('POST /auth/password-reset/confirm', () => {
  it('replaces the password, given a code with spaces and an email in upper case', async () => {
    const code = await requestResetCode();

    await confirmReset(` ${code.slice(0, 4)} ${code.slice(4)}`, { email: email.toUpperCase() });

    await expectPasswordReplaced();
  });

  it('ends every session', async () => {
    await confirmReset(await requestResetCode());

    expect(await user.sendRequest('GET', '/me')).toMatchObject({ status: 401 });
  });

  it('accepts a code once', async () => {
    const code = await requestResetCode();

    expect(await collectConcurrentStatuses(2, () => confirmReset(code))).toEqual([204, 422]);
  });

  it('rejects a superseded code', async () => {
    const firstCode = await requestResetCode();
    await requestResetCode(1);

    expect(await confirmReset(firstCode)).toMatchObject(INVALID_CODE);
  });

  it("rejects another account's code", async () => {
    const { credentials } = await createTestUser();

    expect(await confirmReset(await requestResetCode(), credentials)).toMatchObject(INVALID_CODE);
  });

  it('rejects a code after 30 minutes', async () => {
    const code = await requestResetCode();
    await queryServerDatabase(
      `UPDATE password_resets SET expires_at = expires_at - interval '30 minutes' WHERE user_id = $1`,
      [user.member.userId],
    );

    expect(await confirmReset(code)).toMatchObject(INVALID_CODE);
  });

  it('refuses the correct code after 10 incorrect ones', async () => {
    const code = await requestResetCode();
    const incorrectCode = `${(Number(code[0]) + 1) % 10}${code.slice(1)}`;
    await collectConcurrentStatuses(10, () => confirmReset(incorrectCode));

    expect(await confirmReset(code)).toMatchObject(buildErrorResponse(429, 'too_many_requests'));
  });

  it('clears the failed sign-in count', async () => {
    await collectConcurrentStatuses(10, () => getSignInStatus({ email, password: 'incorrect' }));

    await confirmReset(await requestResetCode());

    await expectPasswordReplaced();
  });
});
