import { describe, expect, it } from 'vitest';

import {
  collectConcurrentStatuses,
  getSignInStatus,
  sendPublicRequest,
} from '@/test/support/api-requests';
import { createTestGroup, createTestUser } from '@/test/support/test-group';

function submitDeletionForm(fields, language = 'en') {
  return sendPublicRequest(
    'POST',
    `/account-deletion?lang=${language}`,
    new URLSearchParams(fields),
  );
}

function buildPageResponse(status, text) {
  return {
    status,
    headers: { 'content-type': 'text/html; charset=utf-8' },
    data: expect.stringContaining(text),
  };
}

describe('public pages', () => {
  it.each([
    ['/privacy', 'de', 'Privacy'],
    ['/privacy', 'tr-TR,tr;q=0.9', 'Gizlilik'],
    ['/account-deletion?lang=en', 'tr', 'Delete your account'],
    ['/account-deletion?lang=tr', 'en', 'Hesabınızı silin'],
  ])('serves %s with Accept-Language %s as "%s"', async (url, language, title) => {
    const config = { headers: { 'Accept-Language': language } };

    expect(await sendPublicRequest('GET', url, undefined, config)).toMatchObject(
      buildPageResponse(200, `<h1>${title}</h1>`),
    );
  });
});

describe('POST /account-deletion', () => {
  it('deletes the account and anonymizes the member', async () => {
    const { owner, addMember } = await createTestGroup();
    const { credentials, member } = await addMember('operator');

    const response = await submitDeletionForm(credentials, 'tr');

    expect(response).toMatchObject(buildPageResponse(200, 'Hesabınız silindi'));
    expect(await getSignInStatus(credentials)).toBe(401);
    expect(await owner.getRecord('members', member.id)).toMatchObject({ displayName: null });
  });

  it('keeps the account when the password is incorrect', async () => {
    const { credentials } = await createTestUser();

    const response = await submitDeletionForm({ ...credentials, password: 'incorrect' });

    expect(response).toMatchObject(buildPageResponse(401, 'password is wrong'));
    expect(await getSignInStatus(credentials)).toBe(200);
  });

  it('shares the guess limit with sign-in', async () => {
    const { credentials } = await createTestUser();
    await collectConcurrentStatuses(10, () => getSignInStatus({ ...credentials, password: 'x' }));

    expect(await submitDeletionForm(credentials)).toMatchObject(
      buildPageResponse(429, 'Too many tries'),
    );
  });

  it('tells an owner with other members to transfer the group', async () => {
    const { owner, addMember } = await createTestGroup();
    await addMember('operator');

    expect(await submitDeletionForm(owner.credentials)).toMatchObject(
      buildPageResponse(422, 'nothing was deleted'),
    );
  });

  it('keeps an invalid email in the form as text', async () => {
    expect(await submitDeletionForm({ email: '"><b>', password: 'x' })).toMatchObject(
      buildPageResponse(422, 'value="&#34;&#62;&#60;b&#62;"'),
    );
  });
});
