import { z } from 'zod';

import type { AccessRule } from '../access/permissions';
import { EXPENSE_CATEGORIES } from '../records/enums';
import type { Expense } from '../records/record-types';
import {
  calendarDateSchema,
  idSchema,
  optionalNoteSchema,
  positiveMoneySchema,
} from '../validation/field-schemas';
import { defineDeleteMutation } from './core/delete-mutation';
import { defineMutation, type MutationContext } from './core/mutation-definition';
import { insertRecord, requireRecord, updateRecord } from './core/record-operations';

const access: AccessRule = ['manage_finance'];

export const expenseFieldsSchema = z.strictObject({
  date: calendarDateSchema,
  category: z.enum(EXPENSE_CATEGORIES),
  amount: positiveMoneySchema,
  seasonId: idSchema.nullish(),
  machineId: idSchema.nullish(),
  note: optionalNoteSchema,
});

async function requireReferences(
  context: MutationContext,
  { seasonId, machineId }: Partial<Expense>,
): Promise<void> {
  if (seasonId) await requireRecord(context, 'seasons', seasonId, 'seasonId');
  if (machineId) await requireRecord(context, 'machines', machineId, 'machineId');
}

export const expenseMutations = {
  createExpense: defineMutation({
    access,
    inputSchema: expenseFieldsSchema.extend({ id: idSchema }),
    async handleInput(context, input) {
      await requireReferences(context, input);
      const { seasonId = null, machineId = null, note = null } = input;
      await insertRecord(context, 'expenses', { ...input, seasonId, machineId, note });
    },
  }),

  updateExpense: defineMutation({
    access,
    inputSchema: expenseFieldsSchema.partial().extend({ id: idSchema }),
    async handleInput(context, { id, ...changes }) {
      await requireReferences(context, changes);
      await updateRecord(context, 'expenses', id, changes);
    },
  }),

  deleteExpense: defineDeleteMutation('expenses', access),
};
