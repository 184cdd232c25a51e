import { z } from 'zod';

import { DomainError } from '../errors';
import { AREA_UNITS } from '../records/enums';
import {
  currencySchema,
  idListSchema,
  idSchema,
  nameSchema,
  optionalTextSchema,
  timeZoneSchema,
} from '../validation/field-schemas';
import { defineMutation } from './core/mutation-definition';
import { hasRecord, requireRecord, updateRecord, writeFields } from './core/record-operations';

export const groupFieldsSchema = z.strictObject({
  name: nameSchema,
  currency: currencySchema,
  timeZone: timeZoneSchema,
  areaUnit: z.enum(AREA_UNITS),
  emergencyNumber: z
    .string()
    .overwrite((text) => text.replace(/[\s().-]/g, ''))
    .regex(/^\+?\d{2,15}$/),
});

export const profileFieldsSchema = z.strictObject({
  displayName: nameSchema,
  phone: optionalTextSchema,
  machineId: idSchema.nullish(),
});

export const groupMutations = {
  updateGroup: defineMutation({
    access: 'owner',
    inputSchema: groupFieldsSchema.partial(),
    async handleInput(context, changes) {
      const { id, currency } = context.group;
      const isCurrencyChanged = changes.currency !== undefined && changes.currency !== currency;
      if (isCurrencyChanged && (await hasRecord(context, 'ledgerEntries', {}))) {
        throw new DomainError('invalid_state', `currency ${currency} is fixed by a ledger entry`, {
          currency: 'locked',
        });
      }
      await updateRecord(context, 'groups', id, changes);
    },
  }),

  updateProfile: defineMutation({
    access: 'member',
    inputSchema: profileFieldsSchema.extend({ sharingLocation: z.boolean() }).partial(),
    async handleInput(context, changes) {
      if (changes.machineId) {
        await requireRecord(context, 'machines', changes.machineId, 'machineId');
      }
      await updateRecord(context, 'members', context.member.id, changes);
    },
  }),

  markNotificationsRead: defineMutation({
    access: 'member',
    inputSchema: z.strictObject({ ids: idListSchema }),
    async handleInput(context, { ids }) {
      for (const id of ids) {
        const notification = await context.store.getRecord('notifications', id);
        if (notification?.memberId === context.member.id && !notification.readAt) {
          await writeFields(context, 'notifications', notification, { readAt: context.occurredAt });
        }
      }
    },
  }),
};
