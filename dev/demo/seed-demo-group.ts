import type { AxiosInstance } from 'axios';

import { runQuery } from '../database';
import { deleteDemoAccounts, DemoGroup } from './demo-group';
import { CURRENT_SEASON, PREVIOUS_SEASON } from './demo-seasons';
import { queueExpenses, queuePayments } from './seed-finances';
import { queueJobs } from './seed-jobs';
import { queueMasterData, queueSeasonStart } from './seed-setup';
import { seedRecentSales, seedShipments } from './seed-shipments';

const UNREAD_NOTIFICATION_COUNT = 3;
/** Exists from the start of a seed until its end, because a seed spans many transactions. */
const MARKER_TABLE = 'demo_seed_in_progress';

async function markOldNotificationsRead({ users }: DemoGroup): Promise<void> {
  for (const user of users) {
    const notifications = await user.listRecords('notifications');
    // Joining cannot be backdated, so those notifications would always be the latest.
    const latestNotifications = notifications
      .filter(({ type }) => type !== 'member_joined')
      .sort((first, second) => second.createdAt.localeCompare(first.createdAt))
      .slice(0, UNREAD_NOTIFICATION_COUNT);
    await user.submitMutation('markNotificationsRead', {
      ids: notifications.filter((item) => !latestNotifications.includes(item)).map(({ id }) => id),
    });
  }
}

/** Creates the demo group through the API, so that its data obeys every business rule. */
async function seedDemoGroup(httpClient: AxiosInstance): Promise<void> {
  const group = await DemoGroup.create(httpClient);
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
  await seedDemoGroup(httpClient);
  await runQuery(databaseUrl, `DROP TABLE ${MARKER_TABLE}`);
}
