import { z } from 'zod';

import { requireWritableFields } from '../access/redaction';
import {
  archivableUpdateShape,
  idSchema,
  nameSchema,
  optionalNoteSchema,
  optionalTextSchema,
} from '../validation/field-schemas';
import { defineDeleteMutation } from './core/delete-mutation';
import { defineMutation } from './core/mutation-definition';
import { insertRecord, updateRecord } from './core/record-operations';

export const farmerFieldsSchema = z.strictObject({
  name: nameSchema,
  phone: optionalTextSchema,
  notes: optionalNoteSchema,
});

export const customerFieldsSchema = z.strictObject({
  name: nameSchema,
  phone: optionalTextSchema,
  taxNo: optionalTextSchema,
});

export const partyMutations = {
  createFarmer: defineMutation({
    access: ['manage_parcels'],
    inputSchema: farmerFieldsSchema.extend({ id: idSchema }),
    async handleInput(context, input) {
      requireWritableFields(context.member, 'farmers', input);
      const { phone = null, notes = null } = input;
      await insertRecord(context, 'farmers', { ...input, phone, notes, status: 'active' });
    },
  }),

  updateFarmer: defineMutation({
    access: ['manage_parcels'],
    inputSchema: farmerFieldsSchema.partial().extend(archivableUpdateShape),
    async handleInput(context, { id, ...changes }) {
      requireWritableFields(context.member, 'farmers', changes);
      await updateRecord(context, 'farmers', id, changes);
    },
  }),

  deleteFarmer: defineDeleteMutation('farmers', ['manage_parcels']),

  createCustomer: defineMutation({
    access: ['manage_finance'],
    inputSchema: customerFieldsSchema.extend({ id: idSchema }),
    async handleInput(context, input) {
      requireWritableFields(context.member, 'customers', input);
      const { phone = null, taxNo = null } = input;
      await insertRecord(context, 'customers', { ...input, phone, taxNo, status: 'active' });
    },
  }),

  updateCustomer: defineMutation({
    access: ['manage_finance'],
    inputSchema: customerFieldsSchema.partial().extend(archivableUpdateShape),
    async handleInput(context, { id, ...changes }) {
      requireWritableFields(context.member, 'customers', changes);
      await updateRecord(context, 'customers', id, changes);
    },
  }),

  deleteCustomer: defineDeleteMutation('customers', ['manage_finance']),
};
