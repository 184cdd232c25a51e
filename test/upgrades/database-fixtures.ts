import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';

import { runQuery } from '@/dev/database';
import { hashPassword } from '@/server/src/auth/passwords';

import { startAdditionalServer } from '../support/server-state';
import { createTemporaryDatabase } from '../support/temporary-database';
import { TestDevice } from '../support/test-device';
import { TestPhone } from '../support/test-phone';

const FIXTURES_DIRECTORY = 'test/upgrades/fixtures';

export const FIXTURE_RELEASES = readdirSync(FIXTURES_DIRECTORY);

export function readFixture(release: string, name: 'phone' | 'server') {
  return readFileSync(`${FIXTURES_DIRECTORY}/${release}/${name}.sql`, 'utf8');
}

/** Returns the URL of a database in the state that `release` left it in. */
export async function loadServerFixture(release: string) {
  const databaseUrl = await createTemporaryDatabase();
  await runQuery(databaseUrl, readFixture(release, 'server'));
  return databaseUrl;
}

/** Starts the current server and app on the databases of `release`, and signs the owner in. */
export async function openReleaseFixtures(release: string) {
  const databaseUrl = await loadServerFixture(release);
  const password = randomUUID();
  const { rows } = await runQuery(
    databaseUrl,
    `UPDATE users SET password_hash = $1 FROM members WHERE user_id = users.id AND role = 'owner'
     RETURNING email, members.id`,
    [await hashPassword(password)],
  );
  const [{ email, id: memberId }] = rows;
  const owner = { credentials: { email, password } };

  const apiUrl = await startAdditionalServer({ DATABASE_URL: databaseUrl });
  const phone = new TestPhone(new TestDevice(apiUrl));
  const connection = await phone.device.services.sqlite.openConnection(`member-${memberId}.db`);
  await connection.executeScript(readFixture(release, 'phone'));
  await connection.close();
  await phone.signIn(owner);
  return { apiUrl, owner, phone };
}
