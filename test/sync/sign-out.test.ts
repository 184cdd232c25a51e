import { describe, expect, it } from 'vitest';

import { countUnsavedMutations } from '@/services/sync/outbox';

import { failNextKeychainCall } from '../support/keychain-faults';
import { createOwnerPhone, createPhoneWithUnsentLog } from '../support/phone-fixtures';
import { buildProxyResponse, interceptSync } from '../support/sync-interception';

describe('sign-out', () => {
  it('deletes the tokens and a fully synced database while offline', async () => {
    const { phone } = await createPhoneWithUnsentLog();
    await phone.runSync();
    phone.device.network.setConnected(false);

    await phone.account.signOut();

    expect(phone.device.tokens).toBeNull();
    expect(phone.listDatabaseFiles()).toEqual([]);
  });

  it("deletes exported files together with the membership's database", async () => {
    const { phone } = await createOwnerPhone();
    await phone.device.files.shareFile({
      fileName: 'statement.csv',
      mimeType: 'text/csv',
      content: 'Ali',
    });

    await phone.account.signOut();

    expect(phone.device.files.sharedFiles).toEqual([]);
  });

  it('revokes the session on the server', async () => {
    const { owner, phone } = await createOwnerPhone();
    owner.tokens = phone.device.tokens;

    await phone.account.signOut();

    await expect.poll(async () => (await owner.sendRequest('GET', '/me')).status).toBe(401);
  });

  it.each(['loadTokens', 'clearTokens'])('completes when %s fails', async (methodName) => {
    const { phone } = await createOwnerPhone();
    failNextKeychainCall(phone, methodName);

    await phone.account.signOut();
    await phone.restartApp();

    expect(phone.status).toBe('signed_out');
    expect(phone.listDatabaseFiles()).toEqual([]);
  });

  it('counts an unsent mutation for its warning', async () => {
    const { phone } = await createPhoneWithUnsentLog();

    expect(await phone.session.database.runRead(countUnsavedMutations)).toBe(1);
  });

  it('keeps a database that holds a rejected mutation', async () => {
    const { operator, phone } = await createPhoneWithUnsentLog();
    interceptSync(phone, ({ index, sendRequest }) =>
      index === 0 ? buildProxyResponse(413) : sendRequest(),
    );
    await phone.runSync();

    await phone.account.signOut();
    await phone.signIn(operator);

    expect(await phone.listOutboxEntries('rejected')).toHaveLength(1);
  });

  it('hides unsent mutations from a second user and sends them when the first returns', async () => {
    const { owner, operator, phone } = await createPhoneWithUnsentLog();
    const switchUser = async (user) => {
      await phone.account.signOut();
      await phone.signIn(user);
      await phone.runSync();
    };

    await switchUser(owner);
    for (const reader of [owner, phone]) {
      expect(await reader.listRecords('productionLogs')).toEqual([]);
    }

    await switchUser(operator);
    expect(await owner.listRecords('productionLogs')).toMatchObject([
      { qty: 40, memberId: operator.member.id },
    ]);
  });
});
