// Membership writes need a connection, so they are server operations instead of queued mutations.
import { DEFAULT_PERMISSIONS, requireAccess } from '../access/permissions';
import { redactRecord } from '../access/redaction';
import { createFieldError, DomainError } from '../errors';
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
async function requireActiveMember({ store }: MutationContext, memberId: string): Promise<Member> {
  const { data: id } = idSchema.safeParse(memberId);
  const member = id ? await store.getRecord('members', id) : null;
  if (member?.status !== 'active') {
    throw new DomainError('not_found', 'memberId is not an active member of the group');
  }
  return member;
}

async function requireNonOwnerMember(context: MutationContext, memberId: string): Promise<Member> {
  const member = await requireActiveMember(context, memberId);
  if (member.role === 'owner') {
    throw new DomainError('ownership_transfer_required', `member ${member.id} is the owner`);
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
  const member = await requireNonOwnerMember(context, memberId);
  const roleDefaults = role && role !== member.role ? DEFAULT_PERMISSIONS[role] : undefined;
  return writeFields(context, 'members', member, {
    role,
    permissions: permissions ?? roleDefaults,
  });
}

/** Ends a membership. The member knows the group's invite code, so `newInviteCode` replaces it. */
export async function removeMember(
  context: MutationContext,
  memberId: string,
  newInviteCode: string,
): Promise<Member> {
  if (memberId.toLowerCase() !== context.member.id) requireAccess(context.member, 'owner');
  const member = await requireNonOwnerMember(context, memberId);
  await writeFields(context, 'groups', context.group, { inviteCode: newInviteCode });
  return writeFields(context, 'members', member, {
    status: 'removed',
    sharingLocation: false,
    machineId: null,
  });
}

export async function replaceInviteCode(
  context: MutationContext,
  inviteCode: string,
): Promise<Group> {
  requireAccess(context.member, 'owner');
  return writeFields(context, 'groups', context.group, { inviteCode });
}

/** Makes `memberId` the owner, and returns the membership of the previous owner, now a manager. */
export async function transferOwnership(
  context: MutationContext,
  memberId: string,
): Promise<Membership> {
  requireAccess(context.member, 'owner');
  const newOwner = await requireActiveMember(context, memberId);
  if (newOwner.id === context.member.id) throw createFieldError('memberId', 'invalid_value');

  const assignRole = (member: Member, role: Role): Promise<Member> =>
    writeFields(context, 'members', member, { role, permissions: DEFAULT_PERMISSIONS[role] });
  const member = await assignRole(context.member, 'manager');
  await assignRole(newOwner, 'owner');
  const group = await writeFields(context, 'groups', context.group, { ownerId: newOwner.id });
  return { group: redactRecord('groups', group, member) as Group, member };
}

/** An owner's account can be deleted only with its group, which must have no other active member. */
export async function requireSoleMember({ store, group }: MutationContext): Promise<void> {
  const activeMembers = await store.findRecords('members', { status: 'active' }, 2);
  if (activeMembers.length > 1) {
    throw new DomainError(
      'ownership_transfer_required',
      `group ${group.id} has other active members`,
    );
  }
}

/** Erases the personal fields of `context.member`. Business records keep only the member id. */
export async function anonymizeMember(context: MutationContext): Promise<void> {
  const { member, store } = context;
  await writeFields(context, 'members', member, { userId: null, displayName: null, phone: null });
  for (const panicEvent of await store.findRecords('panicEvents', { memberId: member.id })) {
    await writeFields(context, 'panicEvents', panicEvent, {
      lat: null,
      lng: null,
      accuracyM: null,
    });
  }
}
