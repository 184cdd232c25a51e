import { describe, expect, it } from 'vitest';

import { ConnectionError } from '@/services/api/api-errors';

import { logProduction } from '../support/builders';
import { createPhoneWithUnsentLog } from '../support/phone-fixtures';
import { dropNextReply } from '../support/sync-interception';

describe('deleteAccount', () => {
  it('deletes a database with unsent mutations after a lost reply and a restart', async () => {
    const { phone } = await createPhoneWithUnsentLog();
    dropNextReply(phone);
    await expect(phone.account.deleteAccount()).rejects.toThrow(ConnectionError);
    await phone.restartApp();

    await expect(phone.runSync()).rejects.toMatchObject({ code: 'invalid_token' });

    await expect.poll(() => phone.listDatabaseFiles()).toEqual([]);
  });

  it('keeps the database on expiry when a mutation follows a failed request', async () => {
    const { phone, job } = await createPhoneWithUnsentLog();
    phone.device.network.setConnected(false);
    await expect(phone.account.deleteAccount()).rejects.toThrow(ConnectionError);
    await logProduction(phone, job.id, 25);

    await phone.account.signOut('expired');

    expect(phone.listDatabaseFiles()).toHaveLength(1);
  });
});
