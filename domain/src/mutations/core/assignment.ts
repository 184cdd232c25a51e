import { createFieldError } from '../../errors';
import { hasConcurrentEdit } from './conflicts';
import type { MutationContext } from './mutation-definition';
import { requireRecords } from './record-operations';

/** Requires each member in `memberIds` to be active as far as the author knew. */
export async function requireAssignableMembers(
  context: MutationContext,
  memberIds: string[],
  inputField: string,
): Promise<void> {
  for (const member of await requireRecords(context, 'members', memberIds, inputField)) {
    if (member.status === 'removed' && !hasConcurrentEdit(context, member, 'status')) {
      throw createFieldError(inputField, 'not_found');
    }
  }
}
