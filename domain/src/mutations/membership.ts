// Membership writes need a connection, so they are server operations instead of queued mutations.
import { DEFAULT_PERMISSIONS, requireAccess } from '../access/permissions';
import { redactRecord } from '../access/redaction';
import { DomainError } from '../errors';
import type { FieldsOf } from '../records/collections';
import type { Role } from '../records/enums';
import type { Group, Instant, Member } from '../records/record-types';
import {
  INVITE_CODE_LENGTH,
  type CreateGroupInput,
  type MemberAccessInput,
  type Membership,
} from '../validation/account-schemas';
import { idSchema } from '../validation/field-schemas';
import type { MutationContext } from './core/mutation-definition';
import { notifyMembers } from './core/notify-members';
import { insertRecord, writeFields } from './core/record-operations';

export const DEFAULT_CURRENCY = 'TRY';
export const DEFAULT_TIME_ZONE = 'Europe/Istanbul';
export const INITIAL_GROUP_VERSION = 1;
const DEFAULT_EMERGENCY_NUMBER = '112';
/** Omits 0, O, 1 and I, which are easily confused. */
const INVITE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

interface NewGroupIdentity {
  groupId: string;
  memberId: string;
  userId: string;
  inviteCode: string;
  createdAt: Instant;
}

/** `getRandomIndex` returns a cryptographically random integer in [0, length). */
export function generateInviteCode(getRandomIndex: (length: number) => number): string {
  const getCharacter = (): string =>
    INVITE_CODE_ALPHABET[getRandomIndex(INVITE_CODE_ALPHABET.length)];
  return Array.from({ length: INVITE_CODE_LENGTH }, getCharacter).join('');
}

export function createUnknownInviteCodeError(): DomainError {
  return new DomainError('not_found', 'inviteCode matches no group', { inviteCode: 'not_found' });
}

function buildMemberFields(userId: string, displayName: string, role: Role): FieldsOf<'members'> {
  return {
    userId,
    displayName,
    role,
    permissions: DEFAULT_PERMISSIONS[role],
    sharingLocation: false,
    status: 'active',
    phone: null,
    machineId: null,
  };
}

/** Builds the records of a new group and its owner. */
export function buildOwnerMembership(
  input: CreateGroupInput,
  { groupId, memberId, userId, inviteCode, createdAt }: NewGroupIdentity,
): Membership {
  const metadata = { groupId, version: INITIAL_GROUP_VERSION, fieldEdits: {} };
  const currency = input.currency ?? DEFAULT_CURRENCY;
  return {
    member: { ...metadata, id: memberId, ...buildMemberFields(userId, input.displayName, 'owner') },
    group: {
      ...metadata,
      id: groupId,
      name: input.name,
      inviteCode,
      ownerId: memberId,
      createdAt,
      currency,
      timeZone: input.timeZone ?? DEFAULT_TIME_ZONE,
      areaUnit: currency === 'TRY' ? 'decare' : 'hectare',
      emergencyNumber: DEFAULT_EMERGENCY_NUMBER,
    },
  };
}

/** Adds a user to `context.group` as an operator and notifies the owner. */
export async function addOperator(
  context: MutationContext,
  { memberId, userId, displayName }: { memberId: string; userId: string; displayName: string },
): Promise<Membership> {
  const member = await insertRecord(context, 'members', {
    id: memberId,
    ...buildMemberFields(userId, displayName, 'operator'),
  });
  await notifyMembers(
    { ...context, member },
    'member_joined',
    memberId,
    ({ role }) => role === 'owner',
  );
  return { group: redactRecord('groups', context.group, member) as Group, member };
}

/** `memberId` may be any text from a URL. */
export async function requireActiveMember(
  { store }: MutationContext,
  memberId: string,
): Promise<Member> {
  const { data: id } = idSchema.safeParse(memberId);
  const member = id ? await store.getRecord('members', id) : null;
  if (member?.status !== 'active') {
    throw new DomainError('not_found', 'memberId is not an active member of the group');
  }
  return member;
}

/** Sets a member's role and permissions. A new role without `permissions` gets its defaults. */
export async function updateMemberAccess(
  context: MutationContext,
  memberId: string,
  { role, permissions }: MemberAccessInput,
): Promise<Member> {
  requireAccess(context.member, 'owner');
  const member = await requireActiveMember(context, memberId);
  if (member.role === 'owner') {
    throw new DomainError('ownership_transfer_required', `member ${member.id} is the owner`);
  }

  const roleDefaults = role && role !== member.role ? DEFAULT_PERMISSIONS[role] : undefined;
  return writeFields(context, 'members', member, {
    role,
    permissions: permissions ?? roleDefaults,
  });
}
