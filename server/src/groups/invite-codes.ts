import { generateInviteCode } from '@windrow/domain';
import { eq } from 'drizzle-orm';
import { randomInt } from 'node:crypto';

import type { QueryExecutor } from '../database/database.service';
import { groups } from '../database/schema';

export async function findGroupId(
  executor: QueryExecutor,
  inviteCode: string,
): Promise<string | null> {
  const [group] = await executor
    .select({ id: groups.id })
    .from(groups)
    .where(eq(groups.inviteCode, inviteCode));
  return group?.id ?? null;
}

export async function generateUnusedInviteCode(executor: QueryExecutor): Promise<string> {
  const inviteCode = generateInviteCode((length) => randomInt(length));
  return (await findGroupId(executor, inviteCode))
    ? generateUnusedInviteCode(executor)
    : inviteCode;
}
