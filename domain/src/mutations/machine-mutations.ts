import { z } from 'zod';

import type { AccessRule } from '../access/permissions';
import { MACHINE_TYPES } from '../records/enums';
import {
  archivableUpdateShape,
  idSchema,
  nameSchema,
  optionalTextSchema,
} from '../validation/field-schemas';
import { defineDeleteMutation } from './core/delete-mutation';
import { defineMutation } from './core/mutation-definition';
import { insertRecord, updateRecord } from './core/record-operations';

const access: AccessRule = ['manage_jobs'];

export const machineFieldsSchema = z.strictObject({
  name: nameSchema,
  type: z.enum(MACHINE_TYPES),
  plate: optionalTextSchema,
});

export const machineMutations = {
  createMachine: defineMutation({
    access,
    inputSchema: machineFieldsSchema.extend({ id: idSchema }),
    async handleInput(context, { plate = null, ...input }) {
      await insertRecord(context, 'machines', { ...input, plate, status: 'active' });
    },
  }),

  updateMachine: defineMutation({
    access,
    inputSchema: machineFieldsSchema.partial().extend(archivableUpdateShape),
    async handleInput(context, { id, ...changes }) {
      await updateRecord(context, 'machines', id, changes);
    },
  }),

  deleteMachine: defineDeleteMutation('machines', access),
};
