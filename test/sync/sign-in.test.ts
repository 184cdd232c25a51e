import { describe, expect, it, vi } from 'vitest';

import { sendPublicRequest } from '../support/api-requests';
import { failNextKeychainCall } from '../support/keychain-faults';
import { createOwnerPhone, createPhoneWithUnsentLog } from '../support/phone-fixtures';
import { expireAccessToken } from '../support/server-state';
import { throwTimeout } from '../support/sync-interception';

describe('an expired access token', () => {
  it('leaves the user signed in with 40 bales shown after an offline restart', async () => {
    const { phone, job } = await createPhoneWithUnsentLog();
    phone.device.network.setConnected(false);
    expireAccessToken(phone.device);

    await phone.restartApp();
    await expect(phone.runSync()).rejects.toThrow('Network Error');

    expect(phone.status).toBe('active');
    expect(await phone.getRecord('jobs', job.id)).toMatchObject({ producedQty: 40 });
  });

  it('is refreshed even after the reply of a refresh is lost', async () => {
    const { owner, phone } = await createPhoneWithUnsentLog();
    expireAccessToken(phone.device);
    phone.device.network.interceptRequest = ({ url }, sendRequest) =>
      url === '/auth/refresh' ? sendRequest().then(throwTimeout) : sendRequest();
    await expect(phone.runSync()).rejects.toThrow('timeout');

    phone.device.network.interceptRequest = (_config, sendRequest) => sendRequest();
    await phone.runSync();

    expect(await owner.listRecords('productionLogs')).toMatchObject([{ qty: 40 }]);
  });
});

describe('a revoked session', () => {
  it('signs the user out and keeps the outbox for the next sign-in', async () => {
    const { owner, operator, phone } = await createPhoneWithUnsentLog();
    const { refreshToken } = phone.device.tokens;
    await sendPublicRequest('POST', '/auth/signout', { refreshToken });

    await expect(phone.runSync()).rejects.toMatchObject({ code: 'invalid_token' });
    await expect
      .poll(phone.account.store.getState)
      .toEqual({ status: 'signed_out', reason: 'expired' });
    await phone.signIn(operator);
    await phone.runSync();

    expect(await owner.listRecords('productionLogs')).toMatchObject([{ qty: 40 }]);
  });
});

describe('a failed keychain read', () => {
  it('does not sign out during a sync', async () => {
    const { phone } = await createOwnerPhone();
    failNextKeychainCall(phone);

    await expect(phone.runSync()).rejects.toThrow('keychain is locked');
    await phone.runSync();

    expect(phone.status).toBe('active');
  });

  it('does not sign out at startup', async () => {
    const { phone } = await createOwnerPhone();
    failNextKeychainCall(phone);

    await phone.restartApp();
    expect(phone.status).toBe('unavailable');
    await phone.account.restoreState();

    expect(phone.status).toBe('active');
  });
});

describe('sign-in', () => {
  it('is not undone by a request that found no tokens meanwhile', async () => {
    const { owner, phone } = await createOwnerPhone();
    await phone.account.signOut();

    await Promise.allSettled([phone.signIn(owner), phone.account.api.sendRequest({ url: '/me' })]);
    // Transitions run in order, so this call waits for any queued sign-out.
    await phone.account.restoreState();

    expect(phone.status).toBe('active');
  });

  it('opens the database once when it is submitted twice', async () => {
    const { owner, phone } = await createOwnerPhone();
    await phone.account.signOut();
    const openConnection = vi.spyOn(phone.device.services.sqlite, 'openConnection');

    await Promise.all([phone.signIn(owner), phone.signIn(owner)]);

    expect(openConnection).toHaveBeenCalledOnce();
  });

  it("does not open the previous user's records when it is interrupted", async () => {
    const { addMember, phone } = await createOwnerPhone();
    phone.device.tokens = null;
    await phone.restartApp();
    phone.device.network.interceptRequest = ({ url }, sendRequest) =>
      url === '/me' ? throwTimeout() : sendRequest();

    await expect(phone.signIn(await addMember('operator'))).rejects.toThrow('timeout');
    await phone.restartApp();

    expect(phone.status).toBe('signed_out');
  });

  it('is required again when only the tokens survive a reinstall', async () => {
    const { phone } = await createOwnerPhone();
    phone.device.storedItems.clear();

    await phone.restartApp();

    expect(phone.status).toBe('signed_out');
    expect(phone.device.tokens).toBeNull();
  });
});
