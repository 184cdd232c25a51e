import { hasPermission } from '../../access/permissions';
import type { NotificationType, Permission } from '../../records/enums';
import type { Member } from '../../records/record-types';
import { deriveRecordId } from './derived-id';
import type { MutationContext } from './mutation-definition';
import { insertDerivedRecord } from './record-operations';

/** Notifies each active member that `isRecipient` accepts, except the author of the mutation. */
export async function notifyMembers(
  context: MutationContext,
  type: NotificationType,
  refId: string,
  isRecipient: (member: Member) => boolean,
): Promise<void> {
  const members = await context.store.findRecords('members', { status: 'active' });
  for (const member of members) {
    if (member.id === context.member.id || !isRecipient(member)) continue;
    await insertDerivedRecord(context, 'notifications', {
      id: deriveRecordId(context, 'notifications', `${member.id}:${type}`),
      memberId: member.id,
      type,
      refId,
      actorId: context.member.id,
      createdAt: context.occurredAt,
      readAt: null,
    });
  }
}

export function notifyManagers(
  context: MutationContext,
  type: NotificationType,
  refId: string,
  permission: Permission,
): Promise<void> {
  return notifyMembers(context, type, refId, (member) => hasPermission(member, permission));
}
