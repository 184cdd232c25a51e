import type { AxiosInstance } from 'axios';
import { subDays } from 'date-fns';

import { runQuery } from '../database';
import { deleteDemoAccounts, DemoGroup } from './demo-group';
import { CURRENT_SEASON, PREVIOUS_SEASON, SETUP_TIME } from './demo-seasons';
import { queueExpenses, queuePayments } from './seed-finances';
import { queueJobs } from './seed-jobs';
import { queueMasterData, queueSeasonStart } from './seed-setup';
import { seedRecentSales, seedShipments } from './seed-shipments';

const UNREAD_NOTIFICATION_COUNT = 3;
/** Exists from the start of a seed until its end, because a seed spans many transactions. */
const MARKER_TABLE = 'demo_seed_in_progress';

/**
 * Dates the group one day before `SETUP_TIME`, and each join one hour per version after that. The API
 * dates both at the time of the request, so this is the only demo write that uses SQL.
 */
async function backdateMemberships({ owner }: DemoGroup, databaseUrl: string): Promise<void> {
  const values = [owner.member.groupId, subDays(SETUP_TIME, 1)];
  await runQuery(databaseUrl, 'UPDATE groups SET created_at = $2 WHERE id = $1', values);
  await runQuery(
    databaseUrl,
    `UPDATE notifications SET created_at = $2::timestamptz + (version - 1) * interval '1 hour'
     WHERE group_id = $1 AND type = 'member_joined'`,
    values,
  );
}

async function markOldNotificationsRead({ users }: DemoGroup): Promise<void> {
  for (const user of users) {
    const ids = (await user.listRecords('notifications'))
      .sort((first, second) => second.createdAt.localeCompare(first.createdAt))
      .slice(UNREAD_NOTIFICATION_COUNT)
      .map(({ id }) => id);
    await user.submitMutation('markNotificationsRead', { ids });
  }
}

/** Creates the demo group through the API, so that its data obeys every business rule. */
async function seedDemoGroup(httpClient: AxiosInstance, databaseUrl: string): Promise<void> {
  const group = await DemoGroup.create(httpClient);
  await backdateMemberships(group, databaseUrl);
  queueMasterData(group);
  for (const season of [PREVIOUS_SEASON, CURRENT_SEASON]) {
    queueSeasonStart(group, season);
    queueExpenses(group, season);
    const loads = queueJobs(group, season);
    await group.flushOutboxes();
    await seedShipments(group, season, loads);
  }
  await seedRecentSales(group);
  queuePayments(group, await group.owner.listRecords('ledgerEntries'));
  await group.flushOutboxes();
  await markOldNotificationsRead(group);
}

/** Seeds a database without users, and replaces the data of an interrupted seed. */
export async function ensureDemoGroup(
  httpClient: AxiosInstance,
  databaseUrl: string,
): Promise<void> {
  const { rows } = await runQuery(
    databaseUrl,
    'SELECT EXISTS (SELECT FROM users) AS "hasUsers", to_regclass($1) IS NOT NULL AS "isInterrupted"',
    [MARKER_TABLE],
  );
  const [{ hasUsers, isInterrupted }] = rows;
  if (isInterrupted) await deleteDemoAccounts(httpClient);
  else if (hasUsers) return;

  await runQuery(databaseUrl, `CREATE TABLE IF NOT EXISTS ${MARKER_TABLE} ()`);
  await seedDemoGroup(httpClient, databaseUrl);
  await runQuery(databaseUrl, `DROP TABLE ${MARKER_TABLE}`);
}
