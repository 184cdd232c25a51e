import type { Member } from '@windrow/domain';
import { desc } from 'drizzle-orm';

import type { LocalOrm } from '../local-database';
import type { LocalQuery } from '../local-query';
import { findRecords } from '../record-rows';
import { outbox } from '../schema';

export const activeMembersQuery: LocalQuery<null, Member[]> = {
  name: 'activeMembers',
  tables: ['members'],
  async readResult(orm) {
    const members = await findRecords(orm, 'members', {});
    return sortMembersByName(members.filter(({ status }) => status === 'active'));
  },
};

export function sortMembersByName(members: Member[]): Member[] {
  return [...members].sort((first, second) =>
    (first.displayName ?? '').localeCompare(second.displayName ?? '', 'tr'),
  );
}

export async function getLastMutationId(orm: LocalOrm): Promise<string | null> {
  const rows = await orm
    .select({ id: outbox.id })
    .from(outbox)
    .orderBy(desc(outbox.sequence))
    .limit(1);
  return rows.at(0)?.id ?? null;
}
