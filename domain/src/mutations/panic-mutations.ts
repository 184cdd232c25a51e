import { z } from 'zod';

import type { MemberAccess } from '../access/permissions';
import { DomainError } from '../errors';
import type { PanicEvent } from '../records/record-types';
import { idInputSchema, latitudeSchema, longitudeSchema } from '../validation/field-schemas';
import { defineMutation } from './core/mutation-definition';
import { notifyMembers } from './core/notify-members';
import { insertRecord, requireRecord, writeFields } from './core/record-operations';

const accuracySchema = z.number().nonnegative().nullish();

export function canResolvePanic(member: MemberAccess, panicEvent: PanicEvent): boolean {
  return member.role !== 'operator' || panicEvent.memberId === member.id;
}

export const panicMutations = {
  raisePanic: defineMutation({
    access: 'member',
    inputSchema: idInputSchema.extend({
      lat: latitudeSchema.nullish(),
      lng: longitudeSchema.nullish(),
      accuracyM: accuracySchema,
    }),
    async handleInput(context, { id, lat = null, lng = null, accuracyM = null }) {
      // An incomplete fix is dropped instead of rejected, because the alert must go out.
      const fix =
        lat === null || lng === null
          ? { lat: null, lng: null, accuracyM: null }
          : { lat, lng, accuracyM };
      await insertRecord(context, 'panicEvents', {
        id,
        ...fix,
        memberId: context.member.id,
        at: context.occurredAt,
        acknowledgedMemberIds: [],
        resolvedBy: null,
        resolvedAt: null,
      });
      await notifyMembers(context, 'panic_raised', id, () => true);
    },
  }),

  /** Adds the first fix to a panic that was raised without one. */
  locatePanic: defineMutation({
    access: 'member',
    inputSchema: idInputSchema.extend({
      lat: latitudeSchema,
      lng: longitudeSchema,
      accuracyM: accuracySchema,
    }),
    async handleInput(context, { id, lat, lng, accuracyM = null }) {
      const panicEvent = await requireRecord(context, 'panicEvents', id);
      if (panicEvent.memberId !== context.member.id) {
        throw new DomainError(
          'permission_denied',
          `member ${context.member.id} did not raise panic event ${id}`,
        );
      }
      if (panicEvent.lat !== null || panicEvent.resolvedAt) return;
      await writeFields(context, 'panicEvents', panicEvent, { lat, lng, accuracyM });
    },
  }),

  acknowledgePanic: defineMutation({
    access: 'member',
    inputSchema: idInputSchema,
    async handleInput(context, { id }) {
      const panicEvent = await requireRecord(context, 'panicEvents', id);
      if (panicEvent.acknowledgedMemberIds.includes(context.member.id)) return;
      await writeFields(context, 'panicEvents', panicEvent, {
        acknowledgedMemberIds: [...panicEvent.acknowledgedMemberIds, context.member.id],
      });
    },
  }),

  resolvePanic: defineMutation({
    access: 'member',
    inputSchema: idInputSchema,
    async handleInput(context, { id }) {
      const { member, occurredAt } = context;
      const panicEvent = await requireRecord(context, 'panicEvents', id);
      if (!canResolvePanic(member, panicEvent)) {
        throw new DomainError(
          'permission_denied',
          `operator ${member.id} did not raise panic event ${id}`,
        );
      }
      if (panicEvent.resolvedAt) return;
      await writeFields(context, 'panicEvents', panicEvent, {
        resolvedBy: member.id,
        resolvedAt: occurredAt,
      });
      await notifyMembers(context, 'panic_resolved', id, () => true);
    },
  }),
};
