import type { MemberSession } from '../account/member-session';
import { listUnreadIds } from '../database/queries/notification-queries';

/** Keeps each mutation small enough for a weak signal, and below the API's limit on ids. */
const IDS_PER_MUTATION = 200;

export async function markAllNotificationsRead({
  database,
  mutationQueue,
}: MemberSession): Promise<void> {
  const unreadIds = await database.runRead(listUnreadIds);
  for (let index = 0; index < unreadIds.length; index += IDS_PER_MUTATION) {
    const ids = unreadIds.slice(index, index + IDS_PER_MUTATION);
    await mutationQueue.submitMutation('markNotificationsRead', { ids });
  }
}
