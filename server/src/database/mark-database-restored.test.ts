import { describe, expect, it } from 'vitest';

import { runQuery } from '@/dev/database';
import { createFarmer } from '@/test/support/builders';
import { createTestHttpClient } from '@/test/support/http-client';
import { startAdditionalServer } from '@/test/support/server-state';
import { createTemporaryDatabase } from '@/test/support/temporary-database';
import { TestDevice } from '@/test/support/test-device';
import { createTestGroup } from '@/test/support/test-group';
import { createTestPhone } from '@/test/support/test-phone';

import { markDatabaseRestored } from './mark-database-restored';

describe('markDatabaseRestored', () => {
  it('makes a phone resend lost mutations, which get versions above the Unix time', async () => {
    const databaseUrl = await createTemporaryDatabase();
    const apiUrl = await startAdditionalServer({ DATABASE_URL: databaseUrl });
    const { owner } = await createTestGroup({}, createTestHttpClient(apiUrl));
    const phone = await createTestPhone(owner, new TestDevice(apiUrl));
    const { id } = await createFarmer(phone);
    await phone.runSync();
    await runQuery(databaseUrl, 'DELETE FROM farmers; DELETE FROM mutation_results');
    const minimumVersion = Date.now();

    await markDatabaseRestored(databaseUrl);
    await phone.runSync();

    for (const reader of [owner, phone]) {
      expect((await reader.getRecord('farmers', id)).version).toBeGreaterThan(minimumVersion);
    }
  });
});
